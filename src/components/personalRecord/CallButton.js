import { useDispatch } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { useServices } from "../../hooks/useServices";
import { snackbarShown } from "../../store/session/sessionSlice";
import { formatPhoneNumber, normalizePhoneNumber } from "../../utils/phoneNumber";
import IconButton from "../common/IconButton";

const CallButton = ({ contact, style }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { links } = useServices();

  const handlePress = async () => {
    try {
      await links.openUrl(`tel:${normalizePhoneNumber(contact.value)}`);
    } catch {
      const phone = formatPhoneNumber(contact.value);
      dispatch(snackbarShown(t("personalRecord.callFailed", { phone })));
    }
  };

  return (
    <IconButton
      icon="phone-outline"
      label={t("personalRecord.call", { name: contact.label })}
      color="primary"
      onPress={handlePress}
      style={style}
    />
  );
};

export default CallButton;

import { useLocale } from "../../hooks/useLocale";
import { describeNotification } from "../../utils/notificationText";
import AppDialog from "../common/AppDialog";
import AppText from "../common/AppText";
import Button from "../common/Button";

/** The whole text of a system message, which has no item of its own to open. */
const MessageDialog = ({ notification, onClose }) => {
  const locale = useLocale();
  const { heading, text } = describeNotification(notification, locale);
  return (
    <AppDialog title={heading} onDismiss={onClose}>
      <AppText variant="secondary" color="secondaryText">
        {locale.formatDateTime(notification.createdAt)}
      </AppText>
      {text !== "" && <AppText selectable>{text}</AppText>}
      <Button variant="tonal" title={locale.t("common.close")} onPress={onClose} />
    </AppDialog>
  );
};

export default MessageDialog;

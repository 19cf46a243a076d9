import { useLocale } from "../../hooks/useLocale";
import MessageView from "../common/MessageView";

const MissingProfileView = () => {
  const { t } = useLocale();
  return (
    <MessageView
      icon="account-off-outline"
      color="neutral"
      title={t("summary.missing.title")}
      text={t("summary.missing.body")}
    />
  );
};

export default MissingProfileView;

import { useLocale } from "../../hooks/useLocale";
import Button from "../common/Button";
import MessageView from "../common/MessageView";

const LibraryUnavailableView = ({ onRetry }) => {
  const { t } = useLocale();
  return (
    <MessageView
      isAlert
      icon="cloud-off-outline"
      color="warning"
      title={t("library.unavailable.title")}
      text={t("library.unavailable.body")}
    >
      <Button variant="tonal" title={t("common.tryAgain")} onPress={onRetry} />
    </MessageView>
  );
};

export default LibraryUnavailableView;

import { useLocale } from "../../hooks/useLocale";
import Button from "../common/Button";
import MessageView from "../common/MessageView";

const NoMatchView = ({ text, onClear }) => {
  const { t } = useLocale();
  return (
    <MessageView
      isAlert
      icon="magnify"
      color="neutral"
      title={t("documents.list.noMatchTitle")}
      text={text ?? t("documents.list.noMatchBody")}
    >
      <Button variant="tonal" title={t("documents.list.clearFilters")} onPress={onClear} />
    </MessageView>
  );
};

export default NoMatchView;

import { useLocale } from "../../hooks/useLocale";
import Button from "./Button";
import MessageView from "./MessageView";
import PlainLayout from "./PlainLayout";

const CrashView = ({ onRetry, onGoBack }) => {
  const { t } = useLocale();
  return (
    <PlainLayout>
      <MessageView
        isAlert
        icon="alert-outline"
        color="warning"
        title={t("common.crash.title")}
        text={t("common.crash.body")}
      >
        {onGoBack && <Button title={t("common.crash.goBack")} onPress={onGoBack} />}
        <Button variant="tonal" title={t("common.tryAgain")} onPress={onRetry} />
      </MessageView>
    </PlainLayout>
  );
};

export default CrashView;

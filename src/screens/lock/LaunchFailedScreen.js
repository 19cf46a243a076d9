import { useState } from "react";
import { useDispatch } from "react-redux";

import Button from "../../components/common/Button";
import ConfirmDialog from "../../components/common/ConfirmDialog";
import MessageView from "../../components/common/MessageView";
import PlainLayout from "../../components/common/PlainLayout";
import { useLocale } from "../../hooks/useLocale";
import { unlinkDevice } from "../../store/link/linkThunks";
import { launchApp } from "../../store/session/launchThunks";

const LaunchFailedScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleErase = () => {
    setIsConfirming(false);
    dispatch(unlinkDevice());
  };

  return (
    <PlainLayout>
      <MessageView
        isAlert
        icon="lock-alert-outline"
        color="warning"
        title={t("common.launchFailed.title")}
        text={t("common.launchFailed.body")}
      />
      <Button title={t("common.tryAgain")} onPress={() => dispatch(launchApp())} />
      <Button
        variant="text"
        title={t("common.launchFailed.startOver")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("common.launchFailed.confirmTitle")}
        text={t("common.launchFailed.confirmBody")}
        confirmTitle={t("common.launchFailed.confirm")}
        onConfirm={handleErase}
        onCancel={() => setIsConfirming(false)}
      />
    </PlainLayout>
  );
};

export default LaunchFailedScreen;

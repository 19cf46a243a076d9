import { useEffect, useEffectEvent, useRef, useState } from "react";
import { BackHandler, Keyboard, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../components/common/Button";
import InertView from "../../components/common/InertView";
import PlainLayout from "../../components/common/PlainLayout";
import PinChecker from "../../components/lock/PinChecker";
import PinPage from "../../components/lock/PinPage";
import UnlinkDialog from "../../components/settings/UnlinkDialog";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useBackButton } from "../../hooks/useBackButton";
import { useBiometrics } from "../../hooks/useBiometrics";
import { useLocale } from "../../hooks/useLocale";
import { appUnlocked, selectPin } from "../../store/lock/lockSlice";
import { clearPinFailures } from "../../store/lock/pinThunks";

/** Overlays the navigator, which stays mounted so that unlocking returns to the same screen. */
const LockScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { isAvailable, authenticate } = useBiometrics();
  const { isBiometricsEnabled, failureCount } = useSelector(selectPin);
  const usesBiometrics = isBiometricsEnabled && isAvailable;
  const isActive = useAppStatus() === "active";
  const [isUnlinkDialogOpen, setIsUnlinkDialogOpen] = useState(false);
  const hasPromptedRef = useRef(false);

  const handleBiometrics = async () => {
    if (!(await authenticate())) return;
    dispatch(appUnlocked());
    if (failureCount > 0) dispatch(clearPinFailures());
  };

  // Once for each lock: the prompt itself makes the app inactive and then active again.
  const promptOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    handleBiometrics();
  });
  useEffect(() => {
    if (usesBiometrics && isActive) promptOnce();
  }, [usesBiometrics, isActive]);

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => BackHandler.exitApp());

  return (
    <InertView isInert={isUnlinkDialogOpen} style={StyleSheet.absoluteFill}>
      <PlainLayout>
        <PinPage>
          <PinChecker
            title={t("lock.enter")}
            onVerified={() => dispatch(appUnlocked())}
            cornerButton={
              usesBiometrics && {
                icon: "fingerprint",
                label: t("lock.biometrics.unlock"),
                onPress: handleBiometrics,
              }
            }
          />
          <Button
            variant="text"
            title={t("lock.forgot.action")}
            onPress={() => setIsUnlinkDialogOpen(true)}
          />
        </PinPage>
      </PlainLayout>
      <UnlinkDialog
        isVisible={isUnlinkDialogOpen}
        title={t("lock.forgot.action")}
        text={`${t("lock.forgot.body")}\n\n${t("settings.unlink.body")}`}
        onCancel={() => setIsUnlinkDialogOpen(false)}
      />
    </InertView>
  );
};

export default LockScreen;

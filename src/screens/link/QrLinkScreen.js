import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import FocusedStatusBar from "../../components/common/FocusedStatusBar";
import Notice from "../../components/common/Notice";
import ScreenHeader from "../../components/common/ScreenHeader";
import RelinkNotice from "../../components/link/RelinkNotice";
import ScanFrame from "../../components/link/ScanFrame";
import ScanSheet from "../../components/link/ScanSheet";
import { ROUTES } from "../../constant/routes";
import { RADIUS, SPACING } from "../../constant/theme";
import { useCameraPermission } from "../../hooks/useCameraPermission";
import { useColors } from "../../hooks/useColors";
import { useDeviceLinking } from "../../hooks/useDeviceLinking";
import { useLocale } from "../../hooks/useLocale";
import { useServices } from "../../hooks/useServices";
import { selectIsLocked } from "../../store/lock/lockSlice";
import { describeLinkError } from "../../utils/linkErrors";
import { parsePairingPayload } from "../../utils/pairingCode";

const QrLinkScreen = ({ navigation }) => {
  const { t } = useLocale();
  const colors = useColors();
  const { camera, links } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const { sendPayload, isLinking, errorCode, clearError } = useDeviceLinking();
  const [hasSeenForeignCode, setHasSeenForeignCode] = useState(false);
  const isLocked = useSelector(selectIsLocked);
  const isCameraOn = useIsFocused() && permission === "granted" && !isLocked;

  const handleScan = (text) => {
    if (errorCode) return;
    const payload = parsePairingPayload(text);
    setHasSeenForeignCode(!payload);
    if (payload) sendPayload(payload);
  };

  const renderSheet = () => {
    const enterCodeButton = (
      <Button
        variant="tonal"
        icon="keyboard-outline"
        title={t("link.enterCode.title")}
        onPress={() => navigation.navigate(ROUTES.enterCode)}
      />
    );
    if (errorCode) {
      return (
        <ScanSheet message={{ color: "danger", ...describeLinkError(errorCode, t) }}>
          <Button title={t("link.scanAgain")} onPress={clearError} />
        </ScanSheet>
      );
    }
    if (permission === "denied") {
      const message = { title: t("link.camera.title"), text: t("link.camera.body") };
      return (
        <ScanSheet message={{ icon: "camera-off-outline", color: "warning", ...message }}>
          <Button title={t("link.camera.openSettings")} onPress={links.openAppSettings} />
          <Button variant="outlined" title={t("common.tryAgain")} onPress={requestPermission} />
          {enterCodeButton}
        </ScanSheet>
      );
    }
    return (
      <ScanSheet>
        <RelinkNotice />
        {hasSeenForeignCode && <Notice isAlert tone="warning" text={t("link.foreignCode")} />}
        {isLinking ? (
          <Button variant="tonal" isLoading title={t("link.linking")} />
        ) : (
          enterCodeButton
        )}
      </ScanSheet>
    );
  };

  return (
    <View style={[styles.screen, { backgroundColor: colors.viewfinder }]}>
      <FocusedStatusBar barStyle="light" />
      {isCameraOn && <camera.Viewfinder onScan={handleScan} />}
      <ScreenHeader isModal color="backdrop" title={t("link.title")} />
      <View style={styles.guide}>
        {permission !== "denied" && (
          <>
            <AppText
              color="onHeader"
              isCentered
              maxFontSizeMultiplier={1.4}
              style={[styles.instruction, { backgroundColor: colors.backdrop }]}
            >
              {t("link.instruction")}
            </AppText>
            <ScanFrame />
          </>
        )}
      </View>
      {renderSheet()}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  guide: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xl,
    padding: SPACING.xl,
    overflow: "hidden",
    pointerEvents: "none",
  },
  instruction: { padding: SPACING.md, borderRadius: RADIUS.card },
});

export default QrLinkScreen;

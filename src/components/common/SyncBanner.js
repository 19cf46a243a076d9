import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { useLastSyncedText } from "../../hooks/useLastSyncedText";
import { useLocale } from "../../hooks/useLocale";
import { selectSyncErrorCode } from "../../store/sync/syncStatusSlice";
import { joinParts } from "../../utils/text";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

/** Says why the record may be out of date. Renders nothing while the last sync succeeded. */
const SyncBanner = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const backgroundColor = useColors().warningTint;
  const errorCode = useSelector(selectSyncErrorCode);
  const lastSyncedText = useLastSyncedText();
  const text =
    errorCode && joinParts(t([`sync.errors.${errorCode}`, "sync.errors.other"]), lastSyncedText);
  useAnnouncement(useIsFocused() && text);

  if (!errorCode) return null;
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon
          name={errorCode === "unreachable" ? "cloud-off-outline" : "cloud-alert-outline"}
          color="warning"
          size={20}
        />
        <AppText
          variant="secondary"
          color="warning"
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
      {errorCode === "invalid_credential" && (
        <Button
          variant="outlined"
          icon="qrcode-scan"
          title={t("sync.linkAgain")}
          onPress={() => navigation.navigate(ROUTES.qrLink)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  message: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});

export default SyncBanner;

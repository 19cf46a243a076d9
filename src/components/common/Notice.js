import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { joinSpokenParts } from "../../utils/text";
import AppText from "./AppText";
import TextIcon from "./TextIcon";

const TONE_ICONS = {
  info: "information-outline",
  neutral: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};

/** An inline message. With `isAlert`, a screen reader announces it. */
const Notice = ({ title, text, tone = "info", icon = TONE_ICONS[tone], isAlert, children }) => {
  useAnnouncement(isAlert && joinSpokenParts(title, text));
  return (
    <View
      role={isAlert ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: useColors()[`${tone}Tint`] }]}
    >
      <TextIcon name={icon} color={tone} size={20} variant={title ? "bodyStrong" : "secondary"} />
      <View style={styles.text}>
        {title && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={tone}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
  text: { flex: 1, gap: 2, justifyContent: "center" },
});

export default Notice;

import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import AppText from "./AppText";
import TextIcon from "./TextIcon";

/** `tone` is one of TONES. */
const StatusBadge = ({ label, tone = "neutral", icon }) => (
  <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
    {icon && <TextIcon name={icon} color={tone} size={14} variant="captionStrong" />}
    <AppText variant="captionStrong" color={tone} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});

export default StatusBadge;

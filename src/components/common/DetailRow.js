import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import AppText from "./AppText";

/** A label and its value, side by side if they fit. A compact screen stacks every row alike. */
const DetailRow = ({ label, value }) => (
  <View accessible style={[styles.row, useLayout().isCompact ? styles.stacked : styles.inline]}>
    <AppText variant="secondary" color="secondaryText" style={styles.text}>
      {label}
    </AppText>
    <AppText selectable style={styles.text}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { rowGap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  stacked: { paddingVertical: 10 },
  inline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
  },
  text: { maxWidth: "100%" },
});

export default DetailRow;

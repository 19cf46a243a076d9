import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import AppText from "./AppText";

/** A label and its value, side by side if they fit and otherwise one under the other. */
const DetailRow = ({ label, value }) => (
  <View accessible style={styles.row}>
    <AppText variant="secondary" color="secondaryText" style={styles.text}>
      {label}
    </AppText>
    <AppText selectable style={styles.text}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  text: { maxWidth: "100%" },
});

export default DetailRow;

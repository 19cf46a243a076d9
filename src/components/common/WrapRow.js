import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";

/** A row whose items, such as badges, move to the next line when they do not fit. */
const WrapRow = ({ isSpread, style, ...props }) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  spread: { justifyContent: "space-between" },
});

export default WrapRow;

import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import AppText from "../common/AppText";
import IconText from "../common/IconText";
import StatusBadge from "../common/StatusBadge";
import WrapRow from "../common/WrapRow";

/** A medicine or care activity. `badge` is StatusBadge props; `lines` are IconText props. */
const ItemRow = ({ name, badge, lines }) => (
  <View accessible style={styles.row}>
    <WrapRow isSpread>
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      {badge && <StatusBadge {...badge} />}
    </WrapRow>
    {lines
      .filter(({ text }) => text)
      .map((line) => (
        <IconText key={line.icon} {...line} />
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  name: { maxWidth: "100%" },
});

export default ItemRow;

import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import StatusBadge from "../common/StatusBadge";
import Touchable from "../common/Touchable";
import WrapRow from "../common/WrapRow";
import AnalyteValue from "../documents/AnalyteValue";

/** A row of a virtualized list, which draws its own part of the list's card. */
const TrendRow = ({ description, isFirst, isLast, onPress }) => {
  const { dateText, caption, valueText, unit, badges, spokenText } = description;
  const colors = useColors();
  return (
    <Touchable
      label={spokenText}
      onPress={onPress}
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <View style={styles.content}>
        <WrapRow isSpread>
          <AppText variant="bodyStrong">{dateText}</AppText>
          <AnalyteValue variant="heading" valueText={valueText} unit={unit} />
        </WrapRow>
        <WrapRow isSpread>
          <AppText variant="secondary" color="secondaryText" style={styles.caption}>
            {caption}
          </AppText>
          <WrapRow>
            {badges.map((badge) => (
              <StatusBadge key={badge.label} {...badge} />
            ))}
          </WrapRow>
        </WrapRow>
      </View>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
  caption: { maxWidth: "100%" },
});

export default TrendRow;

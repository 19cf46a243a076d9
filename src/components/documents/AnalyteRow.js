import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { MARKER_STYLES, compareWithRange, isNumber } from "../../utils/analytes";
import { describeAnalyte } from "../../utils/analyteText";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import StatusBadge from "../common/StatusBadge";
import Touchable from "../common/Touchable";
import WrapRow from "../common/WrapRow";
import AnalyteValue from "./AnalyteValue";
import RangeBar from "./RangeBar";

const AnalyteRow = ({ analyte, onPress }) => {
  const locale = useLocale();
  const { marker, markerText, valueText, rangeText, spokenText } = describeAnalyte(analyte, locale);
  const hasBar = compareWithRange(analyte) !== null;
  // The bar labels both limits of a two-sided range.
  const isRangeOnBar = hasBar && isNumber(analyte.refLow) && isNumber(analyte.refHigh);
  const rangeNotes = [
    !isRangeOnBar && rangeText && locale.t("analytes.range.label", { range: rangeText }),
    analyte.refText !== rangeText && analyte.refText,
  ].filter(Boolean);

  const content = (
    <>
      <WrapRow isSpread>
        <AppText variant="bodyStrong" style={styles.name}>
          {analyte.name}
        </AppText>
        <View style={[styles.value, onPress && styles.trailing]}>
          <AnalyteValue valueText={valueText} unit={analyte.unit} />
          {onPress && <Icon name="chevron-right" size={22} />}
        </View>
      </WrapRow>
      {marker && (
        <WrapRow>
          <StatusBadge label={markerText} {...MARKER_STYLES[marker]} />
        </WrapRow>
      )}
      {hasBar && <RangeBar analyte={analyte} />}
      {rangeNotes.map((note) => (
        <AppText key={note} variant="secondary" color="secondaryText">
          {note}
        </AppText>
      ))}
    </>
  );

  return onPress ? (
    <Touchable label={spokenText} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenText} style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  name: { flexGrow: 1, flexBasis: "50%" },
  value: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  trailing: { marginLeft: "auto" },
});

export default AnalyteRow;

import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { MARKER_STYLES, getMarker, roundAnalyte } from "../../utils/analytes";
import { getRangeBarLayout } from "../../utils/rangeBar";
import AppText from "../common/AppText";

const DOT_SIZE = 16;
const LABEL_WIDTH = 96;

/** Draws a numeric value against its reference range. The row's label gives it in words. */
const RangeBar = ({ analyte }) => {
  const colors = useColors();
  const { formatNumber } = useLocale();
  const { rangeStart, rangeEnd, valuePosition, limits } = getRangeBarLayout(roundAnalyte(analyte));
  const dotColor = colors[MARKER_STYLES[getMarker(analyte)].tone];

  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { backgroundColor: colors.neutralTint }]} />
      <View
        style={[
          styles.track,
          { left: `${rangeStart}%`, right: `${100 - rangeEnd}%` },
          { backgroundColor: colors.referenceRange },
        ]}
      />
      <View
        style={[
          styles.dot,
          { left: `${valuePosition}%`, backgroundColor: dotColor, borderColor: colors.surface },
        ]}
      />
      {limits.map(({ position, value }) => (
        <AppText
          key={position}
          variant="caption"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={[styles.label, { left: `${position}%` }]}
        >
          {formatNumber(value)}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 34 },
  track: { position: "absolute", top: 5, left: 0, right: 0, height: 6, borderRadius: RADIUS.pill },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  label: { position: "absolute", top: 18, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});

export default RangeBar;

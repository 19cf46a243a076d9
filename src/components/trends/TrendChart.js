import moment from "moment";
import { useMemo } from "react";
import { View } from "react-native";
import Svg, { G, Line, Path, Rect, Text } from "react-native-svg";

import { FONTS, SPACING, TEXT_VARIANTS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { getChartLayout } from "../../utils/chartLayout";
import { groupBy } from "../../utils/groupBy";

const PLOT_HEIGHT = 180;
const MAX_FONT_SCALE = 1.3;
// The page's padding, and the card's padding and border, on both sides.
const HORIZONTAL_INSET = 4 * SPACING.lg + 2;
// Widths in multiples of the font size.
const DIGIT_WIDTH = 0.65;
const TIME_LABEL_WIDTH = 5.2;
const MAX_SPARSE_POINT_COUNT = 30;
const LINE_COLORS = ["primary", "referral"];

const formatPosition = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** One line and its dots. The dots of a color are one path: round caps on very short segments. */
const ChartLine = ({ dots, color }) => {
  const colors = useColors();
  const isSparse = dots.length <= MAX_SPARSE_POINT_COUNT;
  const drawDots = (group, stroke, size) => (
    <Path
      key={stroke}
      d={group.map((dot) => `M${formatPosition(dot)}h0.01`).join("")}
      stroke={stroke}
      strokeWidth={size}
      strokeLinecap="round"
    />
  );
  const dotsByColor = groupBy(dots, ({ tone }) => (tone === "primary" ? color : tone));

  return (
    <G fill="none">
      <Path
        d={`M${dots.map(formatPosition).join("L")}`}
        stroke={colors[color]}
        strokeWidth={isSparse ? 2.5 : 1}
        strokeLinejoin="round"
        opacity={isSparse ? 1 : 0.5}
      />
      {isSparse && drawDots(dots, colors.surface, 14)}
      {[...dotsByColor].map(([name, group]) => drawDots(group, colors[name], isSparse ? 10 : 4))}
    </G>
  );
};

/** Draws `points`, oldest first, across a card. A screen reader speaks `label`. */
const TrendChart = ({ points, label }) => {
  const { t, language, formatNumber } = useLocale();
  const colors = useColors();
  const { width: windowWidth, fontScale } = useLayout();
  const width = windowWidth - HORIZONTAL_INSET;
  const fontSize = TEXT_VARIANTS.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const timeLabelWidth = TIME_LABEL_WIDTH * fontSize;

  const { plotWidth, valueTicks, timeTicks, timeUnit, bands, lines } = useMemo(
    () =>
      getChartLayout(points, {
        width,
        height: PLOT_HEIGHT,
        timeLabelWidth,
        getValueLabelWidth: (value) =>
          formatNumber(value).length * DIGIT_WIDTH * fontSize + SPACING.sm,
      }),
    [points, width, fontSize, timeLabelWidth, formatNumber],
  );
  const textProps = { fontSize, fontFamily: FONTS.regular, fill: colors.secondaryText };

  const renderTimeTick = ({ time, x }) => {
    const text = moment(time)
      .locale(language)
      .format(t(`trends.axisFormats.${timeUnit}`));
    const halfWidth = (text.length * DIGIT_WIDTH * fontSize) / 2;
    return (
      <G key={time}>
        <Line x1={x} x2={x} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT + 5} stroke={colors.outline} />
        <Text
          x={Math.min(Math.max(x, halfWidth), width - halfWidth)}
          y={PLOT_HEIGHT + SPACING.sm + fontSize}
          textAnchor="middle"
          {...textProps}
        >
          {text}
        </Text>
      </G>
    );
  };

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={PLOT_HEIGHT + 2 * fontSize + SPACING.md}>
        <G transform={`translate(0 ${fontSize})`}>
          {bands.map((band, index) => (
            <Rect key={index} {...band} fill={colors.successTint} />
          ))}
          {valueTicks.map(({ value, y }) => (
            <G key={value}>
              <Line x2={plotWidth} y1={y} y2={y} stroke={colors.outline} strokeOpacity={0.25} />
              <Text x={width} y={y + fontSize / 3} textAnchor="end" {...textProps}>
                {formatNumber(value)}
              </Text>
            </G>
          ))}
          {timeTicks.map(renderTimeTick)}
          {lines.map((dots, index) => (
            <ChartLine key={index} dots={dots} color={LINE_COLORS[index]} />
          ))}
        </G>
      </Svg>
    </View>
  );
};

export default TrendChart;

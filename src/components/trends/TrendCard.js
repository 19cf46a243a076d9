import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { useToday } from "../../hooks/useToday";
import { classifyRanges } from "../../utils/chartLayout";
import { addToCalendarDate, parseCalendarDate } from "../../utils/dates";
import { joinParts } from "../../utils/text";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Chip from "../common/Chip";
import IconText from "../common/IconText";
import StatusBadge from "../common/StatusBadge";
import WrapRow from "../common/WrapRow";
import AnalyteValue from "../documents/AnalyteValue";
import TrendChart from "./TrendChart";

const PERIOD_MONTH_COUNTS = { fiveYears: 60, year: 12, month: 1 };
const MIN_POINT_COUNT_FOR_PERIODS = 12;

/** Returns the numeric points of all time, oldest first, and of each period that has fewer. */
const groupByPeriod = (points, today) => {
  const all = points
    .filter(({ values }) => values.length > 0)
    .sort((first, second) => first.time - second.time);
  const pointsByPeriod = { all };
  if (all.length < MIN_POINT_COUNT_FOR_PERIODS) return pointsByPeriod;
  for (const [name, monthCount] of Object.entries(PERIOD_MONTH_COUNTS)) {
    const start = parseCalendarDate(addToCalendarDate(today, -monthCount, "months")).getTime();
    const startIndex = all.findIndex(({ time }) => time >= start);
    if (startIndex > 0) pointsByPeriod[name] = all.slice(startIndex);
  }
  return pointsByPeriod;
};

const describeChart = (points, describePoint, t) => {
  const [first, last] = [points[0], points.at(-1)].map((point) => {
    const { valueText, unit, dateText } = describePoint(point);
    return t("trends.spokenPoint", { value: `${valueText} ${unit ?? ""}`.trim(), date: dateText });
  });
  return t("trends.chartLabel", { count: points.length, first, last });
};

/** The latest value and the chart of `points`, newest first. `describePoint` gives their texts. */
const TrendCard = ({ points, describePoint }) => {
  const { t } = useLocale();
  const colors = useColors();
  const today = useToday();
  const [chosenPeriod, setChosenPeriod] = useState("all");
  const pointsByPeriod = useMemo(() => groupByPeriod(points, today), [points, today]);
  const periods = Object.keys(pointsByPeriod);
  const period = periods.includes(chosenPeriod) ? chosenPeriod : "all";
  const plottedPoints = pointsByPeriod[period];
  const rangeKind = classifyRanges(plottedPoints);
  const latest = describePoint(points[0]);

  return (
    <Card>
      <WrapRow accessible isSpread style={styles.latest}>
        <View style={styles.value}>
          <AppText variant="secondary" color="secondaryText">
            {joinParts(t("trends.latest"), latest.dateText)}
          </AppText>
          <AnalyteValue variant="display" valueText={latest.valueText} unit={latest.unit} />
        </View>
        <WrapRow>
          {latest.badges.map((badge) => (
            <StatusBadge key={badge.label} {...badge} />
          ))}
        </WrapRow>
      </WrapRow>
      {plottedPoints.length > 0 && (
        <TrendChart points={plottedPoints} label={describeChart(plottedPoints, describePoint, t)} />
      )}
      {rangeKind !== "none" && (
        <View style={styles.legend}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: colors.successTint, borderColor: colors.referenceRange },
            ]}
          />
          <AppText variant="secondary" color="secondaryText" style={styles.value}>
            {rangeKind === "changed"
              ? t("trends.changedRange")
              : t("analytes.range.label", { range: describePoint(plottedPoints[0]).rangeText })}
          </AppText>
        </View>
      )}
      {pointsByPeriod.all.length < points.length && (
        <IconText icon="information-outline" text={t("trends.textValues")} />
      )}
      {periods.length > 1 && (
        <WrapRow role="radiogroup" aria-label={t("trends.period")}>
          {periods.map((name) => (
            <Chip
              key={name}
              title={t(`trends.periods.${name}`)}
              isSelected={name === period}
              onPress={() => setChosenPeriod(name)}
            />
          ))}
        </WrapRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  latest: { alignItems: "flex-start" },
  value: { flexShrink: 1 },
  legend: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  swatch: { width: 20, height: 14, borderRadius: SPACING.xs, borderWidth: 1 },
});

export default TrendCard;

import { hasUsableRange, isNumber } from "./analytes";
import { getTimeAxis, getValueTicks } from "./chartAxes";

const getLimits = (range) =>
  range && hasUsableRange(range)
    ? { low: range.refLow ?? null, high: range.refHigh ?? null }
    : { low: null, high: null };

/** Returns each run of points with one range. It ends halfway to the next run's first point. */
const listRangeRuns = (points) => {
  const runs = [];
  let run;
  points.forEach(({ time, range }, index) => {
    const { low, high } = getLimits(range);
    if (run?.low === low && run.high === high) return;
    const start = run ? (points[index - 1].time + time) / 2 : -Infinity;
    if (run) run.end = start;
    run = { low, high, start, end: Infinity };
    runs.push(run);
  });
  return runs;
};

const hasLimit = ({ low, high }) => isNumber(low) || isNumber(high);

/** Returns "none" if no point has a range, "constant" if all have the same, or "changed". */
export const classifyRanges = (points) => {
  const runs = listRangeRuns(points);
  if (!runs.some(hasLimit)) return "none";
  return runs.length === 1 ? "constant" : "changed";
};

/**
 * Positions `points`, oldest first. The value labels take their part of `width` on the right.
 * A point is `{ time, values, range, tone }`, with a value per line; `range` is an analyte.
 */
export const getChartLayout = (points, { width, height, timeLabelWidth, getValueLabelWidth }) => {
  const runs = listRangeRuns(points).filter(hasLimit);
  const limits = runs.flatMap(({ low, high }) => [low, high]).filter(isNumber);
  const valueTicks = getValueTicks([...points.flatMap(({ values }) => values), ...limits]);
  const [bottomValue, topValue] = [valueTicks[0], valueTicks.at(-1)];
  const plotWidth = width - Math.min(width / 2, Math.max(...valueTicks.map(getValueLabelWidth)));
  const timeAxis = getTimeAxis(points[0].time, points.at(-1).time, plotWidth / timeLabelWidth);

  const getX = (time) =>
    plotWidth * Math.min(1, Math.max(0, (time - timeAxis.start) / (timeAxis.end - timeAxis.start)));
  const getY = (value) => height * ((topValue - value) / (topValue - bottomValue));
  const lineCount = Math.max(...points.map(({ values }) => values.length));

  return {
    plotWidth,
    valueTicks: valueTicks.map((value) => ({ value, y: getY(value) })),
    timeUnit: timeAxis.unit,
    timeTicks: timeAxis.ticks.map((time) => ({ time, x: getX(time) })),
    bands: runs.map(({ low, high, start, end }) => ({
      x: getX(start),
      y: getY(high ?? topValue),
      width: getX(end) - getX(start),
      height: getY(low ?? bottomValue) - getY(high ?? topValue),
    })),
    lines: Array.from({ length: lineCount }, (_, index) =>
      points
        .filter(({ values }) => index < values.length)
        .map(({ time, values, tone }) => ({ x: getX(time), y: getY(values[index]), tone })),
    ),
  };
};

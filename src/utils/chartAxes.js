import moment from "moment";

const VALUE_INTERVAL_COUNT = 4;
const VALUE_MARGIN = 0.08;
const TIME_MARGIN = 0.05;
const HOUR_MS = 3_600_000;

const TIME_STEPS = Object.entries({
  hour: [1, 3, 6, 12],
  day: [1, 2, 4, 7, 14],
  month: [1, 2, 3, 6],
  year: [1, 2, 5, 10, 20, 50, 200, 1000, 5000],
}).flatMap(([unit, counts]) => counts.map((count) => ({ unit, count })));

/** Returns round values, ascending, whose first and last enclose `values` with a margin. */
export const getValueTicks = (values) => {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  // The floor keeps equal values, or ones that differ by rounding error, from having no span.
  const span = Math.max(max - min, Math.abs(max) / 10) || 1;
  const low = min >= 0 ? Math.max(0, min - span * VALUE_MARGIN) : min - span * VALUE_MARGIN;
  const high = max + span * VALUE_MARGIN;
  const minStep = (high - low) / VALUE_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= minStep);
  const firstIndex = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
};

const getFirstTick = (time, { unit, count }) => {
  const tick = moment(time).startOf(unit);
  return unit === "day" ? tick : tick.subtract(tick.get(unit) % count, unit);
};

/**
 * Returns `{ start, end, unit, ticks }` for the times `first` to `last`, in milliseconds. There are
 * at most `maxTickCount` ticks, at local calendar boundaries of `unit`.
 */
export const getTimeAxis = (first, last, maxTickCount) => {
  const margin = (last - first) * TIME_MARGIN || HOUR_MS;
  const [start, end] = [first - margin, last + margin];
  const step =
    TIME_STEPS.find(
      ({ unit, count }) =>
        moment.duration(count, unit).asMilliseconds() * maxTickCount > end - start,
    ) ?? TIME_STEPS.at(-1);

  const ticks = [];
  for (const tick = getFirstTick(start, step); tick <= end; tick.add(step.count, step.unit)) {
    if (tick >= start) ticks.push(tick.valueOf());
  }
  const hasScale = first < last && ticks.length > 0;
  return hasScale
    ? { start, end, unit: step.unit, ticks }
    : { start, end, unit: "date", ticks: [first] };
};

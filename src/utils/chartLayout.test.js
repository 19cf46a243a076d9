import fc from "fast-check";

import { classifyRanges, getChartLayout } from "./chartLayout";

const SIZE = { width: 340, height: 200, timeLabelWidth: 60, getValueLabelWidth: () => 40 };
const PLOT_WIDTH = 300;
const RANGE = { refLow: 120, refHigh: 160 };

const buildPoint = (date, value, range = RANGE) => ({
  time: Date.parse(date),
  values: [value],
  range,
});

const isInBand = (dot, { x, y, width, height }) =>
  dot.x >= x && dot.x <= x + width && dot.y >= y && dot.y <= y + height;

it("spaces points by time, not by index", () => {
  const points = ["2025-01-01", "2025-01-11", "2025-04-11"].map((date) => buildPoint(date, 130));

  const [[first, second, third]] = getChartLayout(points, SIZE).lines;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

it("centers a single point over its date", () => {
  const { lines, timeTicks, timeUnit } = getChartLayout([buildPoint("2025-01-01", 130)], SIZE);

  expect(lines[0][0].x).toBe(PLOT_WIDTH / 2);
  expect(timeTicks).toEqual([{ time: Date.parse("2025-01-01"), x: PLOT_WIDTH / 2 }]);
  expect(timeUnit).toBe("date");
});

it.each([5.2, 0, -3])("draws equal values of %s as a level line inside the plot", (value) => {
  const points = ["2025-01-01", "2025-02-01"].map((date) => buildPoint(date, value, {}));

  const [[first, second]] = getChartLayout(points, SIZE).lines;

  expect(first.y).toBe(second.y);
  expect(first.y).toBeGreaterThan(0);
  expect(first.y).toBeLessThanOrEqual(SIZE.height);
});

it("draws each point against the range of its own time", () => {
  const points = [
    buildPoint("2024-01-01", 125),
    buildPoint("2025-01-01", 125, { refLow: 130, refHigh: 170 }),
  ];

  const { lines, bands } = getChartLayout(points, SIZE);

  expect(lines[0].map((dot) => bands.some((band) => isInBand(dot, band)))).toEqual([true, false]);
  expect(classifyRanges(points)).toBe("changed");
});

it("extends a range with no lower limit to the bottom of the plot", () => {
  const [band] = getChartLayout([buildPoint("2025-01-01", 180, { refHigh: 150 })], SIZE).bands;

  expect(band.y + band.height).toBeCloseTo(SIZE.height);
});

it("draws no band for a reversed range", () => {
  const point = buildPoint("2025-01-01", 5, { refLow: 9, refHigh: 1 });

  expect(getChartLayout([point], SIZE).bands).toEqual([]);
});

it("keeps any series inside the plot, with labels that fit", () => {
  const number = fc.integer({ min: -1e9, max: 1e9 }).map((value) => value / 1e4);
  const point = fc.record({
    time: fc.integer({ min: -2e12, max: 2e12 }),
    values: fc.tuple(number),
    range: fc.record({ refLow: fc.option(number), refHigh: fc.option(number) }),
  });

  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const sortedPoints = [...points].sort((first, second) => first.time - second.time);
      const { lines, timeTicks, valueTicks } = getChartLayout(sortedPoints, SIZE);
      const plot = { x: 0, y: -1e-6, width: PLOT_WIDTH, height: SIZE.height + 2e-6 };
      expect(lines[0].filter((dot) => !isInBand(dot, plot))).toEqual([]);
      expect(timeTicks.length).toBeLessThanOrEqual(6);
      expect(valueTicks.length).toBeLessThanOrEqual(6);
    }),
    { seed: 1 },
  );
});

import { getMarker, roundAnalyte } from "./analytes";

it.each([
  [{ value: 120, refLow: 120, refHigh: 160 }, "inRange"],
  [{ value: 160, refLow: 120, refHigh: 160 }, "inRange"],
  [{ value: -1, refLow: 0 }, "below"],
  [{ value: 1, refHigh: 0 }, "above"],
  [{ value: "112", refLow: 120 }, null],
  [{ value: 5, refLow: 9, refHigh: 1 }, null],
  [{ value: 5, refLow: 1, refHigh: 9, labFlag: "high" }, "flaggedHigh"],
])("marks %j as %s", (analyte, expectedMarker) => {
  expect(getMarker(analyte)).toBe(expectedMarker);
});

it.each([
  [{ value: 7.448139303474411 }, 7.448],
  [{ value: 1.025 }, 1.025],
  [{ value: 0.000123456 }, 0.0001235],
  [{ value: 119.9999, refLow: 120 }, 119.9999],
  [{ value: 5.00004, refHigh: 5 }, 5.00004],
])("rounds %j to %d", (analyte, expectedValue) => {
  expect(roundAnalyte(analyte).value).toBe(expectedValue);
});

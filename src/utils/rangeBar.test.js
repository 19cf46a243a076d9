import { getRangeBarLayout } from "./rangeBar";

it.each([
  [
    { value: 140, refLow: 120, refHigh: 160 },
    { rangeStart: 25, rangeEnd: 75, valuePosition: 50 },
  ],
  [{ value: 9000, refLow: 120, refHigh: 160 }, { valuePosition: 97 }],
  [
    { value: 75, refHigh: 150 },
    { rangeStart: 0, rangeEnd: 75, valuePosition: 50 },
  ],
  [
    { value: 30, refLow: 60 },
    { rangeStart: 25, rangeEnd: 100, valuePosition: 3 },
  ],
  [
    { value: 0, refLow: 0, refHigh: 0 },
    { rangeStart: 25, rangeEnd: 25, valuePosition: 25 },
  ],
])("lays out %j", (analyte, expectedLayout) => {
  expect(getRangeBarLayout(analyte)).toMatchObject(expectedLayout);
});

import { HEMOGLOBIN } from "../../dev/testing/fixtures";
import { buildHemoglobinResult } from "../../dev/testing/recordFixtures";
import { indexAnalyteSeries } from "./analyteSeries";

const countSeries = (analytes) =>
  indexAnalyteSeries(
    analytes.map((analyte, index) => buildHemoglobinResult(`202${index}-01-15`, analyte)),
  ).listSeries().length;

it.each([
  ["one code under two names", { loincCode: "718-7" }, { loincCode: "718-7", name: "Хемоглобин" }],
  ["one name with no code", {}, { name: " HEMOGLOBIN" }],
  ["one name with and without a code", { loincCode: "718-7" }, { loincCode: null }],
  ["two spellings of the litre", { unit: "g/L" }, { unit: "g/l" }],
  ["an absent and an empty unit", { unit: null }, { unit: "" }],
])("joins %s", (_, ...analytes) => {
  expect(countSeries(analytes)).toBe(1);
});

it.each([
  ["one code in two units", { loincCode: "718-7" }, { loincCode: "718-7", unit: "g/dL" }],
  ["one name in two units", {}, { unit: "g/dL" }],
  ["one name under two codes", { loincCode: "718-7" }, { loincCode: "725-2" }],
  ["units that differ in the case of a prefix", { unit: "mIU/L" }, { unit: "MIU/L" }],
  ["a value with a unit and one without", {}, { unit: null }],
])("separates %s", (_, ...analytes) => {
  expect(countSeries(analytes)).toBe(2);
});

it("does not guess the code of a name that has several", () => {
  expect(countSeries([{ loincCode: "718-7" }, { loincCode: "725-2" }, {}])).toBe(3);
});

it("orders results by sampling time, not by issue time", () => {
  const lateReport = buildHemoglobinResult("2025-06-01");
  lateReport.payload.sampledAt = "2025-01-01T08:00:00Z";
  const laterSample = buildHemoglobinResult("2025-03-01");

  const series = indexAnalyteSeries([lateReport, laterSample]).getSeries(HEMOGLOBIN);

  expect(series.map(({ document }) => document)).toEqual([laterSample, lateReport]);
});

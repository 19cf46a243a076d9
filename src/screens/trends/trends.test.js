import { screen } from "@testing-library/react-native";

import {
  openDocument,
  pressButton,
  pressControl,
  renderLinkedApp,
  syncApp,
} from "../../../dev/testing/app";
import { buildHemoglobinResult, getRelativeDate } from "../../../dev/testing/recordFixtures";
import { buildEntry } from "../../../dev/testing/userRecordFixtures";

const OLDER_RESULT = buildHemoglobinResult("2024-03-20", { value: 131 }, { title: "Annual check" });
const OPENED_RESULT = buildHemoglobinResult("2025-03-04", {}, { title: "Follow-up" });

const openTrend = async (documents, fixtures) => {
  const phone = await renderLinkedApp({
    fixtures: { documents: [OPENED_RESULT, ...documents], ...fixtures },
  });
  await openDocument("Lab results", "Follow-up");
  await pressButton(/^Hemoglobin, 112/);
  return phone;
};

const findChart = (name) => screen.findByRole("img", { name });

it("gives a screen reader the chart and each value", async () => {
  await openTrend([OLDER_RESULT]);

  expect(
    await findChart(/2 values, from 131 g\/L on 20 Mar 2024 to 112 g\/L on 4 Mar 2025/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", {
      name: "20 Mar 2024, Hemoglobin, 131 g/L, In range, Reference range: 120 to 160, City Lab",
    }),
  ).toBeOnTheScreen();
});

it("opens the result of a row", async () => {
  await openTrend([OLDER_RESULT]);

  await pressButton(/^20 Mar 2024/);

  expect(await screen.findByRole("heading", { name: "Annual check" })).toBeOnTheScreen();
});

it.each([
  ["a cancelled result", { ...OLDER_RESULT, status: "cancelled" }, []],
  ["a result whose report was confirmed", OLDER_RESULT, [OLDER_RESULT.id]],
  ["a result in another unit", buildHemoglobinResult("2024-03-20", { unit: "g/dL" }), []],
])("leaves out %s", async (_, document, documentIdsWithConfirmedReport) => {
  await openTrend([document], { documentIdsWithConfirmedReport });

  expect(await findChart("Chart of 1 value: 112 g/L on 4 Mar 2025")).toBeOnTheScreen();
  expect(screen.queryByText("20 Mar 2024")).toBeNull();
});

it("lists a text value without plotting it", async () => {
  await openTrend([buildHemoglobinResult("2025-06-01", { value: "<0.5" })]);

  expect(await findChart(/^Chart of 1 value/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /less than 0.5 g\/L/ })).toBeOnTheScreen();
  expect(screen.getByText("Latest · 1 Jun 2025")).toBeOnTheScreen();
});

it("does not round a value into its range", async () => {
  await openTrend([buildHemoglobinResult("2024-03-20", { value: 119.99961234 })]);

  expect(
    await screen.findByRole("button", { name: /119.9996 g\/L, Below range/ }),
  ).toBeOnTheScreen();
});

it("narrows a long history to a period", async () => {
  const olderResults = Array.from({ length: 11 }, (_, index) =>
    buildHemoglobinResult(`${2000 + index}-05-10`),
  );
  await openTrend([...olderResults, buildHemoglobinResult(getRelativeDate(-3))]);

  await pressControl("radio", "1 month");

  expect(await findChart(/^Chart of 1 value/)).toBeOnTheScreen();
});

it("says so when the only result is cancelled while its trend is open", async () => {
  const phone = await openTrend([]);

  await syncApp(phone, { documents: [{ ...OPENED_RESULT, status: "cancelled" }] });

  expect(await screen.findByText("No values to show")).toBeOnTheScreen();
});

it("charts the user's own measurements of one unit", async () => {
  const reading = { kind: "measurement", label: "bloodPressure", unit: "mmHg" };
  const entries = [
    buildEntry({ ...reading, value: "135/88", recordedAt: "2025-02-01" }),
    buildEntry({ ...reading, id: "entry-2", value: "118/76", recordedAt: "2025-03-01" }),
    buildEntry({ ...reading, id: "entry-3", value: "16/10", unit: "kPa" }),
  ];
  await renderLinkedApp({ fixtures: { entries } });
  await pressButton(/^Personal record/);

  await pressButton(/History.*Blood pressure|Blood pressure.*History/);

  expect(
    await findChart(/2 values, from 135\/88 mmHg on 1 Feb 2025 to 118\/76 mmHg/),
  ).toBeOnTheScreen();
});

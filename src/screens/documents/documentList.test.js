import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform, RefreshControl } from "react-native";

import { pressButton, pressControl, renderLinkedApp, typeText } from "../../../dev/testing/app";
import { buildLabResult } from "../../../dev/testing/fixtures";

const LIPIDS = buildLabResult({
  id: "lipids",
  title: "Lipid panel",
  issuedAt: new Date().toISOString(),
  payload: { analytes: [] },
});
const BLOOD_COUNT = buildLabResult();

const openLabResults = async (documents = [BLOOD_COUNT, LIPIDS]) => {
  const phone = await renderLinkedApp({ fixtures: { documents } });
  await pressButton(/^Lab results, /);
  return phone;
};

const getTitles = () =>
  screen.queryAllByText(/^(Lipid panel|Complete blood count)$/).map(({ props }) => props.children);

const chooseDate = async (fieldName, date) => {
  await pressButton(fieldName);
  await typeText("Fake date picker", date);
  if (Platform.OS === "ios") await pressButton("Done");
};

describe("acceptance", () => {
  it("4: a category with no documents says so", async () => {
    await renderLinkedApp({ fixtures: { documents: [BLOOD_COUNT] } });

    await pressButton("Referrals, 0 documents");

    expect(screen.getByText("No documents of this type")).toBeVisible();
  });
});

it("lists the newest document first", async () => {
  await openLabResults();

  expect(getTitles()).toEqual(["Lipid panel", "Complete blood count"]);
});

it("filters by text, ignoring case and accents", async () => {
  await openLabResults();

  await typeText("Search lab results", " HÉMOGLOBIN ");

  expect(getTitles()).toEqual(["Complete blood count"]);
});

it("filters by a recent period", async () => {
  await openLabResults();

  await pressControl("radio", "Last 3 months");

  expect(getTitles()).toEqual(["Lipid panel"]);
});

it("includes the last day of a date range", async () => {
  await openLabResults();
  await pressControl("radio", "Dates");

  await chooseDate("To, Any date", "2025-03-04");

  expect(getTitles()).toEqual(["Complete blood count"]);
});

it("names a reversed date range", async () => {
  await openLabResults();
  await pressControl("radio", "Dates");

  await chooseDate("From, Any date", "2025-03-04");
  await chooseDate("To, Any date", "2025-03-01");

  expect(screen.getByText("The end date is before the start date.")).toBeVisible();
});

it("distinguishes no match from an empty category", async () => {
  await openLabResults();

  await typeText("Search lab results", "xyz");

  expect(screen.getByText("No matching documents")).toBeVisible();
});

it("shows a new document after pull to refresh", async () => {
  const phone = await openLabResults([BLOOD_COUNT]);
  await phone.scenario.update({ documents: [BLOOD_COUNT, LIPIDS] });

  await act(() => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh"));

  expect(getTitles()).toContain("Lipid panel");
});

it("renders only the first rows of a long list", async () => {
  await openLabResults(
    Array.from({ length: 300 }, (_, index) => buildLabResult({ id: `doc-${index}` })),
  );

  expect(getTitles().length).toBeLessThan(50);
});

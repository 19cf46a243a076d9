import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { pressButton, pressControl, renderLinkedApp, typeText } from "../../../dev/testing/app";
import {
  CHILD,
  PARENT,
  buildLabResult,
  buildPrescription,
  buildVaccination,
} from "../../../dev/testing/fixtures";
import { buildNote } from "../../../dev/testing/userRecordFixtures";

const SEARCH_LABEL = "Search the whole record";
const DOCUMENTS = [buildLabResult(), buildPrescription(), buildVaccination()];

const openTimeline = async (fixtures) => {
  await renderLinkedApp({ fixtures: { documents: DOCUMENTS, ...fixtures } });
  await pressControl("tab", "Timeline");
};

const getMonthHeadings = () =>
  screen.getAllByRole("heading", { name: /\d{4}$/ }).map(({ props }) => props.children);

it("lists documents of all types by month, newest first", async () => {
  await openTimeline();

  expect(getMonthHeadings()).toEqual(["March 2025", "September 2024"]);
  expect(screen.getByText("Complete blood count")).toBeOnTheScreen();
});

it("invents no month for a document that states only its year", async () => {
  const payload = { vaccine: "BCG", issuedAtPrecision: "year" };
  await openTimeline({
    documents: [buildVaccination({ issuedAt: "1989-01-01T00:00:00Z", payload })],
  });

  expect(getMonthHeadings()).toEqual(["1989"]);
});

it("filters by type", async () => {
  await openTimeline();

  await pressControl("radio", "Vaccinations");

  expect(screen.getByText("Tetanus booster")).toBeOnTheScreen();
  expect(screen.queryByText("Iron therapy")).toBeNull();
});

it("opens a document that the search found", async () => {
  await openTimeline();

  await typeText(SEARCH_LABEL, "HÉMOGLOBIN");
  await screen.findByText("1 document found");
  await pressButton("Complete blood count");

  expect(await screen.findByText("Below range")).toBeOnTheScreen();
});

it("finds a note that belongs to no document", async () => {
  await openTimeline({ notes: [buildNote()] });

  await typeText(SEARCH_LABEL, "after food");

  expect(await screen.findByText("Take after food")).toBeOnTheScreen();
  expect(screen.queryByText("No matching documents")).toBeNull();
});

it("lists no note for a blank query", async () => {
  await openTimeline({ notes: [buildNote()] });

  await typeText(SEARCH_LABEL, " ");

  expect(screen.queryByText("Take after food")).toBeNull();
});

it("does not search the notes of another profile", async () => {
  await openTimeline({ profiles: [PARENT, CHILD], notes: [buildNote({ profileId: CHILD.id })] });

  await typeText(SEARCH_LABEL, "after food");

  expect(await screen.findByText("No matching documents")).toBeOnTheScreen();
});

it("clears a search that has no match", async () => {
  await openTimeline();
  await typeText(SEARCH_LABEL, "zzz");

  await pressButton("Clear filters");

  expect(await screen.findByText("Tetanus booster")).toBeOnTheScreen();
});

it("opens from Home's search button with the field focused and empty", async () => {
  await openTimeline();
  await typeText(SEARCH_LABEL, "iron");
  await pressControl("tab", "Home");
  TextInput.prototype.focus.mockClear();

  await pressButton("Search the record");

  expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue("");
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it("follows the profile chosen on Home", async () => {
  const documents = [buildLabResult(), buildVaccination({ profileId: CHILD.id })];
  await openTimeline({ profiles: [PARENT, CHILD], documents });
  await pressControl("radio", "Lab results");

  await pressControl("tab", "Home");
  await pressControl("radio", "Nikola");
  await pressControl("tab", "Timeline");

  expect(screen.getByText("Tetanus booster")).toBeOnTheScreen();
  expect(screen.queryByText("Complete blood count")).toBeNull();
});

it("says that an empty record has no documents", async () => {
  await openTimeline({ documents: [] });

  expect(screen.getByText("No documents yet")).toBeOnTheScreen();
});

it("says that a record was never downloaded", async () => {
  await openTimeline({ mode: "offline", modeRoute: "GET /documents" });

  expect(await screen.findByText("This record is not on your phone yet")).toBeOnTheScreen();
});

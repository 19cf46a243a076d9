import { buildLabResult } from "../../dev/testing/fixtures";
import { buildNote } from "../../dev/testing/userRecordFixtures";
import { filterNotes } from "./noteSearch";

it("ignores case and accents", () => {
  const note = buildNote({ text: "Café au lait spots" });

  expect(filterNotes([note, buildNote()], "CAFE")).toEqual([note]);
});

it("finds a note by its own words and the title of its document", () => {
  const document = buildLabResult();
  const note = buildNote({ documentId: document.id });

  expect(filterNotes([note, buildNote()], "blood food", [document])).toEqual([note]);
});

import { buildLabResult, buildPrescription } from "../../dev/testing/fixtures";
import { buildOwnNote } from "../../dev/testing/recordFixtures";
import { filterByText, searchNotes } from "./documentSearch";

const LAB_RESULT = buildLabResult();
const PRESCRIPTION = buildPrescription({
  issuerName: "Dr José Müller",
  diagnosisCodes: ["J45.0"],
  payload: {
    items: [{ medicineName: "Salbutamol (inhaler)" }],
    diagnoses: [{ code: "J45.0", name: "Алергична астма" }],
  },
});
const DOCUMENTS = [PRESCRIPTION, LAB_RESULT];

describe("filterByText", () => {
  it.each([
    ["title", "IRON"],
    ["doctor, without accents", "jose muller"],
    ["doctor, with other accents", "MÙLLER"],
    ["facility", " riverside "],
    ["diagnosis code", "j45.0"],
    ["diagnosis name", "АСТМА"],
    ["medicine", "salbut"],
    ["text with punctuation", "(inhaler"],
    ["words of several fields", "salbutamol riverside"],
  ])("finds a document by its %s", (_, query) => {
    expect(filterByText(DOCUMENTS, query)).toEqual([PRESCRIPTION]);
  });

  it("finds a lab result by its analyte", () => {
    expect(filterByText(DOCUMENTS, "hemoglobin")).toEqual([LAB_RESULT]);
  });

  it("finds a document by its own words and those of its notes", () => {
    const notes = [
      buildOwnNote({ documentId: LAB_RESULT.id }),
      buildOwnNote({ documentId: LAB_RESULT.id, text: "Fasting" }),
    ];
    expect(filterByText(DOCUMENTS, "blood tea fasting", notes)).toEqual([LAB_RESULT]);
  });

  it("needs every word of the query", () => {
    expect(filterByText(DOCUMENTS, "iron hemoglobin")).toEqual([]);
  });
});

describe("searchNotes", () => {
  const note = buildOwnNote({ text: "Café au lait spots" });

  it("ignores case and accents", () => {
    expect(searchNotes([note, buildOwnNote()], "CAFE")).toEqual([note]);
  });

  it("returns no note for a blank query", () => {
    expect(searchNotes([note], " ")).toEqual([]);
  });
});

import { buildLabResult, buildPrescription } from "../../dev/testing/fixtures";
import { buildNote } from "../../dev/testing/userRecordFixtures";
import { filterByText } from "./documentSearch";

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
      buildNote({ documentId: LAB_RESULT.id }),
      buildNote({ documentId: LAB_RESULT.id, text: "Fasting" }),
    ];
    expect(filterByText(DOCUMENTS, "blood food fasting", notes)).toEqual([LAB_RESULT]);
  });

  it("needs every word of the query", () => {
    expect(filterByText(DOCUMENTS, "iron hemoglobin")).toEqual([]);
  });
});

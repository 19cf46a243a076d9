import { getDocumentType } from "../constant/documentTypes";
import { memoizeByIdentity } from "./memoizeByIdentity";
import { getNoteSearchText } from "./noteSearch";
import { createSearchMatcher, normalizeSearchText } from "./searchText";

const buildSearchText = ({ type, title, issuerName, facilityName, diagnosisCodes, payload }) => {
  const textFields = Object.entries(getDocumentType(type).fields)
    .filter(([, format]) => format === "text")
    .map(([name]) => payload[name]);
  const parts = [
    title,
    issuerName,
    facilityName,
    payload.documentNumber,
    ...diagnosisCodes,
    ...textFields,
    ...(payload.diagnoses ?? []).flatMap(({ code, name }) => [code, name]),
    ...(payload.items ?? []).map(({ medicineName }) => medicineName),
    ...(payload.analytes ?? []).map(({ name }) => name),
  ];
  return normalizeSearchText(parts.join("\n"));
};

export const getSearchText = memoizeByIdentity(buildSearchText);

/** A document matches if it and the `notes` attached to it contain every word of `query`. */
export const filterByText = (documents, query, notes = []) => {
  if (!query.trim()) return documents;
  const matchesQuery = createSearchMatcher(query);
  const noteTexts = new Map();
  for (const note of notes.filter(({ documentId }) => documentId)) {
    noteTexts.set(
      note.documentId,
      `${noteTexts.get(note.documentId) ?? ""}\n${getNoteSearchText(note)}`,
    );
  }
  return documents.filter((document) =>
    matchesQuery(getSearchText(document) + (noteTexts.get(document.id) ?? "")),
  );
};

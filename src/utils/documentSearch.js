import { getDocumentType } from "../constant/documentTypes";
import { getIssueDate } from "./dates";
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

// A month sorts as the prefix of its days, so a partial date matches any range that it overlaps.
const DATE_LENGTHS = { year: 4, month: 7, day: 10 };

/** `from` and `to` are inclusive calendar dates; either may be null. */
export const filterByDateRange = (documents, { from, to }) => {
  if (!from && !to) return documents;
  return documents.filter((document) => {
    const length = DATE_LENGTHS[document.payload.issuedAtPrecision ?? "day"];
    const date = getIssueDate(document).slice(0, length);
    return (!from || date >= from.slice(0, length)) && (!to || date <= to.slice(0, length));
  });
};

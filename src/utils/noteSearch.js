import { memoizeByIdentity } from "./memoizeByIdentity";
import { createSearchMatcher, normalizeSearchText } from "./searchText";

export const getNoteSearchText = memoizeByIdentity(({ text }) => normalizeSearchText(text));

/** Keeps the notes that have each word of `query` in their text or their document's title. */
export const filterNotes = (notes, query, documents = []) => {
  if (!query.trim()) return notes;
  const matchesQuery = createSearchMatcher(query);
  const titlesById = new Map(documents.map(({ id, title }) => [id, title]));
  const getTitleText = ({ documentId }) => normalizeSearchText(titlesById.get(documentId) ?? "");
  return notes.filter((note) => matchesQuery(`${getNoteSearchText(note)} ${getTitleText(note)}`));
};

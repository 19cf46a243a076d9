import { createSearchMatcher, normalizeSearchText } from "./text";

const searchTextCache = new WeakMap();

const getSearchText = (note) => {
  if (!searchTextCache.has(note)) searchTextCache.set(note, normalizeSearchText(note.text));
  return searchTextCache.get(note);
};

/** Keeps the notes that have each word of `query` in their text or their document's title. */
export const filterNotes = (notes, query, documents) => {
  if (query.trim() === "") return notes;
  const isMatch = createSearchMatcher(query);
  const titlesById = new Map(documents.map(({ id, title }) => [id, title]));
  return notes.filter((note) =>
    isMatch(`${getSearchText(note)} ${normalizeSearchText(titlesById.get(note.documentId) ?? "")}`),
  );
};

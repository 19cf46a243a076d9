import { splitWords } from "./text";

/** Lowercases `text` and removes its accents. */
export const normalizeSearchText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Returns a predicate: does a normalized text contain every word of `query`? */
export const createSearchMatcher = (query) => {
  const words = splitWords(normalizeSearchText(query));
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
};

/** Counts Unicode code points, as the gateway does. */
export const countCharacters = (text) => [...text].length;

/** Joins the non-empty `parts` with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(" · ");

/** Joins the non-empty `parts` into one label for a screen reader. */
export const joinSpokenParts = (...parts) => parts.filter(Boolean).join(", ");

const splitWords = (text) => text.split(/\s+/).filter(Boolean);

export const getFirstName = (displayName) => splitWords(displayName)[0];

export const getInitials = (displayName) => {
  const words = splitWords(displayName);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => [...word][0].toUpperCase()).join("");
};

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

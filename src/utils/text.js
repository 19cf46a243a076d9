/** Counts Unicode code points, as the gateway does. */
export const countCharacters = (text) => [...text].length;

/** Joins the non-empty `parts` with a middle dot, which never starts a line. */
export const joinParts = (...parts) => parts.filter(Boolean).join("\u00a0· ");

/** Joins the non-empty `parts` into one label for a screen reader. */
export const joinSpokenParts = (...parts) => parts.filter(Boolean).join(", ");

export const splitWords = (text) => text.split(/\s+/).filter(Boolean);

export const getFirstName = (displayName) => splitWords(displayName)[0];

export const getInitials = (displayName) => {
  const words = splitWords(displayName);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => [...word][0].toUpperCase()).join("");
};

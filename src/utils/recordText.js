import { countCharacters } from "./text";

export const MAX_NOTE_LENGTH = 5000;

// The gateway cannot store NUL or a lone surrogate. With the u flag, a valid pair does not match.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

/** Returns typed `text` as a note, an entry or a report stores it. */
export const cleanRecordText = (text) => text.replace(UNSTORABLE_PATTERN, "").trim();

/** Returns the message for `text` if it is over `maxLength`, or empty with a `requiredKey`. */
export const findTextError = (text, { maxLength, requiredKey, t }) => {
  const length = countCharacters(cleanRecordText(text));
  if (length === 0 && requiredKey) return t(requiredKey);
  if (length > maxLength) return t("notes.tooLong", { count: length - maxLength, maxLength });
  return undefined;
};

import { getLocale } from "../i18n/locale";
import { formatByteCount } from "./attachmentText";

it.each([
  [1, "en", "1 KB"],
  [1_048_000, "en", "1 MB"],
  [2_500_000, "en", "2.4 MB"],
  [2_500_000, "bg", "2,4 МБ"],
])("formats %i bytes in %s as %s", (byteCount, language, expected) => {
  expect(formatByteCount(byteCount, getLocale(language))).toBe(expected);
});

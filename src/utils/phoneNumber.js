import { parsePhoneNumberFromString } from "libphonenumber-js";

import { cleanTypedValue } from "./typedValue";

// "(0)" is the national prefix, which is not dialed after a country code.
const SEPARATORS = /\(0\)|[ \t\r\n()./\u2010-\u2015\u2212-]/g;

/** Removes separators and turns a leading 00 into +. The result may still be invalid. */
export const normalizePhoneNumber = (text) =>
  cleanTypedValue(text).replace(SEPARATORS, "").replace(/^00/, "+");

/** Returns "empty", "noCountryCode" or "invalid"; null if `text` normalizes to E.164. */
export const findPhoneNumberProblem = (text) => {
  const number = normalizePhoneNumber(text);
  if (number === "") return "empty";
  if (/^\d+$/.test(number)) return "noCountryCode";
  return /^\+[1-9]\d{7,14}$/.test(number) ? null : "invalid";
};

/** Groups the digits of an E.164 `number` as its country does. Any other text is unchanged. */
export const formatPhoneNumber = (number) => {
  const parsed = parsePhoneNumberFromString(number);
  // The library drops digits that it takes for a national prefix.
  return parsed?.number === number ? parsed.formatInternational() : number;
};

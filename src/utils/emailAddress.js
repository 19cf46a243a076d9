import { cleanTypedValue } from "./typedValue";

const MAX_LENGTH = 254;
const EMAIL_PATTERN =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;

export const normalizeEmailAddress = (text) => cleanTypedValue(text).toLowerCase();

/** Returns "empty", "notLatin" or "invalid"; null if the gateway accepts `text`. */
export const findEmailAddressProblem = (text) => {
  const address = normalizeEmailAddress(text);
  if (address === "") return "empty";
  if (/[\u0080-\uffff]/.test(address)) return "notLatin";
  return address.length <= MAX_LENGTH && EMAIL_PATTERN.test(address) ? null : "invalid";
};

// The gateway's tests read the same cases, so both accept the same values.
import cases from "../../server/tests/contacts/contact_cases.json";
import { findEmailAddressProblem, normalizeEmailAddress } from "./emailAddress";
import { findPhoneNumberProblem, formatPhoneNumber, normalizePhoneNumber } from "./phoneNumber";

describe("phone number", () => {
  it.each(cases.acceptedPhones)("accepts %j as %s", (text, expected) => {
    expect(findPhoneNumberProblem(text)).toBeNull();
    expect(normalizePhoneNumber(text)).toBe(expected);
  });

  it.each(cases.phonesWithoutCountryCode)("asks for the country code of %j", (text) => {
    expect(findPhoneNumberProblem(text)).toBe("noCountryCode");
  });

  it.each(cases.rejectedPhones)("rejects %j", (text) => {
    expect(findPhoneNumberProblem(text)).not.toBeNull();
  });

  it.each([
    ["+359881234567", "+359 88 123 4567"],
    ["+3590881234567", "+3590881234567"],
    ["112", "112"],
  ])("shows %s as %s", (number, expected) => {
    expect(formatPhoneNumber(number)).toBe(expected);
  });
});

describe("e-mail address", () => {
  it.each(cases.acceptedEmails)("accepts %j as %s", (text, expected) => {
    expect(findEmailAddressProblem(text)).toBeNull();
    expect(normalizeEmailAddress(text)).toBe(expected);
  });

  it.each(cases.rejectedEmails)("rejects %j", (text) => {
    expect(findEmailAddressProblem(text)).not.toBeNull();
  });

  it("names a Cyrillic look-alike letter as the cause", () => {
    expect(findEmailAddressProblem("m\u0430ria@example.org")).toBe("notLatin");
  });
});

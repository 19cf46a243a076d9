import { BLOOD_GROUPS, ENTRY_LIMITS } from "../constant/personalEntries";
import { getToday } from "./dates";
import { findMeasurementErrors, toMeasurementFields, toMeasurementValues } from "./measurementForm";
import { findPhoneNumberProblem, formatPhoneNumber, normalizePhoneNumber } from "./phoneNumber";
import { cleanRecordText, findTextError } from "./recordText";

// The phone itself dials an emergency contact, so a national or short number works too.
const NATIONAL_NUMBER_PATTERN = /^\d{3,15}$/;

const findLabelError = ({ kind, label }, t) =>
  findTextError(label, {
    maxLength: ENTRY_LIMITS.label,
    requiredKey: `personalRecord.fields.${kind}.labelRequired`,
    t,
  });

const findPhoneError = (text, t) => {
  const problem = findPhoneNumberProblem(text);
  if (!problem || NATIONAL_NUMBER_PATTERN.test(normalizePhoneNumber(text))) return undefined;
  return t(`personalRecord.errors.${problem === "empty" ? "phoneRequired" : "phoneInvalid"}`);
};

const TEXT_FORM = {
  toValues: (entry) => ({ label: entry?.label ?? "", value: entry?.value ?? "" }),
  findErrors: (values, t) => ({
    label: findLabelError(values, t),
    value: findTextError(values.value, { maxLength: ENTRY_LIMITS.value, t }),
  }),
  toFields: ({ label, value }) => ({
    label: cleanRecordText(label),
    value: cleanRecordText(value),
  }),
};

const FORMS = {
  allergy: TEXT_FORM,
  condition: TEXT_FORM,
  bloodGroup: {
    toValues: (entry) => ({ value: entry?.value ?? "" }),
    findErrors: ({ value }, t) =>
      BLOOD_GROUPS.includes(value) ? {} : { value: t("personalRecord.errors.bloodGroupRequired") },
    toFields: ({ value }) => ({ label: "", value }),
  },
  emergencyContact: {
    toValues: (entry) => ({
      label: entry?.label ?? "",
      value: formatPhoneNumber(entry?.value ?? ""),
    }),
    findErrors: (values, t) => ({
      label: findLabelError(values, t),
      value: findPhoneError(values.value, t),
    }),
    toFields: ({ label, value }) => ({
      label: cleanRecordText(label),
      value: normalizePhoneNumber(value),
    }),
  },
  measurement: {
    toValues: toMeasurementValues,
    findErrors: findMeasurementErrors,
    toFields: toMeasurementFields,
  },
};

/** Returns the form's initial values. `entry` is undefined for a new entry. */
export const toEntryValues = (kind, entry, locale) => ({
  kind,
  recordedAt: entry?.recordedAt ?? getToday(),
  recordedTime: entry?.recordedTime?.slice(0, 5) ?? null,
  ...FORMS[kind].toValues(entry, locale),
});

/** Returns the errors of `values` by field name, in react-hook-form's format. */
export const findEntryErrors = (values, t) =>
  Object.fromEntries(
    Object.entries(FORMS[values.kind].findErrors(values, t))
      .filter(([, message]) => message)
      .map(([name, message]) => [name, { type: "validate", message }]),
  );

export const toEntryFields = (values) => ({
  kind: values.kind,
  recordedAt: values.recordedAt,
  recordedTime: values.recordedTime,
  ...FORMS[values.kind].toFields(values),
});

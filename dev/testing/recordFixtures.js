import { addToCalendarDate, getToday } from "../../src/utils/dates";
import { HEMOGLOBIN, PARENT, buildLabResult, buildPrescription } from "./fixtures";

/** Returns the calendar date `dayCount` days from today. */
export const getRelativeDate = (dayCount) => addToCalendarDate(getToday(), dayCount, "days");

/** Returns local noon of that date, in UTC. */
const getRelativeTime = (dayCount) => new Date(`${getRelativeDate(dayCount)}T12:00`).toISOString();

export const buildProfile = (facts) => ({
  ...PARENT,
  clinicalSummary: { ...PARENT.clinicalSummary, ...facts },
});

/** A lab result of one hemoglobin value, issued at noon on the calendar date `date`. */
export const buildHemoglobinResult = (date, analyte, overrides) =>
  buildLabResult({
    id: `doc-${date}`,
    issuedAt: `${date}T12:00:00Z`,
    diagnosisCodes: [],
    payload: { analytes: [{ ...HEMOGLOBIN, ...analyte }] },
    ...overrides,
  });

/** A prescription or protocol of warfarin, issued `ageInDays` ago. */
export const buildWarfarinOrder = ({ ageInDays = 10, item, payload, ...overrides } = {}) =>
  buildPrescription({
    id: `doc-${overrides.type ?? "prescription"}-${ageInDays}`,
    issuedAt: getRelativeTime(-ageInDays),
    diagnosisCodes: [],
    payload: { items: [{ medicineName: "Warfarin 5 mg", dose: "1 a day", ...item }], ...payload },
    ...overrides,
  });

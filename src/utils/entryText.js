import { formatMeasurementValue, getMeasurementName, getMeasurementUnit } from "./measurements";
import { formatPhoneNumber } from "./phoneNumber";

export const formatBloodGroup = (value, { t }) =>
  value.replace(/^O(?=[+-]$)/, t("personalRecord.bloodGroupZero")).replace(/-$/, "−");

export const formatRecordedAt = ({ recordedAt, recordedTime }, { formatDate }) =>
  recordedTime ? `${formatDate(recordedAt)}, ${recordedTime.slice(0, 5)}` : formatDate(recordedAt);

/** Returns the entry's `title`, and a `detail` that may be empty. */
export const describeEntry = (entry, locale) => {
  switch (entry.kind) {
    case "bloodGroup":
      return { title: formatBloodGroup(entry.value, locale), detail: "" };
    case "emergencyContact":
      return { title: entry.label, detail: formatPhoneNumber(entry.value) };
    case "measurement": {
      const parts = [formatMeasurementValue(entry, locale), getMeasurementUnit(entry, locale)];
      return { title: getMeasurementName(entry, locale), detail: parts.join(" ").trim() };
    }
    default:
      return { title: entry.label, detail: entry.value };
  }
};

import { MARKER_STYLES, getMarker, isNumber } from "./analytes";
import { formatSampleDate } from "./analyteSeries";
import { describeAnalyte } from "./analyteText";
import { describeStatus } from "./documentText";
import { formatMeasurementValue, getMeasurementNumbers, getMeasurementUnit } from "./measurements";
import { joinSpokenParts } from "./text";

const MIDDAY = "12:00";

/** Returns a point for `getChartLayout`. A text value gives a point with no `values`. */
export const createResultPoint = (result) => {
  const marker = getMarker(result.analyte);
  return {
    time: result.time,
    values: isNumber(result.analyte.value) ? [result.analyte.value] : [],
    range: result.analyte,
    tone: marker && marker !== "inRange" ? MARKER_STYLES[marker].tone : "primary",
    source: result,
  };
};

export const createMeasurementPoint = (entry) => ({
  // A datetime with no offset is parsed as local time.
  time: Date.parse(`${entry.recordedAt}T${entry.recordedTime ?? MIDDAY}`),
  values: getMeasurementNumbers(entry),
  tone: "primary",
  source: entry,
});

/** Returns StatusBadge props for the result's marker, and for a status other than final. */
export const getResultBadges = ({ document, analyte }, t) => {
  const marker = getMarker(analyte);
  return [
    marker && { label: t(`analytes.markers.${marker}`), ...MARKER_STYLES[marker] },
    !["final", ""].includes(document.status) && describeStatus(document.status, t),
  ].filter(Boolean);
};

/** Returns the texts of a row of a trend. `locale` is the result of `useLocale`. */
export const describeResult = (result, locale) => {
  const { document, analyte } = result;
  const { valueText, rangeText, spokenText } = describeAnalyte(analyte, locale);
  const dateText = formatSampleDate(document, locale);
  const statusText = document.status !== "final" && describeStatus(document.status, locale.t).label;
  return {
    dateText,
    caption: document.facilityName,
    valueText,
    unit: analyte.unit,
    rangeText,
    badges: getResultBadges(result, locale.t),
    spokenText: joinSpokenParts(dateText, spokenText, statusText, document.facilityName),
  };
};

export const describeMeasurement = (entry, locale) => {
  const dateText = locale.formatDate(entry.recordedAt);
  const caption = entry.recordedTime?.slice(0, MIDDAY.length);
  const valueText = formatMeasurementValue(entry, locale);
  const unit = getMeasurementUnit(entry, locale);
  const spokenText = joinSpokenParts(dateText, caption, `${valueText} ${unit}`.trim());
  return { dateText, caption, valueText, unit, badges: [], spokenText };
};

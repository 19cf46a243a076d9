import { getMarker, isNumber, roundAnalyte } from "./analytes";
import { joinSpokenParts } from "./text";

const COMPARATOR_PATTERN = /^\s*(<=|>=|≤|≥|<|>)\s*(.+)$/;
const COMPARATOR_KEYS = {
  "<": "lessThan",
  ">": "greaterThan",
  "<=": "atMost",
  "≤": "atMost",
  ">=": "atLeast",
  "≥": "atLeast",
};

const formatRange = ({ refLow, refHigh, refText }, { t, formatNumber }) => {
  if (isNumber(refLow) && isNumber(refHigh)) {
    return t("analytes.range.between", { low: formatNumber(refLow), high: formatNumber(refHigh) });
  }
  if (isNumber(refHigh)) return t("analytes.range.upTo", { high: formatNumber(refHigh) });
  if (isNumber(refLow)) return t("analytes.range.from", { low: formatNumber(refLow) });
  return refText ?? "";
};

const formatSpokenComparator = (valueText, t) => {
  const [, comparator, value] = COMPARATOR_PATTERN.exec(valueText) ?? [];
  return comparator ? t(`analytes.spoken.${COMPARATOR_KEYS[comparator]}`, { value }) : valueText;
};

/** Returns the texts of `analyte`. `locale` is the result of `useLocale`. */
export const describeAnalyte = (analyte, locale) => {
  const { t, formatNumber } = locale;
  const rounded = roundAnalyte(analyte);
  const marker = getMarker(analyte);
  const valueText = isNumber(rounded.value) ? formatNumber(rounded.value) : rounded.value;
  const rangeText = formatRange(rounded, locale);
  const markerText = marker ? t(`analytes.markers.${marker}`) : "";
  const spokenText = joinSpokenParts(
    analyte.name,
    `${formatSpokenComparator(valueText, t)} ${analyte.unit ?? ""}`.trim(),
    markerText,
    rangeText && t("analytes.range.label", { range: rangeText }),
  );
  return { marker, valueText, rangeText, markerText, spokenText };
};

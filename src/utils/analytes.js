const MIN_DECIMAL_COUNT = 2;
const MIN_SIGNIFICANT_DIGITS = 4;
const MAX_EXTRA_DECIMAL_COUNT = 12;

export const MARKER_STYLES = {
  below: { tone: "danger", icon: "arrow-down" },
  above: { tone: "danger", icon: "arrow-up" },
  inRange: { tone: "success", icon: "check" },
  flagged: { tone: "warning", icon: "alert-outline" },
  flaggedLow: { tone: "warning", icon: "arrow-down" },
  flaggedHigh: { tone: "warning", icon: "arrow-up" },
};
const LAB_FLAG_MARKERS = { low: "flaggedLow", high: "flaggedHigh", abnormal: "flagged" };

export const isNumber = (value) => typeof value === "number";

/** A range needs at least one limit, and its limits must not be reversed. */
export const hasUsableRange = ({ refLow, refHigh }) =>
  isNumber(refLow) && isNumber(refHigh) ? refLow <= refHigh : isNumber(refLow) || isNumber(refHigh);

/** Returns "below", "above" or "inRange", or null if the value cannot be compared. */
export const compareWithRange = (analyte) => {
  const { value, refLow, refHigh } = analyte;
  if (!isNumber(value) || !hasUsableRange(analyte)) return null;
  if (isNumber(refLow) && value < refLow) return "below";
  if (isNumber(refHigh) && value > refHigh) return "above";
  return "inRange";
};

const isOutOfRange = (analyte) => ["below", "above"].includes(compareWithRange(analyte));

/** Returns a key of MARKER_STYLES, or null. A lab's flag is never shown as "in range". */
export const getMarker = (analyte) =>
  isOutOfRange(analyte)
    ? compareWithRange(analyte)
    : (LAB_FLAG_MARKERS[analyte.labFlag] ?? compareWithRange(analyte));

export const countMarkers = (analytes = []) => ({
  outOfRangeCount: analytes.filter(isOutOfRange).length,
  flaggedCount: analytes.filter((analyte) => analyte.labFlag && !isOutOfRange(analyte)).length,
});

const roundNumber = (value, extraDecimalCount) => {
  if (!isNumber(value) || value === 0) return value;
  const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
  const decimalCount = Math.max(MIN_DECIMAL_COUNT, MIN_SIGNIFICANT_DIGITS - integerDigitCount);
  return Number(value.toFixed(Math.min(decimalCount + extraDecimalCount, 100)));
};

/** Shortens long decimals, keeping as many digits as the comparison with the range needs. */
export const roundAnalyte = (analyte) => {
  for (let extraCount = 0; extraCount <= MAX_EXTRA_DECIMAL_COUNT; extraCount += 1) {
    const rounded = {
      ...analyte,
      value: roundNumber(analyte.value, extraCount),
      refLow: roundNumber(analyte.refLow, extraCount),
      refHigh: roundNumber(analyte.refHigh, extraCount),
    };
    if (compareWithRange(rounded) === compareWithRange(analyte)) return rounded;
  }
  return analyte;
};

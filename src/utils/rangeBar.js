import { isNumber } from "./analytes";

const LOW_POSITION = 25;
const HIGH_POSITION = 75;
const EDGE_MARGIN = 3;

/** Returns positions in percent of the bar's width, for a numeric value with a usable range. */
export const getRangeBarLayout = ({ value, refLow, refHigh }) => {
  const hasLow = isNumber(refLow);
  const hasHigh = isNumber(refHigh);
  const anchor = hasLow
    ? { position: LOW_POSITION, value: refLow }
    : { position: HIGH_POSITION, value: refHigh };
  // A one-sided or zero-width range has no span, so its limit sets the scale.
  const span = (hasLow && hasHigh && refHigh - refLow) || Math.abs(anchor.value) || 1;
  const position =
    anchor.position + ((value - anchor.value) / span) * (HIGH_POSITION - LOW_POSITION);
  const highPosition = hasLow && refHigh === refLow ? LOW_POSITION : HIGH_POSITION;
  const hasDistinctHigh = hasLow && hasHigh && refHigh !== refLow;

  return {
    rangeStart: hasLow ? LOW_POSITION : 0,
    rangeEnd: hasHigh ? highPosition : 100,
    valuePosition: Math.min(100 - EDGE_MARGIN, Math.max(EDGE_MARGIN, position)),
    limits: hasDistinctHigh ? [anchor, { position: HIGH_POSITION, value: refHigh }] : [anchor],
  };
};

import { MEASUREMENT_PRESETS } from "../constant/personalEntries";
import { groupBy } from "./groupBy";
import { normalizeSearchText } from "./searchText";

const STORED_NUMBERS_PATTERN = /^-?\d+(\.\d+)?(\/\d+(\.\d+)?)?$/;

/** Returns the preset of a measurement, or undefined for a free-form one. */
export const getMeasurementPreset = ({ label, unit }) => {
  const preset = MEASUREMENT_PRESETS[label];
  return Object.keys(preset?.ranges ?? {}).includes(unit) ? preset : undefined;
};

/** Measurements with the same key form one history. */
export const getSeriesKey = ({ label, unit }) =>
  JSON.stringify([normalizeSearchText(label), unit ?? ""]);

/** Returns one array of measurements for each series, in the order of `measurements`. */
export const groupBySeries = (measurements) => [...groupBy(measurements, getSeriesKey).values()];

/** Returns the numbers of a stored value: one, two for "118/76", or none for text. */
export const getMeasurementNumbers = ({ value }) =>
  STORED_NUMBERS_PATTERN.test(value) ? value.split("/").map(Number) : [];

export const getMeasurementName = (measurement, { t }) =>
  getMeasurementPreset(measurement)
    ? t(`personalRecord.presets.${measurement.label}`)
    : measurement.label;

export const getMeasurementUnit = (measurement, { t }) =>
  getMeasurementPreset(measurement)
    ? t(`personalRecord.units.${measurement.unit}`)
    : (measurement.unit ?? "");

export const formatMeasurementValue = (measurement, { formatNumber }) =>
  getMeasurementNumbers(measurement).map(formatNumber).join("/") || measurement.value;

export const getPresetUnits = (preset) => Object.keys(MEASUREMENT_PRESETS[preset].ranges);

/** Returns the unit of the first `preset` measurement in `entries`, or the preset's default. */
export const findLastUnit = (entries, preset) =>
  entries.find((entry) => entry.label === preset && getMeasurementPreset(entry))?.unit ??
  getPresetUnits(preset)[0];

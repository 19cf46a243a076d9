import { ENTRY_LIMITS, MEASUREMENT_PRESETS } from "../constant/personalEntries";
import { getMeasurementNumbers, getMeasurementPreset } from "./measurements";
import { cleanRecordText, findTextError } from "./recordText";
import { cleanTypedValue } from "./typedValue";

export const FREE_FORM = "other";

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "10,000" is ten thousand in English and ten in Bulgarian.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Reads a number with a decimal comma or point, or returns null. */
const parseDecimal = (text) => {
  const digits = cleanTypedValue(text);
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(",", ".")) : null;
};

/** For a new measurement, `entry` holds only the `label` and `unit` to start from. */
export const toMeasurementValues = (entry, { language }) => {
  const values = { preset: "weight", unit: "kg", label: "", freeUnit: "", diastolic: "" };
  const { label, unit, value = "" } = entry;
  const numberFormat = new Intl.NumberFormat(language, {
    useGrouping: false,
    maximumSignificantDigits: 15,
  });
  const [first = value, second = ""] = getMeasurementNumbers({ value }).map((number) =>
    numberFormat.format(number),
  );
  return getMeasurementPreset(entry)
    ? { ...values, preset: label, unit, value: first, diastolic: second }
    : { ...values, preset: FREE_FORM, label, freeUnit: unit ?? "", value };
};

const findPresetValueError = (text, { preset, unit }, t) => {
  if (text.trim() === "") return t("personalRecord.errors.valueRequired");
  const number = parseDecimal(text);
  if (number === null) return t("personalRecord.errors.notANumber");
  const [minimum, maximum] = MEASUREMENT_PRESETS[preset].ranges[unit];
  if (number >= minimum && number <= maximum) return undefined;
  const unitText = t(`personalRecord.units.${unit}`);
  // Not named `unit`: i18next passes every variable to Intl.NumberFormat as an option.
  return t("personalRecord.errors.outOfRange", { minimum, maximum, unitText });
};

const findDiastolicError = (values, t) => {
  const systolic = parseDecimal(values.value) ?? Infinity;
  const isTooHigh = parseDecimal(values.diastolic) >= systolic;
  return (
    findPresetValueError(values.diastolic, values, t) ??
    (isTooHigh ? t("personalRecord.errors.diastolicTooHigh") : undefined)
  );
};

const findFreeValueError = (value, t) => {
  const text = value.trim();
  if (AMBIGUOUS_PATTERN.test(text)) {
    const [whole, decimal] = [text.replace(",", ""), text.replace(",", ".")];
    return t("personalRecord.errors.ambiguousNumber", { text, whole, decimal });
  }
  const requiredKey = "personalRecord.errors.valueRequired";
  return findTextError(text, { maxLength: ENTRY_LIMITS.value, requiredKey, t });
};

/** Returns a message, or undefined, for each field of the chosen preset. */
export const findMeasurementErrors = (values, t) => {
  if (values.preset !== FREE_FORM) {
    return {
      value: findPresetValueError(values.value, values, t),
      diastolic: values.preset === "bloodPressure" ? findDiastolicError(values, t) : undefined,
    };
  }
  const requiredKey = "personalRecord.fields.measurement.labelRequired";
  return {
    label: findTextError(values.label, { maxLength: ENTRY_LIMITS.label, requiredKey, t }),
    value: findFreeValueError(values.value, t),
    freeUnit: findTextError(values.freeUnit, { maxLength: ENTRY_LIMITS.unit, t }),
  };
};

/** A number is stored with a decimal point, whatever the language. */
export const toMeasurementFields = ({ preset, unit, label, freeUnit, value, diastolic }) => {
  if (preset === FREE_FORM) {
    const text = cleanRecordText(value);
    return {
      label: cleanRecordText(label),
      value: DECIMAL_PATTERN.test(text) ? String(parseDecimal(text)) : text,
      unit: cleanRecordText(freeUnit) || null,
    };
  }
  const texts = preset === "bloodPressure" ? [value, diastolic] : [value];
  return { label: preset, value: texts.map(parseDecimal).join("/"), unit };
};

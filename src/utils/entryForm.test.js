import { getLocale } from "../i18n/locale";
import { findEntryErrors, toEntryFields, toEntryValues } from "./entryForm";

const locale = getLocale("en");
const WEIGHT = { label: "weight", unit: "kg" };
const PRESSURE = { preset: "bloodPressure", unit: "mmHg" };
const FREE_FORM = { preset: "other", label: "Steps" };

const buildValues = (kind, typedValues) => ({
  ...toEntryValues(kind, kind === "measurement" ? WEIGHT : undefined, locale),
  ...typedValues,
});

it.each([
  ["measurement", { value: "93,5" }, "93.5"],
  ["measurement", { value: " 93.50 " }, "93.5"],
  ["measurement", { value: "3,250" }, "3.25"],
  ["measurement", { ...PRESSURE, value: "118", diastolic: "76" }, "118/76"],
  ["measurement", { ...FREE_FORM, value: "0,125" }, "0.125"],
  ["measurement", { ...FREE_FORM, value: "trace, cloudy" }, "trace, cloudy"],
  ["emergencyContact", { label: "Ivan", value: " 00359 (88) 123-4567" }, "+359881234567"],
  ["emergencyContact", { label: "Ivan", value: "088 123 4567" }, "0881234567"],
  ["allergy", { label: "Nuts", value: "Обрив 🥜\0\ud83d" }, "Обрив 🥜"],
])("accepts %s %j as %j", (kind, typedValues, expectedValue) => {
  const values = buildValues(kind, typedValues);

  expect(findEntryErrors(values, locale.t)).toEqual({});
  expect(toEntryFields(values).value).toBe(expectedValue);
});

it.each([
  ["allergy", { label: " " }, "label", "Enter what causes the allergy."],
  ["condition", { label: "x".repeat(201) }, "label", "1 character too long"],
  ["bloodGroup", {}, "value", "Choose a blood group."],
  ["emergencyContact", { label: "Ivan", value: "call me" }, "value", "in digits"],
  ["measurement", { value: "" }, "value", "Enter the value."],
  ["measurement", { value: "9,3,5" }, "value", "Enter a number"],
  ["measurement", { preset: "temperature", unit: "°C", value: "98.6" }, "value", "25 to 46 °C"],
  ["measurement", { ...PRESSURE, value: "76", diastolic: "118" }, "diastolic", "must be less"],
  ["measurement", { ...FREE_FORM, value: "10,000" }, "value", "can be read two ways"],
])("rejects %s %j at %s", (kind, typedValues, fieldName, message) => {
  expect(findEntryErrors(buildValues(kind, typedValues), locale.t)).toEqual({
    [fieldName]: { type: "validate", message: expect.stringContaining(message) },
  });
});

it("gives a range's limits with the language's separator", () => {
  const errors = findEntryErrors(buildValues("measurement", { value: "935" }), getLocale("bg").t);

  expect(errors.value.message).toContain("от 0,2 до 650");
});

it("opens a stored decimal with the language's separator", () => {
  const values = toEntryValues("measurement", { ...WEIGHT, value: "93.5" }, getLocale("bg"));

  expect(values.value).toBe("93,5");
});

it("opens a preset's label with another unit as a free-form measurement", () => {
  const values = toEntryValues("measurement", { ...WEIGHT, unit: "st", value: "11" }, locale);

  expect(values).toMatchObject({ preset: "other", label: "weight", freeUnit: "st" });
});

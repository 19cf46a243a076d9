import bg from "./bg";
import en from "./en";

const flattenTexts = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );

const getKeys = (texts) =>
  flattenTexts(texts)
    .map(([key]) => key)
    .sort();

// A singular form may spell out its count.
const getVariables = (text) => [...new Set(text.match(/(?<=\{\{)(?!count)\w+/g))].sort();

const getVariablesByKey = (texts) =>
  Object.fromEntries(flattenTexts(texts).map(([key, text]) => [key, getVariables(text)]));

it("has the same keys in both languages", () => {
  expect(getKeys(bg)).toEqual(getKeys(en));
});

it("uses the same variables in both languages", () => {
  expect(getVariablesByKey(bg)).toEqual(getVariablesByKey(en));
});

it.each([
  ["en", en],
  ["bg", bg],
])("has every plural form of %s", (language, texts) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const pluralKeys = getKeys(texts).filter(
    (key) => key.includes("_") && pluralCategories.includes(key.split("_").at(-1)),
  );
  const expectedKeys = pluralKeys.flatMap((key) =>
    pluralCategories.map((category) => key.replace(/[^_]+$/, category)),
  );

  expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
});

import "intl-pluralrules";

import { createInstance } from "i18next";

import { createFormatter } from "../utils/formatter";
import bg from "./bg";
import en from "./en";

export const LANGUAGE_NAMES = { en: "English", bg: "Български" };
const DEFAULT_LANGUAGE = "en";

export const i18n = createInstance();
i18n.init({
  lng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en }, bg: { translation: bg } },
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

const FORMATTERS = { en: createFormatter("en"), bg: createFormatter("bg") };

export const getFormatter = (language) => FORMATTERS[language];

/** Returns what `useLocale` does, for code outside components. */
export const getLocale = (language) => ({
  t: i18n.getFixedT(language),
  language,
  ...getFormatter(language),
});

export const resolveLanguage = (chosenLanguage, phoneLanguages) =>
  chosenLanguage ?? phoneLanguages.find((code) => code in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;

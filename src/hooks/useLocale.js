import { useTranslation } from "react-i18next";

import { getFormatter } from "../i18n/locale";

/** Returns `t`, `language` and the functions of `createFormatter`. */
export const useLocale = () => {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language, ...getFormatter(i18n.language) };
};

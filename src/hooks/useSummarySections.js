import { useMemo } from "react";
import { useSelector } from "react-redux";

import { getLocale } from "../i18n/locale";
import { selectHealthSummary } from "../store/insights/summarySelectors";
import { describeSummary } from "../utils/summary/summarySections";
import { useLocale } from "./useLocale";
import { useToday } from "./useToday";

/** Returns the profile's health summary as text, for the screen and the PDF. */
export const useSummarySections = (profileId) => {
  const { language } = useLocale();
  const today = useToday();
  const summary = useSelector((state) => selectHealthSummary(state, profileId, today));
  const sections = useMemo(
    () => describeSummary(summary, getLocale(language)),
    [summary, language],
  );
  return { sections, isDownloaded: summary.isDownloaded };
};

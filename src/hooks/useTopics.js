import { useEffect, useState } from "react";

import { fetchTopics } from "../services/libraryService";
import { useLocale } from "./useLocale";
import { useServices } from "./useServices";

const SEARCH_DEBOUNCE_MS = 200;

/**
 * Fetches the topics that match `query`, or every topic if it is empty. While `isLoading`,
 * `topics` are those of the previous query, or null.
 */
export const useTopics = (query, { isEnabled = true } = {}) => {
  const { gateway, network } = useServices();
  const { language } = useLocale();
  const [result, setResult] = useState(null);
  const isLoading = result?.query !== query || result.language !== language;
  const hasFailed = !isLoading && result.topics === null;

  useEffect(() => {
    if (!isEnabled || !isLoading) return undefined;
    let isCurrent = true;
    const loadTopics = async () => {
      const response = await fetchTopics(gateway, { query, language }).catch(() => null);
      if (isCurrent) setResult({ query, language, topics: response?.items ?? null });
    };
    const timer = setTimeout(loadTopics, query === "" ? 0 : SEARCH_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [gateway, query, language, isEnabled, isLoading]);

  useEffect(
    () => (hasFailed ? network.onChange(() => setResult(null)) : undefined),
    [network, hasFailed],
  );

  return { topics: result?.topics ?? null, isLoading, hasFailed, retry: () => setResult(null) };
};

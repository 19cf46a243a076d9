import { useEffect } from "react";

const BATCH_SIZE = 200;

/**
 * Calls the caching `getSearchText` on all `items`, a batch per task, so that neither the first
 * render nor the first keystroke has to normalize the whole record.
 */
export const useSearchIndexing = (items, getSearchText) => {
  useEffect(() => {
    let timer;
    const scheduleBatch = (startIndex) => {
      if (startIndex >= items.length) return;
      timer = setTimeout(() => {
        items.slice(startIndex, startIndex + BATCH_SIZE).forEach(getSearchText);
        scheduleBatch(startIndex + BATCH_SIZE);
      });
    };
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [items, getSearchText]);
};

import { useState } from "react";

const PAGE_SIZE = 50;

/** Returns the first `initialCount` of `items`; `showMore` adds a page of the rest. */
export const usePagedItems = (items, initialCount) => {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  // A button is as tall as a row, so it never replaces a single one.
  const hiddenCount = items.length > visibleCount + 1 ? items.length - visibleCount : 0;
  return {
    visibleItems: items.slice(0, items.length - hiddenCount),
    hiddenCount,
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
};

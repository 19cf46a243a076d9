import { createSelector } from "@reduxjs/toolkit";

/** Returns the Set of documents whose care, by a confirmed report, did not take place. */
export const selectConfirmedDocumentIds = createSelector(
  (state) => state.reports.confirmedDocumentIds,
  (ids) => new Set(ids),
);

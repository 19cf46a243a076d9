import { createSelector } from "@reduxjs/toolkit";

import { selectDocuments, selectDocumentsOfType } from "../documents/documentSelectors";
import { selectConfirmedDocumentIds } from "../reports/confirmedReports";

const VOID_STATUSES = new Set(["cancelled", "notDone", "rejected"]);

const filterValid = (documents, confirmedIds) =>
  documents.filter(({ id, status }) => !VOID_STATUSES.has(status) && !confirmedIds.has(id));

/** Returns the documents, newest first, without those of a void status or a confirmed report. */
export const selectValidDocuments = createSelector(
  selectDocuments,
  selectConfirmedDocumentIds,
  filterValid,
);

export const selectValidDocumentsOfType = createSelector(
  selectDocumentsOfType,
  selectConfirmedDocumentIds,
  filterValid,
);

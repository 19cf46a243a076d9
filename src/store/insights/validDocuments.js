import { createSelector } from "@reduxjs/toolkit";

import { hasVoidStatus } from "../../utils/documentStatus";
import { selectDocuments, selectDocumentsOfType } from "../documents/documentSelectors";
import { selectConfirmedDocumentIds } from "../reports/reportSelectors";

const filterValidDocuments = (documents, confirmedIds) =>
  documents.filter((document) => !hasVoidStatus(document) && !confirmedIds.has(document.id));

/** Returns the documents, newest first, without those of a void status or a confirmed report. */
export const selectValidDocuments = createSelector(
  selectDocuments,
  selectConfirmedDocumentIds,
  filterValidDocuments,
);

export const selectValidDocumentsOfType = createSelector(
  selectDocumentsOfType,
  selectConfirmedDocumentIds,
  filterValidDocuments,
);

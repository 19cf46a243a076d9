import { createSelector } from "@reduxjs/toolkit";

import { isOpenReport } from "../../utils/reports";
import { selectHasUsableContacts } from "../contacts/contactsSlice";
import { selectDocument, selectIsRecordDownloaded } from "../documents/documentSelectors";
import { selectProfile } from "../profiles/profilesSlice";
import { selectReport, selectReportsById } from "./reportsSlice";

/** Returns the citizen's reports, drafts included, newest first. */
export const selectReports = createSelector(selectReportsById, (reportsById) =>
  Object.values(reportsById).sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  ),
);

const selectReportsOnDocument = (state, profileId, documentId) =>
  selectReports(state).filter(
    (report) => report.documentId === documentId && report.profileId === profileId,
  );

export const selectDraft = (state, profileId, documentId) =>
  selectReportsOnDocument(state, profileId, documentId).find(({ status }) => status === "draft");

/** Returns the citizen's open report on the document, or else their latest decided one. */
export const selectSentReport = (state, profileId, documentId) => {
  const reports = selectReportsOnDocument(state, profileId, documentId);
  return reports.find(isOpenReport) ?? reports.find(({ status }) => status !== "draft");
};

/** True if this citizen or anyone else has an open report on the document. */
export const selectHasOpenReport = (state, profileId, documentId) =>
  state.reports.openDocumentIds.includes(documentId) ||
  selectReportsOnDocument(state, profileId, documentId).some(isOpenReport);

/** Returns the Set of documents whose care, by a confirmed report, did not take place. */
export const selectConfirmedDocumentIds = createSelector(
  (state) => state.reports.confirmedDocumentIds,
  (ids) => new Set(ids),
);

/** True if the document was deleted or its profile is no longer listed, not merely undownloaded. */
export const selectIsDocumentRemoved = (state, profileId, documentId) =>
  !selectProfile(state, profileId) ||
  (selectIsRecordDownloaded(state, profileId) && !selectDocument(state, profileId, documentId));

/** Returns the error code with which the gateway would reject the report, or null. */
export const selectSubmissionBlocker = (state, { reportId, profileId, documentId }) => {
  // The form is still on screen for a moment after it has queued its own report.
  const report = selectReport(state, reportId);
  if (report && isOpenReport(report)) return null;
  if (selectIsDocumentRemoved(state, profileId, documentId)) return "not_found";
  if (selectHasOpenReport(state, profileId, documentId)) return "report_already_open";
  return selectHasUsableContacts(state) ? null : "contacts_required";
};

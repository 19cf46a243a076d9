import { createSlice } from "@reduxjs/toolkit";

import { isOpenReport } from "../../utils/reports";
import { syncEpochChanged } from "../actions";

/** Stores the form's `fields`, unless their report has already left the draft status. */
const writeDraft = (state, { savedAt, ...fields }, overrides) => {
  const stored = state.byId[fields.id] ?? { status: "draft", statusHistory: [] };
  if (stored.status !== "draft") return;
  state.byId[fields.id] = { ...stored, ...fields, createdAt: savedAt, ...overrides };
};

/** The gateway's version replaces the phone's, and keeps the time at which it was queued here. */
const writeSentReport = (state, report) => {
  state.byId[report.id] = { ...report, queuedAt: state.byId[report.id]?.queuedAt };
};

const countWithStatus = (state, statuses) =>
  Object.values(state.byId).filter(({ status }) => statuses.includes(status)).length;

const reportsSlice = createSlice({
  name: "reports",
  // The two lists of ids also cover the reports of others, such as a child's other parent.
  initialState: { byId: {}, openDocumentIds: [], confirmedDocumentIds: [], isDownloaded: false },
  reducers: {
    draftSaved: (state, { payload }) => writeDraft(state, payload),
    draftDeleted: (state, { payload }) => {
      if (state.byId[payload]?.status === "draft") delete state.byId[payload];
    },
    reportQueued: (state, { payload }) =>
      writeDraft(state, payload, { status: "queued", queuedAt: payload.savedAt, errorCode: null }),
    reportAccepted: (state, { payload }) => writeSentReport(state, payload),
    reportRejected: (state, { payload: { id, errorCode } }) => {
      Object.assign(state.byId[id], { status: "draft", errorCode });
    },
    reportsReceived: (state, { payload }) => {
      payload.items.forEach((report) => writeSentReport(state, report));
      state.openDocumentIds = payload.documentIdsWithOpenReport;
      state.confirmedDocumentIds = payload.documentIdsWithConfirmedReport;
      state.isDownloaded = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(syncEpochChanged, (state) => {
      for (const report of Object.values(state.byId).filter(isOpenReport)) {
        Object.assign(report, { status: "queued", statusHistory: [] });
      }
    }),
  selectors: {
    selectReportsById: (state) => state.byId,
    selectReport: (state, reportId) => state.byId[reportId],
    selectAreReportsDownloaded: (state) => state.isDownloaded,
    selectQueuedReportCount: (state) => countWithStatus(state, ["queued"]),
    selectUnsentReportCount: (state) => countWithStatus(state, ["queued", "draft"]),
  },
});

export const {
  draftSaved,
  draftDeleted,
  reportQueued,
  reportAccepted,
  reportRejected,
  reportsReceived,
} = reportsSlice.actions;
export const {
  selectReportsById,
  selectReport,
  selectAreReportsDownloaded,
  selectQueuedReportCount,
  selectUnsentReportCount,
} = reportsSlice.selectors;
export default reportsSlice.reducer;

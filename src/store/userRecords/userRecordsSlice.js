import { createSelector, createSlice } from "@reduxjs/toolkit";

const initialState = {
  // By id, the gateway's `{ kind, revision, versionVector, attributes }` as of `cursor`.
  // `attributes` is null for a deleted record.
  versions: {},
  // By id, this phone's latest change that the gateway has not accepted. It hides `versions[id]`.
  changes: {},
  // The ids of records that one phone deleted and another edited, until the user has seen that.
  keptIds: {},
  sequenceNumber: 0,
  cursor: 0,
  syncEpoch: null,
};

const storePage = (state, { notes, entries, tombstones }) => {
  for (const [kind, records] of Object.entries({ note: notes, entry: entries })) {
    for (const { id, revision, versionVector, ...attributes } of records) {
      state.versions[id] = { kind, revision, versionVector, attributes };
    }
  }
  for (const { id, ...tombstone } of tombstones) {
    state.versions[id] = { ...tombstone, attributes: null };
  }
};

const applyResult = (state, { id, sequenceNumber, status, errorCode, conflictCopyId }) => {
  const change = state.changes[id];
  const isLatestChange = change.sequenceNumber === sequenceNumber;
  if (status === "rejected") {
    if (isLatestChange) change.errorCode = errorCode;
    return;
  }
  if (status === "conflict" && !conflictCopyId) state.keptIds[id] = true;

  if (isLatestChange) {
    delete state.changes[id];
  } else if (conflictCopyId && !state.changes[conflictCopyId]) {
    // The user edited again during the request, so that edit continues the text in the copy.
    if (change.attributes) change.attributes.conflictOfId = id;
    state.changes[conflictCopyId] = change;
    delete state.changes[id];
  }
};

const userRecordsSlice = createSlice({
  name: "userRecords",
  initialState,
  reducers: {
    /** Null `attributes` delete the record. */
    recordChanged: (state, { payload: { id, kind, attributes, installationId } }) => {
      const base = state.changes[id] ?? state.versions[id];
      state.sequenceNumber += 1;
      state.changes[id] = {
        kind,
        attributes,
        revision: base?.revision ?? null,
        sequenceNumber: state.sequenceNumber,
        versionVector: { ...base?.versionVector, [installationId]: state.sequenceNumber },
      };
      delete state.keptIds[id];
    },
    recordKept: (state, { payload: id }) => {
      state.keptIds[id] = true;
    },
    keptRecordAcknowledged: (state, { payload: id }) => {
      delete state.keptIds[id];
    },
    /** Takes every page of one exchange, so that a result never precedes its record. */
    pagesReceived: (state, { payload: pages }) => {
      for (const page of pages) storePage(state, page);
      for (const result of pages[0].results) applyResult(state, result);
      state.cursor = pages.at(-1).nextCursor;
      state.syncEpoch = pages.at(-1).syncEpoch;
    },
    /** The gateway may have lost any version, so each becomes a change with its own vector. */
    restoreDetected: (state, { payload: syncEpoch }) => {
      for (const [id, version] of Object.entries(state.versions)) {
        state.sequenceNumber += 1;
        state.changes[id] ??= { ...version, revision: null, sequenceNumber: state.sequenceNumber };
      }
      state.versions = {};
      state.cursor = 0;
      state.syncEpoch = syncEpoch;
    },
  },
  selectors: {
    selectUserRecordState: (state) => state,
    selectAreUserRecordsDownloaded: (state) => state.syncEpoch !== null,
  },
});

export const { recordChanged, recordKept, keptRecordAcknowledged, pagesReceived, restoreDetected } =
  userRecordsSlice.actions;
export const { selectUserRecordState, selectAreUserRecordsDownloaded } = userRecordsSlice.selectors;

const selectChanges = (state) => selectUserRecordState(state).changes;

/** Returns the changes to push, in the format of POST /sync. */
export const selectPendingChanges = createSelector(selectChanges, (changes) =>
  Object.entries(changes)
    .filter(([, { errorCode }]) => !errorCode)
    .map(([id, { revision, ...change }]) => ({
      ...change,
      id,
      baseRevision: revision,
      isDeleted: change.attributes === null,
    })),
);

export const selectPendingUserRecordCount = (state) => selectPendingChanges(state).length;

export const selectUnsyncedUserRecordCount = createSelector(
  selectChanges,
  (changes) => Object.keys(changes).length,
);

export default userRecordsSlice.reducer;

import { createSlice } from "@reduxjs/toolkit";

import { deviceLinked } from "../link/linkSlice";

const syncStatusSlice = createSlice({
  name: "syncStatus",
  initialState: { isSyncing: false, errorCode: null, download: null },
  reducers: {
    syncStarted: (state) => {
      state.isSyncing = true;
    },
    downloadProgressed: (state, { payload }) => {
      state.download = payload;
    },
    /** Shows the failure at once, because each later step may wait for its own timeout. */
    syncStepFailed: (state, { payload }) => {
      state.errorCode ??= payload;
    },
    syncEnded: (state, { payload }) => ({ isSyncing: false, errorCode: payload, download: null }),
  },
  extraReducers: (builder) =>
    builder.addCase(deviceLinked, (state) => {
      state.errorCode = null;
    }),
  selectors: {
    selectIsSyncing: (state) => state.isSyncing,
    /** Returns the last sync's gateway error code, "unreachable" or "storage"; null on success. */
    selectSyncErrorCode: (state) => state.errorCode,
    selectIsOffline: (state) => state.errorCode === "unreachable",
    selectDownload: (state, profileId) =>
      state.download?.profileId === profileId ? state.download : null,
  },
});

export const { syncStarted, downloadProgressed, syncStepFailed, syncEnded } =
  syncStatusSlice.actions;
export const { selectIsSyncing, selectSyncErrorCode, selectIsOffline, selectDownload } =
  syncStatusSlice.selectors;
export default syncStatusSlice.reducer;

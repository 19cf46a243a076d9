import { createSlice } from "@reduxjs/toolkit";

const lastSyncSlice = createSlice({
  name: "lastSync",
  // `revisionsJson` is the response of GET /revisions up to which every pull has succeeded.
  initialState: { syncedAt: null, syncEpoch: null, revisionsJson: null },
  reducers: {
    syncEpochReceived: (state, { payload }) => {
      state.syncEpoch = payload;
    },
    pullCompleted: (state, { payload }) => {
      state.syncedAt = payload.syncedAt;
      state.revisionsJson = payload.revisionsJson;
    },
  },
  selectors: {
    selectLastSync: (state) => state,
    selectLastSyncedAt: (state) => state.syncedAt,
  },
});

export const { syncEpochReceived, pullCompleted } = lastSyncSlice.actions;
export const { selectLastSync, selectLastSyncedAt } = lastSyncSlice.selectors;
export default lastSyncSlice.reducer;

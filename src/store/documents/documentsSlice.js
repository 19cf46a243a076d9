import { createSlice } from "@reduxjs/toolkit";

import { profilesReceived } from "../profiles/profilesSlice";

/** Maps a profile id to its cache: `{ items, cursor, syncEpoch, isComplete }`, newest item first. */
const documentsSlice = createSlice({
  name: "documents",
  initialState: {},
  reducers: {
    documentCacheReplaced: (state, { payload: { profileId, cache } }) => {
      // Immer skips a frozen object, where it would otherwise walk thousands of documents.
      state[profileId] = Object.freeze(cache);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(profilesReceived, (state, { payload: profiles }) => {
      for (const profileId of Object.keys(state)) {
        if (!profiles.some(({ id }) => id === profileId)) delete state[profileId];
      }
    }),
});

export const { documentCacheReplaced } = documentsSlice.actions;
export default documentsSlice.reducer;

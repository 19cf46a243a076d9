import { createSlice } from "@reduxjs/toolkit";

import { stateErased } from "../actions";

/** State that lasts for one run of the app. */
const sessionSlice = createSlice({
  name: "session",
  initialState: {
    launchStatus: "loading",
    selectedProfileId: null,
    snackbarText: null,
    openDialogCount: 0,
  },
  reducers: {
    launchStatusChanged: (state, { payload }) => {
      state.launchStatus = payload;
    },
    profileSelected: (state, { payload }) => {
      state.selectedProfileId = payload;
    },
    snackbarShown: (state, { payload }) => {
      state.snackbarText = payload;
    },
    snackbarDismissed: (state) => {
      state.snackbarText = null;
    },
    dialogOpened: (state) => {
      state.openDialogCount += 1;
    },
    dialogClosed: (state) => {
      state.openDialogCount -= 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(stateErased, (state) => {
      state.selectedProfileId = null;
      state.snackbarText = null;
    }),
  selectors: {
    /** Returns "loading", "ready" or "failed". */
    selectLaunchStatus: (state) => state.launchStatus,
    selectIsDialogOpen: (state) => state.openDialogCount > 0,
    selectSnackbarText: (state) => state.snackbarText,
  },
});

export const {
  launchStatusChanged,
  profileSelected,
  snackbarShown,
  snackbarDismissed,
  dialogOpened,
  dialogClosed,
} = sessionSlice.actions;
export const { selectLaunchStatus, selectIsDialogOpen, selectSnackbarText } =
  sessionSlice.selectors;
export default sessionSlice.reducer;

import { createSlice } from "@reduxjs/toolkit";

const lockSlice = createSlice({
  name: "lock",
  // `pin` mirrors the keychain's PIN record, without its salt and verifier.
  initialState: { pin: null, isLocked: false },
  reducers: {
    pinRecordChanged: (state, { payload }) => {
      state.pin = payload;
    },
    appLocked: (state) => {
      state.isLocked = state.pin !== null;
    },
    appUnlocked: (state) => {
      state.isLocked = false;
    },
  },
  selectors: {
    selectPin: (state) => state.pin,
    selectIsLocked: (state) => state.isLocked,
  },
});

export const { pinRecordChanged, appLocked, appUnlocked } = lockSlice.actions;
export const { selectPin, selectIsLocked } = lockSlice.selectors;
export default lockSlice.reducer;

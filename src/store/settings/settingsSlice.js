import { createSlice } from "@reduxjs/toolkit";

import { stateErased } from "../actions";
import { deviceLinked } from "../link/linkSlice";

/** State that says nothing about the citizen, and so persists across an unlink. */
const settingsSlice = createSlice({
  name: "settings",
  initialState: { language: null, wasRevoked: false },
  reducers: {
    languageChosen: (state, { payload }) => {
      state.language = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(stateErased, (state, { payload }) => {
        state.wasRevoked = payload.wasRevoked;
      })
      .addCase(deviceLinked, (state) => {
        state.wasRevoked = false;
      }),
  selectors: {
    /** Returns null while the app follows the phone's language. */
    selectChosenLanguage: (state) => state.language,
    selectWasRevoked: (state) => state.wasRevoked,
  },
});

export const { languageChosen } = settingsSlice.actions;
export const { selectChosenLanguage, selectWasRevoked } = settingsSlice.selectors;
export default settingsSlice.reducer;

import { createSlice } from "@reduxjs/toolkit";

const linkSlice = createSlice({
  name: "link",
  initialState: { citizenId: null, deviceId: null, linkedAt: null, installationId: null },
  reducers: {
    deviceLinked: (state, { payload }) => payload,
  },
  selectors: {
    selectLink: (state) => state,
    selectIsLinked: (state) => state.citizenId !== null,
  },
});

export const { deviceLinked } = linkSlice.actions;
export const { selectLink, selectIsLinked } = linkSlice.selectors;
export default linkSlice.reducer;

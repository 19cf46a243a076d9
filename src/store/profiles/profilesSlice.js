import { createSelector, createSlice } from "@reduxjs/toolkit";

const profilesSlice = createSlice({
  name: "profiles",
  initialState: { items: [] },
  reducers: {
    profilesReceived: (state, { payload }) => {
      state.items = payload;
    },
  },
  selectors: {
    selectProfiles: (state) => state.items,
    selectProfile: (state, profileId) => state.items.find(({ id }) => id === profileId),
    selectOwnProfile: (state) => state.items.find(({ relation }) => relation === "self"),
  },
});

export const { profilesReceived } = profilesSlice.actions;
export const { selectProfiles, selectProfile, selectOwnProfile } = profilesSlice.selectors;

export const selectChildProfiles = createSelector(selectProfiles, (profiles) =>
  profiles.filter(({ relation }) => relation === "child"),
);

/** Returns the profile that the switcher shows, or undefined before the first sync. */
export const selectCurrentProfile = (state) =>
  selectProfile(state, state.session.selectedProfileId) ?? selectOwnProfile(state);

export default profilesSlice.reducer;

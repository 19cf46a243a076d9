import { createSlice } from "@reduxjs/toolkit";

import { syncEpochChanged } from "../actions";
import { profilesReceived } from "../profiles/profilesSlice";

const DOCUMENT_KINDS = ["newDocument", "referralStatus"];

const getIds = (items) => items.map(({ id }) => id);

const notificationsSlice = createSlice({
  name: "notifications",
  // `pendingReadIds` were read on this phone, and the gateway does not know it yet.
  initialState: { items: [], pendingReadIds: [], isDownloaded: false, wasPermissionOffered: false },
  reducers: {
    notificationsReceived: (state, { payload }) => {
      const pendingIds = new Set(state.pendingReadIds);
      state.items = payload.map((item) => ({
        ...item,
        read: item.read || pendingIds.has(item.id),
      }));
      state.pendingReadIds = getIds(payload).filter((id) => pendingIds.has(id));
      state.isDownloaded = true;
    },
    notificationsRead: (state, { payload: ids }) => {
      for (const item of state.items.filter(({ id, read }) => !read && ids.includes(id))) {
        item.read = true;
        state.pendingReadIds.push(item.id);
      }
    },
    readStatusSent: (state, { payload: ids }) => {
      state.pendingReadIds = state.pendingReadIds.filter((id) => !ids.includes(id));
    },
    permissionOffered: (state) => {
      state.wasPermissionOffered = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncEpochChanged, (state) => {
        state.pendingReadIds = getIds(state.items.filter(({ read }) => read));
      })
      .addCase(profilesReceived, (state, { payload: profiles }) => {
        const profileIds = getIds(profiles);
        state.items = state.items.filter(
          ({ kind, profileId }) => !DOCUMENT_KINDS.includes(kind) || profileIds.includes(profileId),
        );
      }),
  selectors: {
    /** Returns the notifications, newest first. */
    selectNotifications: (state) => state.items,
    selectNotification: (state, id) => state.items.find((item) => item.id === id),
    selectAreNotificationsDownloaded: (state) => state.isDownloaded,
    selectUnreadCount: (state) => state.items.filter(({ read }) => !read).length,
    selectPendingReadIds: (state) => state.pendingReadIds,
    selectPendingReadCount: (state) => state.pendingReadIds.length,
    selectWasPermissionOffered: (state) => state.wasPermissionOffered,
  },
});

export const { notificationsReceived, notificationsRead, readStatusSent, permissionOffered } =
  notificationsSlice.actions;
export const {
  selectNotifications,
  selectNotification,
  selectAreNotificationsDownloaded,
  selectUnreadCount,
  selectPendingReadIds,
  selectPendingReadCount,
  selectWasPermissionOffered,
} = notificationsSlice.selectors;
export default notificationsSlice.reducer;

import { createSlice } from "@reduxjs/toolkit";

import { syncEpochChanged } from "../actions";

const contactsSlice = createSlice({
  name: "contacts",
  // `details` is `{ phone, email }` or null; `status` is "synced", "pending" or "rejected".
  initialState: { details: null, status: "synced" },
  reducers: {
    contactsChanged: (state, { payload }) => ({ details: payload, status: "pending" }),
    contactsPushed: (state, { payload }) => {
      state.status = payload.isRejected ? "rejected" : "synced";
    },
    contactsReceived: (state, { payload }) => {
      if (state.status !== "synced") return;
      state.details = payload && { phone: payload.phone, email: payload.email };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(syncEpochChanged, (state) => {
      if (state.details) state.status = "pending";
    }),
  selectors: {
    selectContacts: (state) => state.details,
    selectContactsStatus: (state) => state.status,
    /** True if a report can be sent with the stored contact details. */
    selectHasUsableContacts: (state) => state.details !== null && state.status !== "rejected",
    selectPendingContactCount: (state) => (state.status === "pending" ? 1 : 0),
  },
});

export const { contactsChanged, contactsPushed, contactsReceived } = contactsSlice.actions;
export const {
  selectContacts,
  selectContactsStatus,
  selectHasUsableContacts,
  selectPendingContactCount,
} = contactsSlice.selectors;
export default contactsSlice.reducer;

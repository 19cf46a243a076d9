import { combineReducers } from "@reduxjs/toolkit";

import { slicesReplaced, stateErased } from "./actions";
import contacts from "./contacts/contactsSlice";
import documents from "./documents/documentsSlice";
import link from "./link/linkSlice";
import lock from "./lock/lockSlice";
import notifications from "./notifications/notificationsSlice";
import profiles from "./profiles/profilesSlice";
import reports from "./reports/reportsSlice";
import session from "./session/sessionSlice";
import settings from "./settings/settingsSlice";
import lastSync from "./sync/lastSyncSlice";
import syncStatus from "./sync/syncStatusSlice";
import userRecords from "./userRecords/userRecordsSlice";

const persistedReducers = {
  settings,
  link,
  lastSync,
  profiles,
  userRecords,
  contacts,
  reports,
  notifications,
};

export const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers);

// Documents are kept in files, and the lock's settings in the keychain.
const combinedReducer = combineReducers({
  ...persistedReducers,
  documents,
  lock,
  session,
  syncStatus,
});

export const rootReducer = (state, action) => {
  if (slicesReplaced.match(action)) return { ...state, ...action.payload };
  if (stateErased.match(action)) {
    return combinedReducer({ settings: state.settings, session: state.session }, action);
  }
  return combinedReducer(state, action);
};

import { selectIsLinked } from "../link/linkSlice";
import { launchApp } from "../session/launchThunks";
import { selectLaunchStatus } from "../session/sessionSlice";
import { synchronize } from "../sync/synchronize";
import { selectSyncErrorCode } from "../sync/syncStatusSlice";
import { selectUnreadCount } from "./notificationsSlice";

const selectIsReady = (state) => selectLaunchStatus(state) === "ready";

/** Passes the selected value to the async `applyValue` once the store is restored, and on change. */
const watchValue = (store, selectValue, applyValue) => {
  let appliedValue;
  store.subscribe(() => {
    if (!selectIsReady(store.getState())) return;
    const value = selectValue(store.getState());
    if (value === appliedValue) return;
    appliedValue = value;
    // The system may refuse a badge or background work, and the app works without either.
    applyValue(value).catch(() => {});
  });
};

/** Defines the background sync, and updates its schedule and the icon's badge from `store`. */
export const startNotifications = ({ store, services: { push } }) => {
  push.defineBackgroundTask(async () => {
    await store.dispatch(launchApp());
    await store.dispatch(synchronize());
    return selectIsReady(store.getState()) && selectSyncErrorCode(store.getState()) === null;
  });
  watchValue(store, selectIsLinked, push.setBackgroundTaskEnabled);
  watchValue(store, selectUnreadCount, push.setUnreadCount);
};

import { createEmitter } from "./emitter";

/**
 * A PushService that a script drives. `emitMessages`, `pressNotification` and `runBackgroundTask`
 * simulate the gateway, the user and the operating system; `state` records what the app did.
 */
export const createFakePushService = ({ grantsPermission = true, isGranted = false } = {}) => {
  const messages = createEmitter();
  const presses = createEmitter();
  const state = {
    isGranted,
    permissionRequestCount: 0,
    shownNotifications: [],
    unreadCount: 0,
    isBackgroundTaskEnabled: false,
  };
  let backgroundTask = null;

  return {
    getToken: () => "fake-push-token",
    onMessage: messages.subscribe,
    canRequestPermission: async () => !state.isGranted && state.permissionRequestCount === 0,
    requestPermission: async () => {
      state.permissionRequestCount += 1;
      state.isGranted = grantsPermission;
      return state.isGranted;
    },
    showNotification: async (notification) => {
      if (state.isGranted) state.shownNotifications.push(notification);
    },
    onNotificationPress: presses.subscribe,
    setUnreadCount: async (count) => {
      state.unreadCount = count;
      if (count === 0) state.shownNotifications = [];
    },
    defineBackgroundTask: (runTask) => {
      backgroundTask = runTask;
    },
    setBackgroundTaskEnabled: async (isEnabled) => {
      state.isBackgroundTaskEnabled = isEnabled;
    },

    state,
    emitMessages: (...script) => script.forEach((message) => messages.emit(message)),
    pressNotification: (notificationId) => presses.emit({ notificationId }),
    runBackgroundTask: () => backgroundTask(),
  };
};

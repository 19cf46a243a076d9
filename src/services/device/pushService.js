import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { createUpdateSocket } from "../updateSocket";

const CHANNEL_ID = "record";
const BACKGROUND_TASK_NAME = "synchronize";
// Android's shortest interval. Both systems run the task later when they see fit.
const BACKGROUND_INTERVAL_MINUTES = 15;

const createAndroidChannel = async () => {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Anamna",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
};

/** Uses no push vendor: a socket while the app runs, and a periodic task while it does not. */
export const createPushService = ({ config, gateway }) => ({
  ...createUpdateSocket({ config, gateway }),

  // Not `status`, which Android reports as "denied" before the first request.
  canRequestPermission: async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && canAskAgain;
  },

  requestPermission: async () => {
    // Android shows its prompt only to an app that has a channel.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Does nothing without the permission. */
  showNotification: async ({ title, body, notificationId }) => {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { notificationId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  /**
   * Calls `listener({ notificationId })` for each press, including one that launched the app.
   * Returns the unsubscribe function.
   */
  onNotificationPress: (listener) => {
    const handleResponse = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      listener({ notificationId: notification.request.content.data?.notificationId });
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Sets the app icon's badge. At 0, the notifications on display are dismissed too. */
  setUnreadCount: async (count) => {
    await Notifications.setBadgeCountAsync(count);
    if (count === 0) await Notifications.dismissAllNotificationsAsync();
  },

  /** Must be called at module scope. `runTask` resolves to whether it succeeded. */
  defineBackgroundTask: (runTask) =>
    TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
      const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
      return (await runTask()) ? Success : Failed;
    }),

  setBackgroundTaskEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
          minimumInterval: BACKGROUND_INTERVAL_MINUTES,
        })
      : BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),
});

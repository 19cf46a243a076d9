import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { createPushService } from "./pushService";

// The mock has no token function, so any request for a vendor's token would throw.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const RESPONSE = { notification: { request: { content: { data: { notificationId: "n-1" } } } } };
const NOTIFICATION = { title: "Title", body: "Body", notificationId: "n-1" };

const push = createPushService({ config: {}, gateway: { getCredential: () => "credential" } });

beforeEach(() => jest.resetAllMocks());

it("uses the device credential as its token", () => {
  expect(push.getToken()).toBe("credential");
});

it.each([
  [{ status: "denied", granted: false, canAskAgain: true }, true],
  [{ status: "denied", granted: false, canAskAgain: false }, false],
  [{ status: "granted", granted: true, canAskAgain: true }, false],
])("with the permission %j, canRequestPermission is %s", async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await push.canRequestPermission()).toBe(expected);
});

it("creates a channel for the permission request on Android only", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await push.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

it("shows a notification at once", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await push.showNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "Title", body: "Body", data: { notificationId: "n-1" } },
    trigger: { channelId: "record" },
  });
});

it("shows nothing without the permission", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await push.showNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it("reports the press that launched the app, and clears it", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();

  push.onNotificationPress(listener);

  expect(listener.mock.calls).toEqual([[{ notificationId: "n-1" }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("reports a press while the app runs", () => {
  const listener = jest.fn();
  push.onNotificationPress(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

  expect(listener.mock.calls).toEqual([[{ notificationId: "n-1" }]]);
});

it.each([
  [0, 1],
  [3, 0],
])("at an unread count of %i dismisses notifications %i times", async (count, expected) => {
  await push.setUnreadCount(count);

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(expected);
});

it.each([
  [true, 1],
  [false, 2],
])("maps a task outcome of %s to the result %i", async (hasSucceeded, expected) => {
  push.defineBackgroundTask(async () => hasSucceeded);

  const [[, runTask]] = TaskManager.defineTask.mock.calls;

  expect(await runTask()).toBe(expected);
});

it("registers the defined task with an interval", async () => {
  push.defineBackgroundTask(jest.fn());

  await push.setBackgroundTaskEnabled(true);

  const [[taskName]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

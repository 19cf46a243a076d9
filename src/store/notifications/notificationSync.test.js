import { createFakePushService } from "../../../dev/fakes/fakePushService";
import { CHILD, PARENT } from "../../../dev/testing/fixtures";
import { buildNotification, buildSystemMessage } from "../../../dev/testing/notificationFixtures";
import {
  createLinkedPhone,
  createPhone,
  restartPhone,
  stopPhone,
  syncPhone,
  waitUntilIdle,
} from "../../../dev/testing/phone";
import { unlinkDevice } from "../link/linkThunks";
import { selectSyncErrorCode } from "../sync/syncStatusSlice";
import { offerNotificationPermission } from "./notificationPermission";
import { selectNotifications, selectUnreadCount } from "./notificationsSlice";
import { markNotificationsRead } from "./notificationThunks";
import { startNotifications } from "./startNotifications";

const FIXTURES = { notifications: [buildNotification()] };

const markRead = async (phone, changes) => {
  if (changes) await phone.scenario.update(changes);
  phone.store.dispatch(markNotificationsRead(["n-1"]));
  await waitUntilIdle(phone);
};

const isReadOnGateway = async ({ scenario }) => (await scenario.getState()).notifications[0].read;

/** Returns a process that the system has started for the background task, with no screen. */
const startInBackground = async (fixtures) => {
  const linkedPhone = await createLinkedPhone({ fixtures });
  await stopPhone(linkedPhone);
  const phone = await createPhone({
    scenario: linkedPhone.scenario,
    disk: linkedPhone.disk,
    services: { push: createFakePushService({ isGranted: true }) },
  });
  phone.services.appState.setStatus("background");
  startNotifications(phone);
  return phone;
};

const runBackgroundTask = async (phone, changes) => {
  await phone.scenario.update(changes);
  return phone.services.push.runBackgroundTask();
};

describe("read status", () => {
  it("set offline reaches the gateway after a restart", async () => {
    const phone = await createLinkedPhone({ fixtures: FIXTURES });
    await markRead(phone, { mode: "offline" });

    await syncPhone(await restartPhone(phone), { mode: "online" });

    expect(await isReadOnGateway(phone)).toBe(true);
  });

  it("is not overwritten by a pull while it is pending", async () => {
    const phone = await createLinkedPhone({ fixtures: FIXTURES });
    await markRead(phone, { mode: "unavailable", modeRoute: "POST /notifications/read" });

    await syncPhone(phone, { notifications: [buildNotification(), buildSystemMessage()] });

    expect(selectUnreadCount(phone.store.getState())).toBe(1);
  });

  it("is sent again after a database restore", async () => {
    const phone = await createLinkedPhone({ fixtures: FIXTURES });
    await markRead(phone);

    await syncPhone(phone, { ...FIXTURES, syncEpoch: "epoch-2" });

    expect(await isReadOnGateway(phone)).toBe(true);
  });

  it("is not sent again after a permanent rejection", async () => {
    const phone = await createLinkedPhone({ fixtures: FIXTURES });
    const route = "POST /notifications/read";
    await markRead(phone, { rejection: { route, status: 422, code: "invalid_request" } });

    await syncPhone(phone);

    expect(await phone.scenario.getRequests(route)).toHaveLength(1);
  });
});

it("drops an unlisted child's notifications even if the list cannot be pulled", async () => {
  const phone = await createLinkedPhone({
    fixtures: {
      profiles: [PARENT, CHILD],
      notifications: [buildNotification({ profileId: CHILD.id })],
    },
  });

  await syncPhone(phone, { profiles: [PARENT], mode: "offline", modeRoute: "GET /notifications" });

  expect(selectNotifications(phone.store.getState())).toEqual([]);
});

it("requests the permission only once", async () => {
  const push = { canRequestPermission: async () => true, requestPermission: jest.fn() };
  const { store } = await createLinkedPhone({ services: { push } });

  await store.dispatch(offerNotificationPermission());
  await store.dispatch(offerNotificationPermission());

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

describe("local notification", () => {
  it("names no person, document or diagnosis", async () => {
    const phone = await startInBackground();

    await runBackgroundTask(phone, FIXTURES);

    expect(phone.services.push.state.shownNotifications).toEqual([
      {
        title: "You have a new notification",
        body: "Open Anamna to read more.",
        notificationId: "n-1",
      },
    ]);
  });

  it("covers several new items", async () => {
    const phone = await startInBackground();

    await runBackgroundTask(phone, { notifications: [buildNotification(), buildSystemMessage()] });

    expect(phone.services.push.state.shownNotifications).toMatchObject([
      { title: "You have 2 new notifications", notificationId: undefined },
    ]);
  });

  it("is not repeated for a known item", async () => {
    const phone = await startInBackground(FIXTURES);

    await runBackgroundTask(phone, {
      notifications: [buildNotification(), buildSystemMessage({ read: true })],
    });

    expect(phone.services.push.state.shownNotifications).toEqual([]);
  });

  it("is not shown while the app is in view", async () => {
    const phone = await startInBackground();
    phone.services.appState.setStatus("active");

    await runBackgroundTask(phone, FIXTURES);

    expect(phone.services.push.state.shownNotifications).toEqual([]);
  });

  it("does not fail the sync if it cannot be shown", async () => {
    const phone = await startInBackground();
    jest.spyOn(phone.services.push, "showNotification").mockRejectedValue(new Error("Refused"));

    await runBackgroundTask(phone, FIXTURES);

    expect(selectSyncErrorCode(phone.store.getState())).toBeNull();
  });
});

describe("background task", () => {
  it.each([
    ["online", true],
    ["offline", false],
  ])("with the gateway %s resolves to %s", async (mode, expected) => {
    expect(await runBackgroundTask(await startInBackground(), { mode })).toBe(expected);
  });

  it("is scheduled, with the icon's badge set, while the phone is linked", async () => {
    const phone = await startInBackground();

    await runBackgroundTask(phone, FIXTURES);

    expect(phone.services.push.state).toMatchObject({
      isBackgroundTaskEnabled: true,
      unreadCount: 1,
    });
  });

  it("is unscheduled, with notifications dismissed, after an unlink", async () => {
    const phone = await startInBackground();
    await runBackgroundTask(phone, FIXTURES);

    await phone.store.dispatch(unlinkDevice());

    expect(phone.services.push.state).toMatchObject({
      isBackgroundTaskEnabled: false,
      shownNotifications: [],
    });
  });
});

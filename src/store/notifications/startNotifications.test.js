import { createFakePushService } from "../../../dev/fakes/fakePushService";
import { buildNotification, buildSystemMessage } from "../../../dev/testing/notificationFixtures";
import { createLinkedPhone, createPhone, stopPhone } from "../../../dev/testing/phone";
import { unlinkDevice } from "../link/linkThunks";
import { selectSyncErrorCode } from "../sync/syncStatusSlice";
import { startNotifications } from "./startNotifications";

const FIXTURES = { notifications: [buildNotification()] };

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
});

describe.each([
  ["isBackgroundTaskEnabled", true, false],
  ["unreadCount", 1, 0],
  ["shownNotifications", [expect.anything()], []],
])("the push service's %s", (name, expectedWhileLinked, expectedAfterUnlink) => {
  it("is set while the phone is linked", async () => {
    const phone = await startInBackground();

    await runBackgroundTask(phone, FIXTURES);

    expect(phone.services.push.state[name]).toEqual(expectedWhileLinked);
  });

  it("is reset by an unlink", async () => {
    const phone = await startInBackground();
    await runBackgroundTask(phone, FIXTURES);

    await phone.store.dispatch(unlinkDevice());

    expect(phone.services.push.state[name]).toEqual(expectedAfterUnlink);
  });
});

import { CHILD, PARENT } from "../../../dev/testing/fixtures";
import { buildNotification, buildSystemMessage } from "../../../dev/testing/notificationFixtures";
import {
  createLinkedPhone,
  restartPhone,
  syncPhone,
  waitUntilIdle,
} from "../../../dev/testing/phone";
import { selectNotifications, selectUnreadCount } from "./notificationsSlice";
import { markNotificationsRead } from "./notificationThunks";

const FIXTURES = { notifications: [buildNotification()] };

const markRead = async (phone, changes) => {
  if (changes) await phone.scenario.update(changes);
  phone.store.dispatch(markNotificationsRead(["n-1"]));
  await waitUntilIdle(phone);
};

const isReadOnGateway = async ({ scenario }) => (await scenario.getState()).notifications[0].read;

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

import { act, screen } from "@testing-library/react-native";

import {
  enterPin,
  pressButton,
  pressControl,
  renderLinkedApp,
  restartApp,
  syncApp,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { CHILD, PARENT, buildLabResult } from "../../../dev/testing/fixtures";
import { buildNotification, buildSystemMessage } from "../../../dev/testing/notificationFixtures";
import { createFakePushService } from "../../../dev/fakes/fakePushService";
import { selectUnreadCount } from "../../store/notifications/notificationsSlice";

const FIXTURES = {
  documents: [buildLabResult()],
  notifications: [buildNotification(), buildSystemMessage()],
};

const openNotifications = async (fixtures, services) => {
  const phone = await renderLinkedApp({ fixtures: { ...FIXTURES, ...fixtures }, services });
  await pressControl("tab", /^Notifications/);
  return phone;
};

const pressNotification = (phone, id) => act(async () => phone.services.push.pressNotification(id));

describe("list", () => {
  it("shows the unread count on the tab and on Home", async () => {
    await renderLinkedApp({ fixtures: FIXTURES });

    expect(screen.getByRole("tab", { name: "Notifications, 2 unread" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Notifications, 2 unread" })).toBeVisible();
  });

  it("says so when there are none", async () => {
    await openNotifications({ notifications: [] });

    expect(await screen.findByText("No notifications yet")).toBeVisible();
  });

  it("does not call a list that was never downloaded empty", async () => {
    await openNotifications({ mode: "offline", modeRoute: "GET /notifications" });

    expect(await screen.findByText("This record is not on your phone yet")).toBeVisible();
  });

  it("opens a child's document in the child's profile", async () => {
    await openNotifications({
      profiles: [PARENT, CHILD],
      documents: [buildLabResult({ profileId: CHILD.id })],
      notifications: [buildNotification({ profileId: CHILD.id })],
    });

    await pressButton(/^Unread, New lab result, .*Nikola/);

    expect(await screen.findByText("Hemoglobin")).toBeVisible();
    expect(screen.getAllByText(CHILD.displayName)[0]).toBeVisible();
  });

  it("opens the whole text of a system message", async () => {
    await openNotifications();

    await pressButton(/Flu vaccines/);

    expect(
      await screen.findByRole("heading", { name: "Flu vaccines are available" }),
    ).toBeVisible();
  });

  it("opens a system message again after it was closed", async () => {
    await openNotifications();
    await pressButton(/Flu vaccines/);
    await pressButton("Close");

    await pressButton(/Flu vaccines/);

    expect(await screen.findByRole("button", { name: "Close" })).toBeVisible();
  });

  it("marks an opened notification read on the gateway", async () => {
    const phone = await openNotifications();

    await pressButton(/New lab result/);
    await waitUntilAppIdle(phone);

    const [request] = await phone.scenario.getRequests("POST /notifications/read");
    expect(request.body).toEqual({ ids: ["n-1"] });
  });

  it("marks all read", async () => {
    await openNotifications();

    await pressButton("Mark all read");

    expect(screen.queryByRole("button", { name: /^Unread/ })).toBeNull();
  });
});

describe("permission", () => {
  it("is not requested before the user asks", async () => {
    const { services } = await openNotifications();

    await screen.findByRole("button", { name: "Turn on" });

    expect(services.push.state.permissionRequestCount).toBe(0);
  });

  it("is requested by Turn on", async () => {
    const { services } = await openNotifications();

    await pressButton("Turn on");

    expect(services.push.state.isGranted).toBe(true);
  });

  it("is no longer offered once declined", async () => {
    await openNotifications();

    await pressButton("No, thanks");

    expect(screen.queryByRole("button", { name: "Turn on" })).toBeNull();
  });

  it("is not needed to list new notifications", async () => {
    const push = createFakePushService({ grantsPermission: false });
    const phone = await openNotifications({ notifications: [] }, { push });
    await pressButton("Turn on");

    await syncApp(phone, { notifications: [buildNotification()] });

    expect(await screen.findByText("New lab result")).toBeVisible();
  });
});

describe("push message", () => {
  it("updates the open app", async () => {
    const phone = await renderLinkedApp();
    await act(() => phone.scenario.update(FIXTURES));

    await act(async () => phone.services.push.emitMessages({ type: "changed" }));

    expect(await screen.findByRole("tab", { name: "Notifications, 2 unread" })).toBeVisible();
  });

  it("unlinks the open app after a revocation", async () => {
    const phone = await renderLinkedApp();
    await act(() => phone.scenario.update({ mode: "revoked" }));

    await act(async () => phone.services.push.emitMessages({ type: "unauthorized" }));

    expect(await screen.findByText("This device was disconnected")).toBeVisible();
  });
});

describe("notification pressed outside the app", () => {
  it("stays unread while the app is locked", async () => {
    const phone = await restartApp(await renderLinkedApp({ fixtures: FIXTURES }));

    await pressNotification(phone, "n-1");

    expect(selectUnreadCount(phone.store.getState())).toBe(2);
  });

  it("opens its item after the PIN", async () => {
    const phone = await restartApp(await renderLinkedApp({ fixtures: FIXTURES }));
    await pressNotification(phone, "n-1");

    await enterPin();

    expect(await screen.findByText("Hemoglobin")).toBeVisible();
  });

  it("opens the list if its item was deleted", async () => {
    const phone = await renderLinkedApp({ fixtures: FIXTURES });

    await pressNotification(phone, "n-deleted");

    expect(await screen.findByRole("button", { name: "Mark all read" })).toBeVisible();
  });
});

import { createLinkedPhone } from "../../../dev/testing/phone";
import { offerNotificationPermission } from "./notificationPermission";

it("requests the permission only once", async () => {
  const push = { canRequestPermission: async () => true, requestPermission: jest.fn() };
  const { store } = await createLinkedPhone({ services: { push } });

  await store.dispatch(offerNotificationPermission());
  await store.dispatch(offerNotificationPermission());

  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

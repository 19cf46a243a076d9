import { enrolCitizen } from "../support/recordSystem";
import { expect, test } from "../support/test";

test("notifications", async ({ app, capture }) => {
  await app.link("c-maria");
  await app.openTab("notifications");
  await expect(app.getText(app.t("notifications.permission.title"))).toBeVisible();
  await capture("notifications-permission");

  await app.press(app.t("notifications.permission.accept"));
  await capture("notifications");
});

test("system message", async ({ app, capture, page }) => {
  await app.link((await enrolCitizen()).citizenId);
  await app.openTab("notifications");
  await app.press(app.t("notifications.permission.decline"));
  await app.press(app.t("notifications.unread"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await capture("notifications-message");

  await app.press(app.t("common.close"));
  await app.setOnline(false);
  await expect(app.getText(app.t("sync.errors.unreachable"))).toBeVisible();
  await capture("notifications-offline");
});

test("no notifications", async ({ app, capture, page }) => {
  // The demo data has a broadcast, so no citizen's list is empty.
  await page.route("**/notifications", (route) => route.fulfill({ json: { items: [] } }));
  await app.link("c-empty");
  await app.openTab("notifications");
  await app.press(app.t("notifications.permission.decline"));
  await capture("notifications-empty");
});

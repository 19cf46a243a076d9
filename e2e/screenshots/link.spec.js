import { enrolCitizen, createPairingPayload, recordSystem } from "../support/recordSystem";
import { expect, test } from "../support/test";

test("welcome and scanner", async ({ app, capture, page }) => {
  const { t } = app;
  await app.open();
  await expect(app.getText(t("link.welcome.title"))).toBeVisible();
  await capture("welcome");

  await app.press(t("link.title"));
  await expect(app.getControl("button", "Maria Petrova")).toBeVisible();
  const scanCode = (name) => app.getControl("button", name).dispatchEvent("click");
  await page.addStyleTag({ content: "[data-testid=fake-scanner] { opacity: 0 }" });
  await capture("scanner");
  await scanCode("Other QR code");
  await capture("scanner-foreign-code");
  await scanCode("Expired code");
  await expect(app.getText(t("link.errors.expired.body"))).toBeVisible();
  await capture("scanner-expired");
});

test("camera denied and entering a code", async ({ app, capture, page }) => {
  const { t } = app;
  await app.setFlag("cameraDenied");
  await app.open();
  await app.press(t("link.title"));
  await capture("scanner-camera-denied");

  await app.press(t("link.enterCode.title"));
  await capture("enter-code");
  await app.setOnline(false);
  await page.getByLabel(t("link.enterCode.label")).fill("ANAMNA1:EXAMPLE");
  await app.press(t("link.enterCode.submit"));
  await expect(app.getText(t("link.errors.unreachable.title"))).toBeVisible();
  await capture("enter-code-offline");
});

test("PIN, lock and revocation", async ({ app, capture, page }) => {
  const { t } = app;
  const { citizenId } = await enrolCitizen();
  await app.setFlag("biometricsAvailable");
  await app.open();
  await app.enterCode(await createPairingPayload(citizenId));
  await expect(app.getText(t("lock.choose.title"))).toBeVisible();
  await capture("set-pin");
  await app.choosePin();
  await expect(app.getText(t("lock.biometrics.offerTitle"))).toBeVisible();
  await capture("biometrics-offer");
  await app.press(t("lock.biometrics.skip"));
  await app.waitUntilSynced();

  await page.reload();
  await app.enterPin("25");
  await capture("lock");
  await app.enterPin("00");
  await expect(app.getText(t("lock.wrong", { count: 4 }))).toBeVisible();
  await capture("lock-wrong-pin");
  for (const count of [3, 2, 1]) {
    await app.enterPin("0000");
    await expect(app.getText(t("lock.wrong", { count }))).toBeVisible();
  }
  await app.enterPin("0000");
  await expect(app.getText(t("lock.lockedOut"))).toBeVisible();
  await capture("lock-lockout");
  await app.press(t("lock.forgot.action"));
  await capture("lock-forgot-pin");

  await recordSystem.delete(`/citizens/${citizenId}/devices`);
  await page.reload();
  await expect(app.getText(t("link.disconnected.title"))).toBeVisible();
  await capture("welcome-disconnected");
});

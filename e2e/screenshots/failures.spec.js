import { buildLabResult, buildPrescription } from "../../dev/testing/fixtures";
import { createAppDriver } from "../support/appDriver";
import { GATEWAY_URL } from "../support/environment";
import { enrolCitizen, ingestDocuments, recordSystem } from "../support/recordSystem";
import { expect, test } from "../support/test";

const linkWithDocuments = async (app, documents) => {
  const citizen = await enrolCitizen();
  const ingestedDocuments = await ingestDocuments(citizen, documents);
  await app.link(citizen.citizenId);
  return ingestedDocuments;
};

test("cancelled and removed document", async ({ app, capture }) => {
  const [document] = await linkWithDocuments(app, [buildPrescription({ status: "cancelled" })]);
  await capture("home-cancelled");
  await app.openCategory("prescription");
  await capture("list-cancelled");
  await app.press(new RegExp(document.title));
  await capture("document-cancelled");

  await recordSystem.delete(`/documents/${document.id}`);
  await expect(app.getText(app.t("documents.missing.title"))).toBeVisible();
  await capture("document-missing");
});

test("invalid credential and failed launch", async ({ app, capture, page }) => {
  await linkWithDocuments(app, [buildLabResult()]);
  await page.route(`${GATEWAY_URL}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer unknown" } }),
  );
  await page.reload();
  await app.enterPin();
  await expect(app.getControl("button", app.t("sync.linkAgain"))).toBeVisible();
  await capture("home-invalid-credential");

  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    window.Storage.prototype.getItem = (key) => {
      if (key.startsWith("keychain.")) throw new Error(`Simulated failure reading "${key}"`);
      return getItem(key);
    };
  });
  await page.reload();
  await expect(app.getText(app.t("common.launchFailed.title"))).toBeVisible();
  await capture("launch-failed");
  await app.press(app.t("common.launchFailed.startOver"));
  await capture("launch-failed-erase");
});

// React logs the render error, which the `app` fixture would count as a failure.
test("crashed screen", async ({ capture, page, locale, fontScale }) => {
  const app = createAppDriver(page, locale.slice(0, 2));
  await app.setFlag("fontScale", fontScale);
  await page.route(/\/documents\?/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"Ferrous sulfate"', '{"invalid":true}');
    await route.fulfill({ response, body });
  });
  const [document] = await linkWithDocuments(app, [buildPrescription()]);
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none !important }" });

  await app.press(new RegExp(document.title));
  await expect(app.getText(app.t("common.crash.title"))).toBeVisible();
  await capture("crash");
});

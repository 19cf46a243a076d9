import { DOCUMENT_TYPES } from "../../src/constant/documentTypes";
import { createPairingPayload } from "../support/recordSystem";
import { expect, test } from "../support/test";

const WHOLE_PAGE = { isWholePage: true };

// A row's name holds its date, and no other button of a list has a year.
const openFirstDocument = (app) => app.press(/\d{4}/);

test("home", async ({ app, capture }) => {
  await app.link("c-maria");
  await capture("home");
  await capture("home-whole", WHOLE_PAGE);

  await app.getControl("radio", "Nikola").click();
  await app.setOnline(false);
  await expect(app.getText(app.t("sync.errors.unreachable"))).toBeVisible();
  await capture("home-child-offline");
});

test("empty record", async ({ app, capture }) => {
  await app.link("c-empty");
  await capture("home-empty");
  await app.openCategory("referral");
  await capture("list-empty");
});

test("first download", async ({ app, capture, page }) => {
  await page.route(/\/documents\?.*since=[1-9]\d{3}/, () => {});
  await app.open();
  await app.enterCode(await createPairingPayload("c-large"));
  await app.choosePin();
  await expect(app.getText(app.t("sync.download.count", { count: 1000 }))).toBeVisible();
  await capture("home-downloading");
  await app.openCategory("labResult");
  await capture("list-loading");
  await expect(app.getText(app.t("sync.partial"))).toBeVisible();
  await capture("list-partial");
});

test("record not downloaded", async ({ app, capture, page }) => {
  await page.route(/\/documents\?/, (route) => route.abort());
  await app.open();
  await app.enterCode(await createPairingPayload("c-maria"));
  await app.choosePin();
  await expect(app.getText(app.t("sync.notDownloaded.title"))).toBeVisible();
  await capture("home-not-downloaded");
  await app.openCategory("labResult");
  await capture("list-not-downloaded");
});

test("document list", async ({ app, capture, page }) => {
  await app.link("c-maria");
  await app.openCategory("labResult");
  await capture("list");
  await app.getControl("radio", app.t("documents.periods.custom")).click();
  await capture("list-dates");
  await page.getByRole("searchbox").fill("xyz");
  await expect(app.getText(app.t("documents.list.noMatchTitle"))).toBeVisible();
  await capture("list-no-match");
});

test("each document type", async ({ app, capture, locale }) => {
  await app.link(locale.startsWith("bg") ? "c-stoyan" : "c-maria");
  for (const type of Object.keys(DOCUMENT_TYPES)) {
    await app.openCategory(type);
    await openFirstDocument(app);
    await capture(`document-${type}`, WHOLE_PAGE);
    await app.goBack();
    await app.goBack();
  }
});

test("certificate", async ({ app, capture }) => {
  await app.link("c-maria");
  await app.openCategory("vaccination");
  await openFirstDocument(app);
  await app.press(app.t("documents.certificate.fullScreen"));
  await capture("certificate");
});

test("settings", async ({ app, capture }) => {
  const { t } = app;
  await app.link("c-maria");
  await app.openTab("settings");
  await capture("settings", WHOLE_PAGE);
  const screens = {
    children: "settings.children.title",
    "change-pin": "settings.changePin",
    language: "settings.language.title",
    about: "settings.about.title",
  };
  for (const [name, titleKey] of Object.entries(screens)) {
    await app.press(t(titleKey));
    await capture(`settings-${name}`, WHOLE_PAGE);
    await app.goBack();
  }
  await app.press(t("settings.unlink.action"));
  await capture("settings-unlink");
});

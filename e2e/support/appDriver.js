import { expect } from "@playwright/test";

import { PIN } from "../../dev/testing/fixtures";
import { getLocale } from "../../src/i18n/locale";
import { createPairingPayload } from "./recordSystem";

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** Drives the app's browser preview. `t` translates into the language under test. */
export const createAppDriver = (page, language) => {
  const { t } = getLocale(language);

  /** Finds the first control whose name starts with the text `name`, or matches the RegExp. */
  const getControl = (role, name) =>
    page
      .getByRole(role, {
        name: typeof name === "string" ? new RegExp(`^${escapeRegExp(name)}`) : name,
      })
      .first();
  const press = (name) => getControl("button", name).click();
  const getText = (text) => page.getByText(text).filter({ visible: true }).first();

  const enterPin = async (pin = PIN) => {
    for (const digit of pin) await press(digit);
  };

  const choosePin = async () => {
    await enterPin();
    await press(t("common.continue"));
    await enterPin();
    await press(t("common.continue"));
  };

  const enterCode = async (payload) => {
    await press(t("link.title"));
    await press(t("link.enterCode.title"));
    await page.getByLabel(t("link.enterCode.label")).fill(payload);
    await press(t("link.enterCode.submit"));
  };

  const waitUntilSynced = () =>
    expect(getText(t("sync.lastSyncedToday", { time: "" }))).toBeVisible({ timeout: 60_000 });

  return {
    page,
    t,
    getControl,
    getText,
    press,
    enterPin,
    choosePin,
    enterCode,
    waitUntilSynced,
    open: () => page.goto("/"),
    goBack: () => press(t("common.back")),
    /** `name` is a key under `common.tabs`. */
    openTab: (name) => getControl("tab", t(`common.tabs.${name}`)).click(),
    openCategory: (type) => press(`${t(`documents.types.${type}.plural`)},`),
    setOnline: (isOnline) => page.context().setOffline(!isOnline),
    /** Changes a browser fake; dev/fakes/browserServices.js lists the flags. */
    setFlag: (name, value = true) =>
      page.addInitScript(
        ([key, text]) => localStorage.setItem(key, text),
        [`fake.${name}`, String(value)],
      ),

    /** Opens the app, links it to the citizen, sets the PIN and waits on Home for the first sync. */
    link: async (citizenId) => {
      await page.goto("/");
      await enterCode(await createPairingPayload(citizenId));
      await choosePin();
      await waitUntilSynced();
    },
  };
};

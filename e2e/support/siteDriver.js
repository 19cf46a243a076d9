import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";
import axios from "axios";

import devSettings from "../../dev/backend/dev-settings.json";
import { FAKE_RECORD_SYSTEM_URL, GATEWAY_URL } from "./environment";
import { enrolCitizen } from "./recordSystem";

/** Enrols a citizen, and returns a driver of the web version for them, in either language. */
export const createSiteDriver = async (page, language = "en") => {
  const email = `maria.${randomUUID().slice(0, 8)}@example.org`;
  await enrolCitizen({ email, language });

  const open = (path) => page.goto(new URL(path, GATEWAY_URL).href);

  /** Fills the inputs named in `fields`, submits the page's first form and waits for the result. */
  const submitForm = async (fields = {}) => {
    for (const [name, value] of Object.entries(fields)) await page.fill(`#${name}`, value);
    await Promise.all([page.waitForEvent("load"), page.locator("main .button").first().click()]);
  };

  /** Waits for mail whose text matches `pattern`, and returns the match. */
  const readMail = async (pattern) => {
    const findMatch = async () => {
      const { data } = await axios.get(`${FAKE_RECORD_SYSTEM_URL}/api/mail`);
      const mail = data.items.findLast(({ to, text }) => to === email && pattern.test(text));
      return mail?.text.match(pattern)[0];
    };
    await expect.poll(findMatch).toBeDefined();
    return findMatch();
  };
  const readLink = () => readMail(/http\S+token=\S+/);
  const readCode = () => readMail(/^\d{6}$/m);

  const password = devSettings.webPassword;
  return {
    page,
    email,
    password,
    open,
    submitForm,
    readMail,
    readLink,
    readCode,

    /** Sets the password through the mailed link, and signs in with it and the mailed code. */
    signIn: async () => {
      await open("/password-link");
      await submitForm({ email });
      await open(await readLink());
      await submitForm({ password, confirmation: password });
      await submitForm({ email, password });
      await submitForm({ code: await readCode() });
    },

    /** Links a phone with the code that the page shows. */
    scanCode: async (deviceName) => {
      const payload = await page.textContent("#payload");
      await axios.post(`${GATEWAY_URL}/link`, { payload, deviceName });
    },
  };
};

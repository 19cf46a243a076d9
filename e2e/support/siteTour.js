import { expect } from "@playwright/test";

const PASSWORD_ATTEMPT_LIMIT = 5;

const visitPublicPages = async (site, visit) => {
  const { email, password, open, submitForm } = site;
  await open("/missing");
  await visit("not-found");
  await open("/");
  await visit("sign-in");
  await submitForm({ email, password });
  await visit("sign-in-refused");
  for (let count = 0; count < PASSWORD_ATTEMPT_LIMIT; count += 1) await submitForm({ password });
  await visit("sign-in-limited");

  await open("/password-link");
  await visit("password-link");
  await submitForm({ email });
  await visit("password-link-sent");
  const link = await site.readLink();
  await open(link);
  await visit("set-password");
  await submitForm({ password, confirmation: "different" });
  await visit("set-password-refused");
  await submitForm({ password, confirmation: password });
  await visit("password-saved");
  await open(link);
  await visit("link-used");

  await open("/sign-in");
  await submitForm({ email, password });
  await visit("code");
  await submitForm({ code: "123" });
  await visit("code-refused");
  await submitForm({ code: await site.readCode() });
};

const visitSignedInPages = async (site, visit) => {
  const { page, open } = site;
  await visit("phones-empty");
  await open("/link-phone");
  await visit("link-phone");
  await page.route("**/link-phone/*", (route) => route.abort());
  await expect(page.locator("#offline")).toBeVisible();
  await visit("link-phone-offline");
  await page.clock.fastForward("05:00");
  await visit("link-phone-expired");
  await page.unrouteAll();

  await open("/link-phone");
  await site.scanCode("Samsung Galaxy A54");
  await expect(page.locator("#device-name")).toBeVisible();
  await visit("link-phone-linked");
  await open("/phones");
  await visit("phones");
  await site.submitForm();
  await visit("disconnect");
  await site.submitForm();
  await visit("disconnected");
  await open("/sign-in?notice=session_ended");
  await visit("session-ended");
};

/** Brings up every page and state of the web version, and calls `visit(name)` on each. */
export const visitEveryPage = async (site, visit) => {
  await site.page.clock.install();
  await visitPublicPages(site, visit);
  await visitSignedInPages(site, visit);
};

import { expect, test } from "../support/test";

test("library", async ({ app, capture, page }) => {
  const searchField = page.getByRole("searchbox");
  await app.link("c-empty");
  await app.openTab("library");
  await expect(app.getText(app.t("library.browse"))).toBeVisible();
  await capture("library");
  await capture("library-whole", { isWholePage: true });

  await app.press(app.t("library.categories.respiratory"));
  await capture("library-category");
  await app.press(/^(Asthma|Астма)/);
  await capture("library-topic", { isWholePage: true });
  await app.goBack();
  await app.goBack();

  await searchField.fill("diabetes");
  await expect(app.getControl("heading", /^\d+ /)).toBeVisible();
  await capture("library-results");

  await searchField.fill("xyzzy");
  await expect(app.getText(app.t("library.noMatch.title"))).toBeVisible();
  await capture("library-no-match");

  await app.setOnline(false);
  await searchField.fill("J45");
  await expect(app.getText(app.t("library.unavailable.title"))).toBeVisible();
  await capture("library-unavailable");
});

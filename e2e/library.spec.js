import { expect, test } from "./support/test";

for (const query of ["J45", "j45.0", " Asthma ", "astma", "астма"]) {
  test(`"${query}" finds asthma without a link`, async ({ app, page }) => {
    await app.open();
    await app.press("Health library");

    await page.getByRole("searchbox").fill(query);
    await app.press("Asthma");

    await expect(app.getControl("link", "Read more at the source")).toContainText(
      "medlineplus.gov",
    );
  });
}

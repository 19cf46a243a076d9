import { createSiteDriver } from "../support/siteDriver";
import { visitEveryPage } from "../support/siteTour";
import { test } from "../support/test";

test("web version", async ({ page, locale, fontScale }, { project }) => {
  const variant = project.name.replace("screenshots-", "");
  const site = await createSiteDriver(page, locale.slice(0, 2));

  await visitEveryPage(site, async (name) => {
    await page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale * 100}%`;
    }, fontScale);
    const path = `screenshots/${variant}/web-${name}.png`;
    await page.screenshot({ path, fullPage: true, scale: "css" });
  });
});

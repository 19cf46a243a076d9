import AxeBuilder from "@axe-core/playwright";

import { createSiteDriver } from "./support/siteDriver";
import { visitEveryPage } from "./support/siteTour";
import { expect, test } from "./support/test";

const VARIANTS = [
  { width: 320, language: "bg", colorScheme: "light" },
  { width: 390, language: "en", colorScheme: "dark" },
  { width: 1280, language: "en", colorScheme: "light" },
  { width: 1280, language: "bg", colorScheme: "dark" },
];

for (const { width, language, colorScheme } of VARIANTS) {
  test.describe(`${width} wide, ${language}, ${colorScheme}`, () => {
    test.use({ viewport: { width, height: 800 }, locale: language, colorScheme });

    test("no page has an axe violation or scrolls sideways", async ({ page }) => {
      await visitEveryPage(await createSiteDriver(page, language), async (name) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect.soft(findings, name).toEqual([]);
        expect.soft(await page.evaluate(() => document.body.scrollWidth), name).toBe(width);
      });
    });
  });
}

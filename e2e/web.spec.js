import { decodeQrCode } from "./support/qrCode";
import { createSiteDriver } from "./support/siteDriver";
import { expect, test } from "./support/test";

test("links the app from the site's QR code, then disconnects it", async ({ app, browser }) => {
  const page = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  const site = await createSiteDriver(page);
  await site.signIn();
  await page.getByRole("main").getByRole("link", { name: "Link a phone" }).click();
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();

  await app.open();
  await app.enterCode(decodeQrCode(await page.screenshot()));
  await app.choosePin();
  await app.waitUntilSynced();
  await expect(page.getByRole("heading", { name: "Your phone is linked" })).toBeVisible();
  await site.readMail(/A phone was linked/);

  await page.getByRole("link", { name: "See linked phones" }).click();
  await page.getByRole("link", { name: "Disconnect" }).click();
  await page.getByRole("button", { name: "Disconnect" }).click();
  await expect(page.getByText("The phone was disconnected.")).toBeVisible();

  await expect(app.getText("This device was disconnected")).toBeVisible();
  await page.close();
});

test("“Show” reveals the typed password", async ({ page }) => {
  const site = await createSiteDriver(page);
  await site.open("/");

  await page.getByRole("button", { name: "Show" }).click();

  await expect(page.getByLabel("Password", { exact: true })).toHaveAttribute("type", "text");
});

test.describe("Link a phone", () => {
  test.use({ colorScheme: "dark", permissions: ["clipboard-read", "clipboard-write"] });

  let site;
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    site = await createSiteDriver(page);
    await site.signIn();
    await site.open("/link-phone");
  });

  const readQrCode = async (page) => decodeQrCode(await page.screenshot({ fullPage: true }));

  test("“Copy code” copies what the QR code holds", async ({ page }) => {
    await page.getByRole("button", { name: "Copy code" }).click();

    await expect(page.getByText("Copied.")).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await readQrCode(page));
  });

  test("counts down", async ({ page }) => {
    await page.clock.fastForward("02:00");

    await expect(page.getByRole("timer")).toHaveText(/Valid for\s+2:\d\d/);
  });

  test("“New code” replaces an expired code", async ({ page }) => {
    const expiredPayload = await readQrCode(page);
    await page.clock.fastForward("05:00");
    await expect(page.getByRole("img", { name: "QR code" })).toBeHidden();

    await page.getByRole("button", { name: "New code" }).click();

    await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
    expect([expiredPayload, undefined]).not.toContain(await readQrCode(page));
  });

  test("shows a phone named <script> as text", async ({ page }) => {
    await site.scanCode("<script>alert(1)</script>");

    await expect(page.getByText("<script>alert(1)</script>")).toBeVisible();
  });

  test("leaves the page after 15 idle minutes", async ({ page }) => {
    await page.clock.fastForward("15:00");

    await expect(page.getByText("For your safety, you were signed out.")).toBeVisible();
  });
});

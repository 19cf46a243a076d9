import { buildVaccination } from "../dev/testing/fixtures";
import { decodeQrCode } from "./support/qrCode";
import { enrolCitizen, ingestDocuments, recordSystem } from "./support/recordSystem";
import { expect, test } from "./support/test";

test("links by QR and reads a lab result", async ({ app, page }) => {
  await app.open();
  await app.press("Link with QR");
  await app.press("Maria Petrova");
  await app.choosePin();

  await app.openCategory("labResult");
  await page.getByRole("searchbox").fill("complete blood count");
  await app.press(/4 Mar 2025/);

  await expect(app.getControl("button", "Hemoglobin, 112 g/L, Below range")).toBeVisible();
});

test("a child whom the record system no longer lists is removed from the phone", async ({
  app,
  page,
}) => {
  const child = await enrolCitizen({ displayName: "Nikola Petrov" });
  const parent = await enrolCitizen({ childCitizenIds: [child.citizenId] });
  await app.link(parent.citizenId);
  await expect(app.getControl("radio", "Nikola")).toBeVisible();

  await recordSystem.post("/citizens", { citizens: [{ ...parent, childCitizenIds: [] }] });
  await page.reload();
  await app.enterPin();

  await expect(app.getControl("heading", "Maria Petrova")).toBeVisible();
  await expect(app.getControl("radio", "Nikola")).toBeHidden();
});

test.describe("in the dark theme", () => {
  test.use({ colorScheme: "dark" });

  test("a screenshot of the certificate decodes to its text", async ({ app, page }) => {
    const certificateQr = `HC1:${"6BF  %+OXN*TS0/-.$".repeat(30)}`;
    const citizen = await enrolCitizen();
    await ingestDocuments(citizen, [
      buildVaccination({ payload: { vaccine: "Td", certificateQr } }),
    ]);
    await app.link(citizen.citizenId);

    await app.openCategory("vaccination");
    await app.press("Tetanus booster");
    await app.press("Show full screen");

    expect(decodeQrCode(await page.screenshot())).toBe(certificateQr);
  });
});

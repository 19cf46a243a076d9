import { buildVaccination } from "../dev/testing/fixtures";
import { printSharedPdf } from "./support/pdf";
import { decodeQrCode } from "./support/qrCode";
import { enrolCitizen, ingestDocuments } from "./support/recordSystem";
import { expect, test } from "./support/test";

test("offline, the printed summary has all twelve current medicines", async ({ app }) => {
  await app.link("c-stoyan");
  await app.setOnline(false);
  await app.press("Health summary");
  await app.press("Share as PDF");

  const pdfPage = await printSharedPdf(app, "Create and share");

  await expect(pdfPage.locator("h2:text-is('Medicines') + table tr")).toHaveCount(12);
});

test("a printed certificate decodes, and markup in its title stays text", async ({ app }) => {
  const { attachments, ...vaccination } = buildVaccination({ title: "<i>Tetanus</i> & more" });
  const citizen = await enrolCitizen();
  await ingestDocuments(citizen, [vaccination]);
  await app.link(citizen.citizenId);
  await app.openCategory("vaccination");
  await app.press(vaccination.title);

  const pdfPage = await printSharedPdf(app, "Share as PDF");

  await expect(pdfPage.locator("h1")).toHaveText(vaccination.title);
  expect(decodeQrCode(await pdfPage.locator("svg").screenshot())).toBe(
    vaccination.payload.certificateQr,
  );
});

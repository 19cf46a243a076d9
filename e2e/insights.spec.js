import { buildVaccination } from "../dev/testing/fixtures";
import { printSharedPdf } from "./support/pdf";
import { decodeQrCode } from "./support/qrCode";
import { enrolCitizen, ingestDocuments } from "./support/recordSystem";
import { expect, test } from "./support/test";

/** Opens a new citizen's one vaccination, and returns the page of its printed PDF. */
const printVaccination = async (app, { attachments, ...vaccination }) => {
  const citizen = await enrolCitizen();
  await ingestDocuments(citizen, [vaccination]);
  await app.link(citizen.citizenId);
  await app.openCategory("vaccination");
  await app.press(vaccination.title);
  return printSharedPdf(app, "Share as PDF");
};

test("offline, the printed summary has all twelve current medicines", async ({ app }) => {
  await app.link("c-stoyan");
  await app.setOnline(false);
  await app.press("Health summary");
  await app.press("Share as PDF");

  const pdfPage = await printSharedPdf(app, "Create and share");

  await expect(pdfPage.locator("h2:text-is('Medicines') + table tr")).toHaveCount(12);
});

test("a printed certificate decodes", async ({ app }) => {
  const vaccination = buildVaccination();

  const pdfPage = await printVaccination(app, vaccination);

  expect(decodeQrCode(await pdfPage.locator("svg").screenshot())).toBe(
    vaccination.payload.certificateQr,
  );
});

test("markup in a printed title stays text", async ({ app }) => {
  const title = "<i>Tetanus</i> & more";

  const pdfPage = await printVaccination(app, buildVaccination({ title }));

  await expect(pdfPage.locator("h1")).toHaveText(title);
});

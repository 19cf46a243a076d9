import { JPEG_CONTENT, PDF_CONTENT, openDocumentWithFiles } from "../support/attachments";
import { expect, test } from "../support/test";

test("attachments", async ({ app, capture, page }) => {
  const { t } = app;
  await openDocumentWithFiles(app, {
    "Lab report.pdf": PDF_CONTENT,
    "Blood_smear_microscopy_2025-03-04.jpg": JPEG_CONTENT,
    "Consultation.pdf": PDF_CONTENT.subarray(0, 90_000),
  });
  await app.press("Lab report");
  await expect(app.getText(t("attachments.statuses.saved"))).toBeVisible();
  await page.route(/\/attachments\//, (route) => route.abort());
  await app.press("Consultation");
  await expect(app.getText(t("attachments.errors.unreachable"))).toBeVisible();
  await page.route(/\/attachments\//, () => {});
  await app.press("Blood smear");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("attachments", { isWholePage: true });
});

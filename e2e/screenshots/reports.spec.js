import { buildLabResult, buildPrescription, buildVaccination } from "../../dev/testing/fixtures";
import { enrolCitizen, ingestDocuments, recordSystem } from "../support/recordSystem";
import { expect, test } from "../support/test";

const WHOLE_PAGE = { isWholePage: true };
const COMMENT = "We were abroad that week and Nikola saw no doctor.";
const DOCUMENTS = [
  buildLabResult({
    type: "examination",
    title: "Paediatric examination",
    issuedAt: "2026-12-03T09:00:00Z",
    issuerName: "Dr Marinov",
    facilityName: "Northside Practice",
    status: "completed",
    diagnosisCodes: [],
    payload: { reason: "Cough for three days" },
  }),
  buildPrescription(),
  buildVaccination(),
  buildLabResult(),
];

/** Links a new parent, and selects the record of their child. Returns the child's documents. */
const linkParent = async (app) => {
  const child = await enrolCitizen({ displayName: "Nikola Petrov", birthDate: "2019-09-12" });
  const parent = await enrolCitizen({ childCitizenIds: [child.citizenId] });
  const documents = await ingestDocuments(child, DOCUMENTS);
  await app.link(parent.citizenId);
  await app.getControl("radio", "Nikola").click();
  return documents;
};

const openForm = async (app, { type, title }) => {
  await app.openCategory(type);
  await app.press(new RegExp(title));
  await app.press(app.t("reports.action"));
};

const fillContacts = async ({ page, t }, phone = "+359 88 123 4567") => {
  await page.getByLabel(t("contacts.phone.label")).fill(phone);
  await page.getByLabel(t("contacts.email.label")).fill("maria@example.org");
};

const returnToHome = async (app) => {
  await app.goBack();
  await app.goBack();
  await app.goBack();
};

const waitForSnackbarToClose = (page) => expect(page.getByRole("status")).toBeHidden();

test("first report", async ({ app, capture, page }) => {
  const { t } = app;
  const [examination] = await linkParent(app);
  await app.press(new RegExp(t("reports.shortcut.title")));
  await capture("reports-empty");
  await app.goBack();

  await openForm(app, examination);
  await capture("contacts-first");
  await fillContacts(app, "088 123 4567");
  await app.press(t("contacts.saveAndContinue"));
  await capture("contacts-error", WHOLE_PAGE);
  await fillContacts(app);
  await app.press(t("contacts.saveAndContinue"));
  await page.getByLabel(t("reports.form.comment")).fill(COMMENT);
  await waitForSnackbarToClose(page);
  await capture("report-form", WHOLE_PAGE);

  await app.setOnline(false);
  await app.press(t("reports.form.submit"));
  await app.press(new RegExp(t("reports.statuses.queued.label")));
  await waitForSnackbarToClose(page);
  await capture("report-queued", WHOLE_PAGE);
  await app.goBack();
  await app.goBack();
  await capture("document-reported");

  await app.goBack();
  await app.goBack();
  await app.openTab("settings");
  await app.press(new RegExp(t("contacts.title")));
  await capture("contacts-edit", WHOLE_PAGE);
});

test("reports in each state", async ({ app, capture, page }) => {
  const { t } = app;
  const [examination, prescription, vaccination, labResult] = await linkParent(app);
  await app.openTab("settings");
  await app.press(new RegExp(t("contacts.title")));
  await fillContacts(app);
  await app.press(t("common.save"));
  await app.openTab("home");

  const submitReport = async (document) => {
    await openForm(app, document);
    await page.getByLabel(t("reports.form.comment")).fill(COMMENT);
    const request = page.waitForResponse(
      (response) => response.url().endsWith("/reports") && response.status() === 201,
    );
    await app.press(t("reports.form.submit"));
    const { id } = await (await request).json();
    await returnToHome(app);
    return (status, message) => recordSystem.post(`/reports/${id}/status`, { status, message });
  };

  await (
    await submitReport(vaccination)
  )("resolvedRejected", "The clinic has a signed consent.");
  const changePrescriptionStatus = await submitReport(prescription);
  await changePrescriptionStatus("underReview");
  await changePrescriptionStatus("resolvedConfirmed", "It was issued to another patient.");
  await (
    await submitReport(examination)
  )("underReview");

  await openForm(app, labResult);
  await app.setOnline(false);
  await page.getByLabel(t("reports.form.comment")).fill(COMMENT);
  await app.press(t("reports.form.submit"));
  await recordSystem.delete(`/documents/${labResult.id}`);
  await app.setOnline(true);
  await expect(app.getText(t("reports.rejections.not_found"))).toBeVisible();
  await expect(app.getText(t("reports.statuses.underReview.label"))).toBeVisible();
  await waitForSnackbarToClose(page);
  await capture("reports", WHOLE_PAGE);

  const screens = {
    "report-form-rejected": labResult,
    "report-under-review": examination,
    "report-not-confirmed": vaccination,
  };
  for (const [name, { title }] of Object.entries(screens)) {
    await app.press(new RegExp(title));
    await capture(name, WHOLE_PAGE);
    await app.goBack();
  }
  await app.press(new RegExp(prescription.title));
  await capture("report-confirmed", WHOLE_PAGE);
  await app.press(new RegExp(prescription.title));
  await capture("document-confirmed");
});

import { buildPrescription } from "../../dev/testing/fixtures";
import { buildEntry, buildNote } from "../../dev/testing/userRecordFixtures";
import { linkOtherPhone } from "../support/otherPhone";
import { enrolCitizen, ingestDocuments } from "../support/recordSystem";
import { expect, test } from "../support/test";

const WHOLE_PAGE = { isWholePage: true };

const ENTRIES = [
  { kind: "allergy", label: "Penicillin", value: "Rash and swelling" },
  { kind: "allergy", label: "Walnuts", value: "Itchy throat" },
  { kind: "condition", label: "Iron deficiency anaemia", value: "" },
  { kind: "bloodGroup", label: "", value: "A+" },
  { kind: "emergencyContact", label: "Ivan Petrov", value: "+359877654321" },
  { kind: "measurement", label: "bloodPressure", value: "124/81", unit: "mmHg" },
  {
    kind: "measurement",
    label: "bloodPressure",
    value: "118/76",
    unit: "mmHg",
    recordedAt: "2026-05-10",
    recordedTime: "07:30",
  },
  { kind: "measurement", label: "weight", value: "63.5", unit: "kg" },
];

test("notes", async ({ app, capture, page }) => {
  const { t } = app;
  const citizen = await enrolCitizen();
  const { profileId } = citizen;
  const [prescription] = await ingestDocuments(citizen, [buildPrescription()]);
  const otherPhone = await linkOtherPhone(citizen);
  await otherPhone.push("note", [
    buildNote({ id: "1", profileId, text: "Ask about the dizziness in the mornings." }),
    buildNote({
      id: "2",
      profileId,
      text: "Ask about the dizziness, and whether to repeat the blood test.",
      conflictOfId: "1",
    }),
    buildNote({
      id: "3",
      profileId,
      documentId: prescription.id,
      text: "Take with orange juice.\nNot within two hours of coffee or milk.",
      updatedAt: "2026-06-01T16:20:00Z",
    }),
    buildNote({
      id: "4",
      profileId: "p-unlisted",
      documentId: "doc-unlisted",
      text: "The rash went away after three days.",
    }),
  ]);
  await app.link(citizen.citizenId);

  await app.press(t("notes.title"));
  await capture("notes", WHOLE_PAGE);
  await app.press("Ask about the dizziness in");
  await capture("note-two-versions", WHOLE_PAGE);
  await app.goBack();
  await app.press("Take with orange");
  await capture("note-form");
  await app.press(t("notes.delete"));
  await capture("note-delete");
  await app.press(t("common.cancel"));
  await app.goBack();
  await page.getByRole("searchbox").fill("xyz");
  await expect(app.getText(t("notes.noMatch.title"))).toBeVisible();
  await capture("notes-no-match");
});

test("no notes or entries", async ({ app, capture, page }) => {
  const { t } = app;
  await app.link((await enrolCitizen()).citizenId);

  await app.press(t("personalRecord.title"));
  await capture("personal-record-empty");
  await app.goBack();
  await app.press(t("notes.title"));
  await capture("notes-empty");
  await app.setOnline(false);
  await app.press(t("notes.add"));
  await page.getByLabel(t("notes.textLabel")).fill("Headache since Tuesday.");
  await app.press(t("common.save"));
  await expect(app.getText(t("notes.status.pending"))).toBeVisible();
  await capture("notes-offline");
});

test("personal record", async ({ app, capture, page }) => {
  const { t } = app;
  const citizen = await enrolCitizen();
  const otherPhone = await linkOtherPhone(citizen);
  await otherPhone.push(
    "entry",
    ENTRIES.map((entry, index) =>
      buildEntry({ ...entry, id: `entry-${index}`, profileId: citizen.profileId }),
    ),
  );
  await app.link(citizen.citizenId);

  await app.press(t("personalRecord.title"));
  await capture("personal-record", WHOLE_PAGE);
  for (const [name, title] of [
    ["allergy", "Penicillin"],
    ["blood-group", /^A\+/],
    ["contact", "Ivan Petrov"],
    ["blood-pressure", t("personalRecord.presets.bloodPressure")],
  ]) {
    await app.press(title);
    await capture(`entry-${name}`, WHOLE_PAGE);
    await app.goBack();
  }
  await app.press(t("personalRecord.add"));
  await capture("entry-kinds");
  await app.press(t("personalRecord.kinds.measurement.singular"));
  await page.getByRole("textbox").fill("935");
  await app.press(t("common.save"));
  await capture("entry-weight-error", WHOLE_PAGE);
});

import { buildHemoglobinResult } from "../../dev/testing/recordFixtures";
import { buildEntry, buildNote } from "../../dev/testing/userRecordFixtures";
import { printSharedPdf } from "../support/pdf";
import { enrolCitizen, ingestDocuments } from "../support/recordSystem";
import { expect, test } from "../support/test";

const WHOLE_PAGE = { isWholePage: true };
const VERSION = { revision: 1, versionVector: {} };

const getPdfPath = (name) =>
  `screenshots/${test.info().project.name.replace("screenshots-", "")}/${name}.pdf`;

const searchTimeline = (app, query) =>
  app.getControl("searchbox", app.t("timeline.search")).fill(query);

test("timeline, trend and summary", async ({ app, capture }) => {
  await app.link("c-maria");
  await app.getText(app.t("comingUp.title")).evaluate((element) => element.scrollIntoView());
  await capture("coming-up");

  await app.openTab("timeline");
  await capture("timeline");
  await searchTimeline(app, "zzz");
  await expect(app.getText(app.t("documents.list.noMatchTitle"))).toBeVisible();
  await capture("timeline-no-match");
  await searchTimeline(app, "hemoglobin");
  await app.getControl("radio", app.t("documents.types.labResult.plural")).click();
  await capture("timeline-search");

  await app.press(/\d{4}/);
  await printSharedPdf(app, app.t("sharing.share"), getPdfPath("lab-result"));
  await app.press("Hemoglobin");
  await expect(app.getText(app.t("trends.results.title"))).toBeVisible();
  await capture("trend");

  await app.goBack();
  await app.goBack();
  await app.openTab("home");
  await app.press(app.t("summary.title"));
  await capture("summary");
  await app.press(app.t("sharing.share"));
  await capture("summary-sharing", WHOLE_PAGE);
});

test("summary with twelve medicines", async ({ app, capture }) => {
  await app.link("c-stoyan");
  await app.press(app.t("summary.title"));
  await capture("summary-long", WHOLE_PAGE);
  await app.press(app.t("sharing.share"));
  await printSharedPdf(app, app.t("sharing.create"), getPdfPath("summary"));
});

test("empty timeline and summary", async ({ app, capture }) => {
  await app.link("c-empty");
  await app.openTab("timeline");
  await capture("timeline-empty");
  await app.openTab("home");
  await app.press(app.t("summary.title"));
  await capture("summary-empty");
});

test("unusual trends", async ({ app, capture }) => {
  const citizen = await enrolCitizen();
  const ferritin = { name: "Ferritin", value: 9.5, unit: "µg/L", refLow: 15 };
  const latest = buildHemoglobinResult("2025-09-01", { value: 125, refLow: 130, refHigh: 170 });
  latest.payload.analytes.push(ferritin);
  const documents = [
    buildHemoglobinResult("2024-11-01", { value: 125 }),
    buildHemoglobinResult("2025-01-10", { value: 125 }),
    buildHemoglobinResult("2025-05-10", { value: "<50" }),
    latest,
  ];
  await ingestDocuments(
    citizen,
    documents.map(({ attachments, ...document }) => document),
  );
  await app.link(citizen.citizenId);
  await app.openCategory("labResult");
  await app.press(/\d{4}/);

  await app.press("Hemoglobin");
  await capture("trend-changed-range");
  await app.goBack();
  await app.press("Ferritin");
  await capture("trend-one-point");
});

test("own entries", async ({ app, capture, page }) => {
  const { citizenId, profileId } = await enrolCitizen();
  const reading = { kind: "measurement", label: "bloodPressure", unit: "mmHg" };
  const entries = [
    buildEntry({ label: "Walnuts", value: "Itchy throat", recordedAt: "2025-02-01" }),
    buildEntry({ ...reading, value: "142/91", recordedAt: "2025-03-01" }),
    buildEntry({ ...reading, value: "135/88", recordedAt: "2025-03-04" }),
    buildEntry({ ...reading, value: "124/79", recordedAt: "2025-03-15", recordedTime: "08:30" }),
  ];
  const records = {
    entries: entries.map((entry, index) => ({
      ...entry,
      id: `entry-${index}`,
      profileId,
      ...VERSION,
    })),
    notes: [buildNote({ profileId, text: "Ask about green tea", ...VERSION })],
  };
  await page.route(/\/sync$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...records } });
  });
  await app.link(citizenId);

  await app.press(app.t("home.search"));
  await expect(app.getControl("searchbox", app.t("timeline.search"))).toBeFocused();
  await searchTimeline(app, "tea");
  await expect(app.getText(app.t("timeline.notes"))).toBeVisible();
  await capture("timeline-notes");

  await app.openTab("home");
  await app.press(app.t("summary.title"));
  await capture("summary-self-entered");
  await app.press(app.t("summary.editOwnEntries"));
  await app.press(app.t("personalRecord.history"));
  await capture("trend-measurement");
});

test("long trend", async ({ app, capture }) => {
  await app.link("c-large");
  await app.openCategory("labResult");
  await app.press(/\d{4}/);
  await app.press(new RegExp(app.t("analytes.range.label", { range: "" })));
  await expect(app.getControl("radio", app.t("trends.periods.year"))).toBeVisible();
  await capture("trend-long");
});

import axios from "axios";

import { buildLabResult } from "../dev/testing/fixtures";
import { FAKE_RECORD_SYSTEM_URL } from "./support/environment";
import { enrolCitizen, ingestDocuments, recordSystem } from "./support/recordSystem";
import { expect, test } from "./support/test";

const getDeliveredReports = async (documentId) => {
  const { data } = await axios.get(`${FAKE_RECORD_SYSTEM_URL}/api/reports`);
  return data.items.filter((report) => report.documentId === documentId);
};

test("a child's report goes from offline to its decision", async ({ app, page }) => {
  const child = await enrolCitizen({ displayName: "Nikola Petrov" });
  const parent = await enrolCitizen({ childCitizenIds: [child.citizenId] });
  const [document] = await ingestDocuments(child, [buildLabResult()]);
  await app.link(parent.citizenId);

  await test.step("the report is queued offline", async () => {
    await app.setOnline(false);
    await app.getControl("radio", "Nikola").click();
    await app.openCategory("labResult");
    await app.press(/Complete blood count/);
    await app.press("Report as not performed");
    await page.getByLabel("Phone number").fill("00359 88 123 4567");
    await page.getByLabel("E-mail address").fill("maria@example.org");
    await app.press("Save and continue");
    await page.getByLabel("Comment (optional)").fill("We were abroad that week.");
    await app.press("Submit");
    await app.press(/Queued/);
  });

  await test.step("it reaches the record system on reconnection", async () => {
    await app.setOnline(true);
    await expect(app.getControl("heading", "Your report has been sent")).toBeVisible();
    await expect
      .poll(() => getDeliveredReports(document.id))
      .toMatchObject([
        {
          profileId: child.profileId,
          submittedByCitizenId: parent.citizenId,
          contactPhone: "+359881234567",
          comment: "We were abroad that week.",
        },
      ]);
  });

  await test.step("each status appears in the open app", async () => {
    const [{ id }] = await getDeliveredReports(document.id);
    await recordSystem.post(`/reports/${id}/status`, { status: "underReview" });
    await expect(app.getControl("heading", "Your report is being checked")).toBeVisible();

    const decision = { status: "resolvedConfirmed", message: "The lab has no such sample." };
    await recordSystem.post(`/reports/${id}/status`, decision);
    await expect(app.getText(decision.message)).toBeVisible();
  });

  await test.step("the document is marked", async () => {
    await app.press(/Complete blood count/);
    await expect(app.getText("Did not take place")).toBeVisible();
  });
});

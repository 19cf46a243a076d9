import { randomUUID } from "node:crypto";

import { buildLabResult } from "../dev/testing/fixtures";
import { FAKE_RECORD_SYSTEM_URL } from "./support/environment";
import { linkHttpClient } from "./support/otherPhone";
import { enrolCitizen, ingestDocuments, recordSystem } from "./support/recordSystem";
import { expect, test } from "./support/test";

/** Reports a new document from another phone of `citizen`, with `title` as the document's. */
const submitReport = async (citizen, title) => {
  const [document] = await ingestDocuments(citizen, [buildLabResult({ title })], {
    sendNotifications: false,
  });
  const phone = await linkHttpClient(citizen);
  await phone.put("/contacts", { phone: "+359881234567", email: "maria@example.org" });
  await phone.post("/reports", { id: randomUUID(), documentId: document.id, comment: "" });
};

const openDevPage = async (context) => {
  const devPage = await context.newPage();
  await devPage.goto(FAKE_RECORD_SYSTEM_URL);
  return devPage;
};

/** The dev page lists only demo citizens, whose records other tests read. */
const deleteDocumentByTitle = async (citizenId, title) => {
  const { items } = (await (await linkHttpClient({ citizenId })).get("/notifications")).data;
  await recordSystem.delete(`/documents/${items.find((item) => item.title === title).targetId}`);
};

test("the open app follows a document from its issue on the dev page to its deletion", async ({
  app,
  context,
}) => {
  const title = `Check-up ${randomUUID()}`;
  await app.link("c-maria");
  await app.openTab("notifications");
  const devPage = await openDevPage(context);

  await devPage.getByLabel("Patient").selectOption("p-2");
  await devPage.getByLabel("Title (optional)").fill(title);
  await devPage.getByRole("button", { name: "Issue document" }).click();
  await app.press(new RegExp(`^Unread, New .*${title}`));

  await expect(app.getControl("heading", title)).toBeVisible();
  await deleteDocumentByTitle("c-maria", title);
  await expect(app.getText(app.t("documents.missing.title"))).toBeVisible();
});

test("the open app shows a status that the dev page gives a report", async ({ app, context }) => {
  const citizen = await enrolCitizen();
  const title = `Blood count ${randomUUID()}`;
  await submitReport(citizen, title);
  await app.link(citizen.citizenId);
  await app.openTab("notifications");
  const report = (await openDevPage(context)).getByRole("article").filter({ hasText: title });

  await report.getByLabel("Message to the citizen").fill("We have asked the laboratory.");
  await report.getByRole("button", { name: "Start review" }).click();
  await app.press("Unread, Your report is under review");

  await expect(app.getText("We have asked the laboratory.")).toBeVisible();
});

test("the open app unlinks when its device is revoked", async ({ app }) => {
  const { citizenId } = await enrolCitizen();
  await app.link(citizenId);

  await recordSystem.delete(`/citizens/${citizenId}/devices`);

  await expect(app.getText("This device was disconnected")).toBeVisible();
});

test("live updates resume after the network returns", async ({ app }) => {
  const citizen = await enrolCitizen();
  await app.link(citizen.citizenId);
  await app.setOnline(false);
  await expect(app.getText("Offline")).toBeVisible();
  await app.setOnline(true);
  await expect(app.getText("Offline")).toBeHidden();

  await ingestDocuments(citizen, [buildLabResult()]);

  await expect(app.getControl("tab", "Notifications, 1 unread")).toBeVisible();
});

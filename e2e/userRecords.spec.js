import { buildNote } from "../dev/testing/userRecordFixtures";
import { linkOtherPhone } from "./support/otherPhone";
import { enrolCitizen } from "./support/recordSystem";
import { expect, test } from "./support/test";

test("a note that two phones edit is kept in both versions", async ({ app, page }) => {
  const citizen = await enrolCitizen();
  const otherPhone = await linkOtherPhone(citizen);
  const { notes } = await otherPhone.push("note", [buildNote({ profileId: citizen.profileId })]);
  await app.link(citizen.citizenId);
  await app.setOnline(false);
  await app.press("Medical notes");
  await app.press("Take after food");
  await page.getByLabel("Your note").fill("From this phone");
  await app.press("Save");
  await expect(app.getText("Waiting to sync")).toBeVisible();

  await otherPhone.push("note", [{ ...notes[0], text: "From the other phone" }]);
  await app.setOnline(true);

  await expect(app.getControl("button", "From this phone")).toContainText("Two versions");
  await expect(app.getControl("button", "From the other phone")).toContainText("Two versions");
});

import { execFileSync } from "node:child_process";

import { buildLabResult, buildPrescription } from "../dev/testing/fixtures";
import { DATABASE_URL } from "./support/environment";
import { linkHttpClient } from "./support/otherPhone";
import { enrolCitizen, ingestDocuments } from "./support/recordSystem";
import { expect, test } from "./support/test";

const dumpDatabase = () =>
  execFileSync("pg_dump", ["--clean", "--if-exists", DATABASE_URL], { maxBuffer: Infinity });

const restoreDatabase = (dump) => {
  execFileSync("psql", ["--set=ON_ERROR_STOP=1", "--single-transaction", DATABASE_URL], {
    input: dump,
  });
  execFileSync(".venv/bin/python", ["-m", "gateway.cli", "reset-sync-epoch"], {
    cwd: "server",
    env: { ...process.env, DATABASE_URL },
  });
};

const fetchNoteTexts = async (http) => {
  const { data } = await http.post("/sync", { installationId: "reader", changes: [] });
  return data.notes.map(({ text }) => text);
};

test("after a restore, the phone converges and pushes back its newer note", async ({
  app,
  page,
}) => {
  const citizen = await enrolCitizen();
  await ingestDocuments(citizen, [buildLabResult()]);
  const otherPhone = await linkHttpClient(citizen);
  await app.link(citizen.citizenId);
  const dump = dumpDatabase();
  await ingestDocuments(citizen, [buildPrescription()]);
  await expect(app.getControl("button", "Prescriptions, 1 document")).toBeVisible();
  await app.press("Medical notes");
  await app.press("Add note");
  await page.getByRole("textbox", { name: "Your note" }).fill("Written after the backup");
  await app.press("Save");
  await expect.poll(() => fetchNoteTexts(otherPhone)).toEqual(["Written after the backup"]);
  await app.goBack();
  await app.setOnline(false);

  restoreDatabase(dump);
  expect(await fetchNoteTexts(otherPhone)).toEqual([]);
  await app.setOnline(true);

  await expect.poll(() => fetchNoteTexts(otherPhone)).toEqual(["Written after the backup"]);
  await expect(app.getControl("button", "Prescriptions, 0 documents")).toBeVisible();
  await expect(app.getControl("button", "Lab results, 1 document")).toBeVisible();
});

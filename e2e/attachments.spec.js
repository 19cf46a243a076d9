import { buffer } from "node:stream/consumers";

import { PDF_CONTENT, openDocumentWithFiles } from "./support/attachments";
import { expect, test } from "./support/test";

const openFile = async (app, title) => {
  const download = app.page.waitForEvent("download");
  await app.press(title);
  return buffer(await (await download).createReadStream());
};

test("an attachment that was opened once opens offline", async ({ app }) => {
  await openDocumentWithFiles(app, { "Lab report.pdf": PDF_CONTENT });
  await openFile(app, "Lab report");
  await app.setOnline(false);

  const content = await openFile(app, "Lab report");

  expect(content.equals(PDF_CONTENT)).toBe(true);
});

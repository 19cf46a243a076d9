import { Buffer } from "node:buffer";

import { buildLabResult } from "../../dev/testing/fixtures";
import { enrolCitizen, ingestDocuments, recordSystem } from "./recordSystem";

export const PDF_CONTENT = Buffer.from("%PDF-1.7\n".padEnd(2_500_000));
export const JPEG_CONTENT = Buffer.from("\xff\xd8\xff".padEnd(340_000), "latin1");

/** Links a new citizen, and opens their one document. `files` maps its file names to content. */
export const openDocumentWithFiles = async (app, files) => {
  const citizen = await enrolCitizen();
  const [document] = await ingestDocuments(citizen, [buildLabResult()]);
  for (const [fileName, content] of Object.entries(files)) {
    const form = new FormData();
    form.append("file", new Blob([content]), fileName);
    await recordSystem.post(`/documents/${document.id}/attachments`, form);
  }
  await app.link(citizen.citizenId);
  await app.openCategory("labResult");
  await app.press(document.title);
};

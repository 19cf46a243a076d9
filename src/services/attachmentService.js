import { GatewayError } from "./gatewayClient";

/** Resolves to the file's bytes. `onProgress` receives the fraction that has arrived. */
export const fetchAttachment = async (gateway, { documentId, attachment, onProgress }) => {
  const data = await gateway.request({
    url: `/documents/${encodeURIComponent(documentId)}/attachments/${attachment.id}`,
    responseType: "arraybuffer",
    expectedContentType: attachment.contentType,
    onDownloadProgress: ({ loaded }) => onProgress(Math.min(loaded / attachment.byteCount, 1)),
  });
  // A proxy can end a response early without an error.
  if (data.byteLength !== attachment.byteCount) throw new GatewayError({ code: "unreachable" });
  return new Uint8Array(data);
};

import { fetchAttachment } from "../../services/attachmentService";
import { GatewayError } from "../../services/gatewayClient";
import { getAttachmentFileName } from "../documents/documentCache";
import { selectDocument } from "../documents/documentSelectors";

export const hasOfflineCopy =
  (profileId, attachmentId) =>
  (dispatch, getState, { storage }) =>
    storage.hasProfileFile(profileId, getAttachmentFileName(attachmentId)).catch(() => false);

/**
 * Resolves to `{ bytes, isSaved }`, from the offline copy or else from the gateway. `isSaved` is
 * false if the offline copy could not be written.
 */
export const loadAttachment =
  ({ document: { id: documentId, profileId }, attachment, onProgress }) =>
  async (dispatch, getState, { gateway, storage }) => {
    const fileName = getAttachmentFileName(attachment.id);
    const storedBytes = await storage.readProfileFile(profileId, fileName).catch(() => null);
    if (storedBytes) return { bytes: storedBytes, isSaved: true };

    onProgress(0);
    const bytes = await fetchAttachment(gateway, { documentId, attachment, onProgress });
    // A sync or an unlink during the download can have removed the document and its files.
    if (!selectDocument(getState(), profileId, documentId)) {
      throw new GatewayError({ code: "not_found" });
    }
    try {
      await storage.writeProfileFile(profileId, fileName, bytes);
      return { bytes, isSaved: true };
    } catch {
      return { bytes, isSaved: false };
    }
  };

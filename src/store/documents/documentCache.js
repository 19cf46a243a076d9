import { decodeJson, encodeJson } from "../../services/storage/json";
import { selectProfiles } from "../profiles/profilesSlice";
import { documentCacheReplaced } from "./documentsSlice";

const CACHE_FILE_NAME = "documents-v1";

/** The name of an attachment's offline copy, among its profile's files. */
export const getAttachmentFileName = (attachmentId) => `attachment/${attachmentId}`;

export const restoreDocuments =
  () =>
  async (dispatch, getState, { storage }) => {
    for (const { id: profileId } of selectProfiles(getState())) {
      // A cache that cannot be read is downloaded again by the next sync.
      const bytes = await storage.readProfileFile(profileId, CACHE_FILE_NAME).catch(() => null);
      if (bytes) dispatch(documentCacheReplaced({ profileId, cache: decodeJson(bytes) }));
    }
  };

const listFileNames = ({ items }) => [
  CACHE_FILE_NAME,
  ...items.flatMap(({ attachments }) => attachments.map(({ id }) => getAttachmentFileName(id))),
];

/** Writes `cache`, shows it, and deletes the attachments that it no longer lists. */
export const saveDocumentCache =
  (profileId, cache) =>
  async (dispatch, getState, { storage }) => {
    try {
      await storage.writeProfileFile(profileId, CACHE_FILE_NAME, encodeJson(cache));
      dispatch(documentCacheReplaced({ profileId, cache }));
      await storage.retainProfileFiles(profileId, listFileNames(cache));
    } catch (error) {
      // The documents stay readable for now, and the next sync repeats the write and the deletion.
      dispatch(documentCacheReplaced({ profileId, cache: { ...cache, isUnsaved: true } }));
      throw error;
    }
  };

import { fetchDocumentPage } from "../../services/documentService";
import { downloadProgressed } from "../sync/syncStatusSlice";
import { saveDocumentCache } from "./documentCache";
import { selectDocumentCache } from "./documentSelectors";

const EMPTY_CACHE = { items: [], cursor: 0, isComplete: false };

// Datetimes are served in UTC, so they sort as text.
const compareNewestFirst = (first, second) => {
  if (first.issuedAt === second.issuedAt) return first.id < second.id ? -1 : 1;
  return first.issuedAt > second.issuedAt ? -1 : 1;
};

const applyPage = (documentsById, { items, deletedIds }) => {
  const fetchedAt = new Date().toISOString();
  for (const document of items) documentsById.set(document.id, { ...document, fetchedAt });
  for (const documentId of deletedIds) documentsById.delete(documentId);
};

/** Downloads the profile's changes up to `revision`, and writes its cache once. */
export const pullDocuments =
  ({ profileId, revision, syncEpoch }) =>
  async (dispatch, getState, { gateway }) => {
    const stored = selectDocumentCache(getState(), profileId);
    const base = stored?.syncEpoch === syncEpoch ? stored : EMPTY_CACHE;
    if (base.isComplete && base.cursor >= revision && !base.isUnsaved) return;

    const documentsById = new Map(base.items.map((document) => [document.id, document]));
    let cursor = base.cursor;
    const saveDownloaded = (isComplete) => {
      const items = [...documentsById.values()].sort(compareNewestFirst);
      return dispatch(saveDocumentCache(profileId, { items, cursor, syncEpoch, isComplete }));
    };

    try {
      let page;
      do {
        page = await fetchDocumentPage(gateway, { profileId, since: cursor });
        applyPage(documentsById, page);
        cursor = page.nextCursor;
        const fraction = cursor < revision ? cursor / revision : 1;
        dispatch(downloadProgressed({ profileId, documentCount: documentsById.size, fraction }));
      } while (page.hasMore);
    } catch (error) {
      // Keeps the pages received so far, unless they would replace a whole record of an old epoch.
      const canResume = cursor > base.cursor && (base === stored || !stored?.isComplete);
      if (canResume) await saveDownloaded(base.isComplete);
      throw error;
    }
    await saveDownloaded(true);
  };

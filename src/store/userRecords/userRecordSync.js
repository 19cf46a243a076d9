import { MAX_CHANGE_COUNT, postChanges } from "../../services/userRecordService";
import { selectLink } from "../link/linkSlice";
import {
  pagesReceived,
  restoreDetected,
  selectPendingChanges,
  selectPendingUserRecordCount,
  selectUserRecordState,
} from "./userRecordsSlice";

/**
 * Sends `changes` and stores what follows the cursor. Resolves to false if the gateway has been
 * restored. Each response is checked for that, because a push precedes GET /revisions.
 */
const exchangeRecords =
  (changes) =>
  async (dispatch, getState, { gateway }) => {
    const { installationId } = selectLink(getState());
    const { cursor, syncEpoch } = selectUserRecordState(getState());

    const pages = [await postChanges(gateway, { since: cursor, installationId, changes })];
    while (pages.at(-1).hasMore) {
      const since = pages.at(-1).nextCursor;
      pages.push(await postChanges(gateway, { since, installationId, changes: [] }));
    }

    const expectedEpoch = syncEpoch ?? pages[0].syncEpoch;
    const isSameEpoch = pages.every((page) => page.syncEpoch === expectedEpoch);
    dispatch(isSameEpoch ? pagesReceived(pages) : restoreDetected(pages.at(-1).syncEpoch));
    return isSameEpoch;
  };

/** Exchanges batches until nothing is pending; with nothing pending, it only pulls. */
const syncUserRecords =
  () =>
  async (dispatch, getState, { persistence }) => {
    let isCurrent = false;
    while (!isCurrent || selectPendingUserRecordCount(getState()) > 0) {
      const changes = selectPendingChanges(getState());
      // A sequence number that is sent but not on disk could be used again for another edit.
      if (changes.length > 0) await persistence.flush();
      if (changes === selectPendingChanges(getState())) {
        isCurrent = await dispatch(exchangeRecords(changes.slice(0, MAX_CHANGE_COUNT)));
      }
    }
  };

export const pushUserRecords = () => async (dispatch, getState) => {
  if (selectPendingUserRecordCount(getState()) > 0) await dispatch(syncUserRecords());
};

// A pull carries the pending changes too, so that a conflict copy never precedes its result.
export const pullUserRecords = syncUserRecords;

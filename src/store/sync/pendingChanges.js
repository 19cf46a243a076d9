import { selectPendingContactCount } from "../contacts/contactsSlice";
import { selectPendingReadCount } from "../notifications/notificationsSlice";
import { selectQueuedReportCount, selectUnsentReportCount } from "../reports/reportsSlice";
import {
  selectPendingUserRecordCount,
  selectUnsyncedUserRecordCount,
} from "../userRecords/userRecordsSlice";

/** True while the next sync has something to push. */
export const selectHasChangesToPush = (state) =>
  [
    selectPendingContactCount,
    selectQueuedReportCount,
    selectPendingUserRecordCount,
    selectPendingReadCount,
  ].some((selectCount) => selectCount(state) > 0);

/** Counts what the user wrote and only this phone holds, which an unlink would lose. */
export const selectUnsyncedChangeCount = (state) =>
  selectPendingContactCount(state) +
  selectUnsentReportCount(state) +
  selectUnsyncedUserRecordCount(state);

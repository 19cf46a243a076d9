import { getErrorCode } from "../../services/gatewayClient";
import { fetchRevisions } from "../../services/revisionService";
import { SECRETS } from "../../services/storage/encryptedStorage";
import { syncEpochChanged } from "../actions";
import { pullContacts, pushContacts } from "../contacts/contactSync";
import { pullDocuments } from "../documents/documentSync";
import { selectIsLinked } from "../link/linkSlice";
import { pullNotifications, pushReadStatus } from "../notifications/notificationSync";
import { selectProfiles } from "../profiles/profilesSlice";
import { pullProfiles } from "../profiles/profileSync";
import { pullReports, pushReports } from "../reports/reportSync";
import { selectLaunchStatus } from "../session/sessionSlice";
import { pullUserRecords, pushUserRecords } from "../userRecords/userRecordSync";
import { pullCompleted, selectLastSync, syncEpochReceived } from "./lastSyncSlice";
import { syncEnded, syncStarted, syncStepFailed } from "./syncStatusSlice";

const SYNC_TASK_PRIORITY = -1;

/** Runs each thunk even if an earlier one fails, and returns the errors. */
const runSteps = async (dispatch, steps) => {
  const errors = [];
  for (const step of steps) {
    try {
      await dispatch(step);
    } catch (error) {
      errors.push(error);
      dispatch(syncStepFailed(getErrorCode(error)));
    }
  }
  return errors;
};

// Contacts go first, because the gateway accepts a report only from a citizen who has them.
const pushChanges = (dispatch) =>
  runSteps(dispatch, [pushContacts(), pushReports(), pushUserRecords(), pushReadStatus()]);

const readRevisions =
  () =>
  async (dispatch, getState, { gateway, storage }) => {
    const { deviceCredential, ...revisions } = await fetchRevisions(gateway);
    if (deviceCredential) {
      await storage.writeSecret(SECRETS.credential, deviceCredential);
      if (gateway.getCredential()) gateway.setCredential(deviceCredential);
    }
    return revisions;
  };

const pullChanges = (revisions) => async (dispatch, getState) => {
  const { profileRevisions, syncEpoch } = revisions;
  const revisionsJson = JSON.stringify(revisions);
  const hasChanges = revisionsJson !== selectLastSync(getState()).revisionsJson;

  const errors = await runSteps(dispatch, hasChanges ? [pullProfiles()] : []);
  const documentSteps = selectProfiles(getState())
    .filter(({ id }) => id in profileRevisions)
    .map(({ id }) => pullDocuments({ profileId: id, revision: profileRevisions[id], syncEpoch }));
  const citizenSteps = [pullContacts(), pullReports(), pullUserRecords(), pullNotifications()];
  errors.push(
    ...(await runSteps(dispatch, [...documentSteps, ...(hasChanges ? citizenSteps : [])])),
  );

  if (errors.length === 0) {
    dispatch(pullCompleted({ revisionsJson, syncedAt: new Date().toISOString() }));
  }
  return errors;
};

const exchangeChanges =
  () =>
  async (dispatch, getState, { persistence }) => {
    const errors = await pushChanges(dispatch);
    const revisions = await dispatch(readRevisions());

    const knownEpoch = selectLastSync(getState()).syncEpoch;
    dispatch(syncEpochReceived(revisions.syncEpoch));
    if (knownEpoch !== null && knownEpoch !== revisions.syncEpoch) {
      dispatch(syncEpochChanged());
      errors.push(...(await pushChanges(dispatch)));
    }

    errors.push(...(await dispatch(pullChanges(revisions))));
    await persistence.flush();
    return errors;
  };

const runSync = () => async (dispatch, getState) => {
  if (selectLaunchStatus(getState()) !== "ready" || !selectIsLinked(getState())) return;
  dispatch(syncStarted());
  const [error] = await dispatch(exchangeChanges()).catch((failure) => [failure]);
  dispatch(syncEnded(error ? getErrorCode(error) : null));
};

/**
 * Pushes pending changes and pulls new ones. Never rejects: the outcome is in `syncStatus`.
 * Calls made while a sync runs share one further sync.
 */
export const synchronize =
  () =>
  (dispatch, getState, { taskQueue }) => {
    const options = { priority: SYNC_TASK_PRIORITY };
    if (taskQueue.sizeBy(options) === 0) taskQueue.add(() => dispatch(runSync()), options);
    return taskQueue.onIdle();
  };

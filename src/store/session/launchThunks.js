import { SECRETS } from "../../services/storage/encryptedStorage";
import { slicesReplaced } from "../actions";
import { restoreDocuments } from "../documents/documentCache";
import { selectIsLinked } from "../link/linkSlice";
import { restorePin } from "../lock/pinThunks";
import { launchStatusChanged, selectLaunchStatus } from "./sessionSlice";

const restoreState = () => async (dispatch, getState, services) => {
  const { storage, persistence, gateway, temporaryFiles } = services;
  const storedSlices = await storage.open();
  dispatch(slicesReplaced(storedSlices));
  if (selectIsLinked(getState())) {
    gateway.setCredential(await storage.readSecret(SECRETS.credential));
    await dispatch(restorePin());
    await dispatch(restoreDocuments());
  }
  // A file that cannot be deleted must not block the record. The next launch tries again.
  await temporaryFiles.clear().catch(() => {});
  // Writing starts only after every read has succeeded, so a failed read overwrites nothing.
  persistence.start(getState(), storedSlices);
};

/** Restores the store from the phone, once. After a failure it can be dispatched again. */
export const launchApp =
  () =>
  (dispatch, getState, { taskQueue }) =>
    taskQueue.add(async () => {
      if (selectLaunchStatus(getState()) === "ready") return;
      dispatch(launchStatusChanged("loading"));
      try {
        await dispatch(restoreState());
        dispatch(launchStatusChanged("ready"));
      } catch {
        dispatch(launchStatusChanged("failed"));
      }
    });

import { createId } from "../../services/ids";
import { createLink, deleteLink } from "../../services/linkService";
import { SECRETS } from "../../services/storage/encryptedStorage";
import { stateErased } from "../actions";
import { saveChange } from "../saveChange";
import { launchStatusChanged, selectLaunchStatus } from "../session/sessionSlice";
import { synchronize } from "../sync/synchronize";
import { deviceLinked, selectLink } from "./linkSlice";

const eraseDevice =
  ({ wasRevoked }) =>
  (dispatch, getState, { gateway, storage, persistence, temporaryFiles, taskQueue }) => {
    // Aborts the running sync, so that the queue reaches the erase at once and nothing follows it.
    gateway.setCredential(null);
    return taskQueue.add(async () => {
      await persistence.stop();
      dispatch(stateErased({ wasRevoked }));
      try {
        await storage.erase();
        await temporaryFiles.clear();
        persistence.start(getState(), {});
        await persistence.flush();
        dispatch(launchStatusChanged("ready"));
      } catch {
        dispatch(launchStatusChanged("failed"));
      }
    });
  };

export const handleRevocation = () => eraseDevice({ wasRevoked: true });

/** Erases the phone at once, while telling the gateway once if it can be reached. */
export const unlinkDevice =
  () =>
  async (dispatch, getState, { gateway }) => {
    const credential = gateway.getCredential();
    const erasure = dispatch(eraseDevice({ wasRevoked: false }));
    if (credential) deleteLink(gateway, credential).catch(() => {});
    await erasure;
  };

/** Resolves to the citizen id. Linking as the same citizen keeps the data; as another, erases it. */
export const linkDevice = (payload) => async (dispatch, getState, services) => {
  const { gateway, storage, cipher, deviceInfo, taskQueue } = services;
  const { deviceCredential, ...link } = await createLink(gateway, {
    payload,
    deviceName: deviceInfo.modelName,
  });

  const previousCitizenId = selectLink(getState()).citizenId;
  if (previousCitizenId !== null && previousCitizenId !== link.citizenId) {
    await dispatch(unlinkDevice());
  }
  await taskQueue.add(async () => {
    // The next launch would otherwise open the previous citizen's data with this credential.
    if (selectLaunchStatus(getState()) !== "ready") throw new Error("The storage was not erased");
    await storage.writeSecret(SECRETS.credential, deviceCredential);
    gateway.setCredential(deviceCredential);
    const installationId = selectLink(getState()).installationId ?? createId(cipher);
    await dispatch(saveChange(deviceLinked({ ...link, installationId })));
  });
  dispatch(synchronize());
  return link.citizenId;
};

import { createId } from "../../services/ids";
import { SECRETS } from "../../services/storage/encryptedStorage";
import { getRemainingLockout } from "../../utils/lockRules";
import { selectIsLinked } from "../link/linkSlice";
import { appLocked, pinRecordChanged } from "./lockSlice";

const NO_FAILURES = { failureCount: 0, lastFailureTime: null };

const omitSecrets = ({ salt, verifier, ...record }) => record;

const readPinRecord = async (storage) => JSON.parse(await storage.readSecret(SECRETS.pin));

const writePinRecord =
  (record) =>
  async (dispatch, getState, { storage }) => {
    // A revocation can erase the phone while a PIN is being hashed.
    if (!selectIsLinked(getState())) return;
    await storage.writeSecret(SECRETS.pin, JSON.stringify(record));
    if (selectIsLinked(getState())) dispatch(pinRecordChanged(omitSecrets(record)));
  };

export const restorePin =
  () =>
  async (dispatch, getState, { storage }) => {
    const record = await readPinRecord(storage);
    if (record) {
      dispatch(pinRecordChanged(omitSecrets(record)));
      dispatch(appLocked());
    }
  };

/** `isBiometricsEnabled` is null until the user has answered the offer. */
export const setPin =
  (pin) =>
  async (dispatch, getState, { storage, cipher, biometrics }) => {
    const previous = await readPinRecord(storage);
    const isBiometricsEnabled =
      previous?.isBiometricsEnabled ?? ((await biometrics.isAvailable()) ? null : false);
    const salt = createId(cipher);
    const verifier = await cipher.hashText(salt + pin);
    await dispatch(
      writePinRecord({ salt, verifier, length: pin.length, isBiometricsEnabled, ...NO_FAILURES }),
    );
  };

const updatePinRecord =
  (changes) =>
  async (dispatch, getState, { storage }) =>
    dispatch(writePinRecord({ ...(await readPinRecord(storage)), ...changes }));

export const setBiometricsEnabled = (isBiometricsEnabled) =>
  updatePinRecord({ isBiometricsEnabled });

export const restartLockout = () => updatePinRecord({ lastFailureTime: Date.now() });

export const clearPinFailures = () => updatePinRecord(NO_FAILURES);

/** Resolves to whether `pin` is correct. During a lockout, no PIN is. */
export const verifyPin =
  (pin) =>
  async (dispatch, getState, { storage, cipher }) => {
    const record = await readPinRecord(storage);
    if (getRemainingLockout(record, Date.now()) > 0) return false;

    const isCorrect = (await cipher.hashText(record.salt + pin)) === record.verifier;
    if (isCorrect && record.failureCount === 0) return true;
    // Stored before the result is shown, so that killing the app cannot undo a failure.
    const failure = { failureCount: record.failureCount + 1, lastFailureTime: Date.now() };
    await dispatch(writePinRecord({ ...record, ...(isCorrect ? NO_FAILURES : failure) }));
    return isCorrect;
  };

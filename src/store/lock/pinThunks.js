import { createId } from "../../services/ids";
import { SECRETS } from "../../services/storage/encryptedStorage";
import { getRemainingLockout } from "../../utils/lockRules";
import { selectIsLinked } from "../link/linkSlice";
import { appLocked, pinRecordChanged, selectPin } from "./lockSlice";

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
    const hasBiometrics = await biometrics.isAvailable().catch(() => false);
    const isBiometricsEnabled = previous?.isBiometricsEnabled ?? (hasBiometrics ? null : false);
    const salt = createId(cipher);
    const verifier = await cipher.hashText(salt + pin);
    await dispatch(
      writePinRecord({ salt, verifier, length: pin.length, isBiometricsEnabled, ...NO_FAILURES }),
    );
  };

const updatePinRecord =
  (changes) =>
  async (dispatch, getState, { storage }) => {
    const record = await readPinRecord(storage);
    await dispatch(writePinRecord({ ...record, ...selectPin(getState()), ...changes }));
  };

export const setBiometricsEnabled = (isBiometricsEnabled) =>
  updatePinRecord({ isBiometricsEnabled });

/** Never rejects: if the keychain cannot be written, `changes` still apply to this process. */
const updateFailures = (changes) => async (dispatch, getState) => {
  try {
    await dispatch(updatePinRecord(changes));
  } catch {
    const pinState = selectPin(getState());
    if (pinState) dispatch(pinRecordChanged({ ...pinState, ...changes }));
  }
};

export const restartLockout = () => updateFailures({ lastFailureTime: Date.now() });

export const clearPinFailures = () => updateFailures(NO_FAILURES);

/** Resolves to whether `pin` is correct. During a lockout, no PIN is. */
export const verifyPin =
  (pin) =>
  async (dispatch, getState, { storage, cipher }) => {
    const { salt, verifier } = await readPinRecord(storage);
    const isCorrect = (await cipher.hashText(salt + pin)) === verifier;
    const pinState = selectPin(getState());
    if (getRemainingLockout(pinState, Date.now()) > 0) return false;

    if (!isCorrect) {
      // Stored before the result is shown, so that killing the app cannot undo a failure.
      const failureCount = pinState.failureCount + 1;
      await dispatch(updateFailures({ failureCount, lastFailureTime: Date.now() }));
    } else if (pinState.failureCount > 0) {
      await dispatch(clearPinFailures());
    }
    return isCorrect;
  };

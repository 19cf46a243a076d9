import { createStore } from "../../src/store/createStore";
import { linkDevice } from "../../src/store/link/linkThunks";
import { setBiometricsEnabled, setPin } from "../../src/store/lock/pinThunks";
import { launchApp } from "../../src/store/session/launchThunks";
import { synchronize } from "../../src/store/sync/synchronize";
import { PAIRING_PAYLOAD, PIN } from "./fixtures";
import { createScenario } from "./scenario";
import { createDisk, createTestServices } from "./testServices";

const runningPhones = new Set();

/** Resolves when the phone's queued tasks and writes have ended. */
export const waitUntilIdle = ({ store }) =>
  store.dispatch(async (dispatch, getState, { taskQueue, persistence }) => {
    await taskQueue.onIdle();
    await persistence.flush().catch(() => {});
  });

/** Ends the app's process: its requests are aborted and it writes nothing more. */
export const stopPhone = async (phone) => {
  runningPhones.delete(phone);
  phone.services.gateway.setCredential(null);
  await waitUntilIdle(phone);
  await phone.store.dispatch((dispatch, getState, { persistence }) => persistence.stop());
};

export const stopAllPhones = () => Promise.all([...runningPhones].map(stopPhone));

/**
 * Creates an app process without a screen, not launched yet: `{ scenario, disk, services, store }`.
 * `fixtures` go to the fake gateway, and `services` replace the default fakes.
 */
export const createPhone = async ({ fixtures, scenario, disk = createDisk(), services } = {}) => {
  const activeScenario = scenario ?? (await createScenario(fixtures));
  const testServices = createTestServices({
    gatewayUrl: activeScenario.gatewayUrl,
    disk,
    ...services,
  });
  const phone = {
    scenario: activeScenario,
    disk,
    services: testServices,
    store: createStore(testServices),
  };
  runningPhones.add(phone);
  return phone;
};

export const launchPhone = async (options) => {
  const phone = await createPhone(options);
  await phone.store.dispatch(launchApp());
  return phone;
};

/** Creates a phone that is linked, has the PIN, is unlocked and has synced once. */
export const createLinkedPhone = async (options) => {
  const phone = await launchPhone(options);
  await phone.store.dispatch(linkDevice(PAIRING_PAYLOAD));
  await phone.store.dispatch(setPin(PIN));
  await phone.store.dispatch(setBiometricsEnabled(false));
  await waitUntilIdle(phone);
  return phone;
};

/** Stops `phone`, and launches a new process on the same disk and gateway. */
export const restartPhone = async (phone, services) => {
  await stopPhone(phone);
  return launchPhone({ scenario: phone.scenario, disk: phone.disk, services });
};

/** Applies `changes` to the fake gateway, then syncs. */
export const syncPhone = async (phone, changes) => {
  if (changes) await phone.scenario.update(changes);
  await phone.store.dispatch(synchronize());
};

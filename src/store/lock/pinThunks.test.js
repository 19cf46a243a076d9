import { PAIRING_PAYLOAD, PIN } from "../../../dev/testing/fixtures";
import { createLinkedPhone, launchPhone, restartPhone } from "../../../dev/testing/phone";
import { ALLOWED_FAILURE_COUNT } from "../../utils/lockRules";
import { linkDevice } from "../link/linkThunks";
import { selectPin } from "./lockSlice";
import { setPin, verifyPin } from "./pinThunks";

const WRONG_PIN = "0000";

const enterWrongPins = async ({ store }, count) => {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await Promise.allSettled([store.dispatch(verifyPin(WRONG_PIN))]);
  }
};

const rejectKeychainWrites = ({ disk }) =>
  jest.spyOn(disk.keychain, "set").mockRejectedValue(new Error("The disk is full"));

it("rejects the correct PIN during a lockout", async () => {
  const phone = await createLinkedPhone();

  await enterWrongPins(phone, ALLOWED_FAILURE_COUNT);

  expect(await phone.store.dispatch(verifyPin(PIN))).toBe(false);
});

it("resets the stored failure count after the correct PIN", async () => {
  const phone = await createLinkedPhone();
  await enterWrongPins(phone, 1);

  await phone.store.dispatch(verifyPin(PIN));

  expect(selectPin((await restartPhone(phone)).store.getState()).failureCount).toBe(0);
});

it("sets the PIN although the check for biometrics throws", async () => {
  const biometrics = { isAvailable: () => Promise.reject(new Error("No sensor service")) };
  const { store } = await launchPhone({ services: { biometrics } });
  await store.dispatch(linkDevice(PAIRING_PAYLOAD));

  await store.dispatch(setPin(PIN));

  expect(selectPin(store.getState())).toMatchObject({ isBiometricsEnabled: false });
});

describe("when the keychain cannot be written", () => {
  it("still starts a lockout", async () => {
    const phone = await createLinkedPhone();
    rejectKeychainWrites(phone);

    await enterWrongPins(phone, ALLOWED_FAILURE_COUNT);

    expect(await phone.store.dispatch(verifyPin(PIN))).toBe(false);
  });

  it("accepts the correct PIN after a stored failure", async () => {
    const phone = await createLinkedPhone();
    await enterWrongPins(phone, 1);

    rejectKeychainWrites(phone);

    expect(await phone.store.dispatch(verifyPin(PIN))).toBe(true);
  });
});

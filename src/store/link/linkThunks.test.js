import { waitFor } from "@testing-library/react-native";

import { CHILD, PAIRING_PAYLOAD, PARENT, buildLabResult } from "../../../dev/testing/fixtures";
import { addNote, getNoteTexts } from "../../../dev/testing/notes";
import {
  createLinkedPhone,
  restartPhone,
  syncPhone,
  waitUntilIdle,
} from "../../../dev/testing/phone";
import { createScenario } from "../../../dev/testing/scenario";
import { selectPin } from "../lock/lockSlice";
import { selectWasRevoked } from "../settings/settingsSlice";
import { selectIsLinked, selectLink } from "./linkSlice";
import { linkDevice, unlinkDevice } from "./linkThunks";

const createUsedPhone = async () => {
  const phone = await createLinkedPhone({
    fixtures: { profiles: [PARENT, CHILD], documents: [buildLabResult()] },
  });
  await addNote(phone, "Private note");
  return phone;
};

/** Returns a used phone whose next link is to another citizen. */
const createPhoneForOtherCitizen = async () => {
  const scenario = await createScenario({ profiles: [{ ...PARENT, citizenId: "c-other" }] });
  return restartPhone({ ...(await createUsedPhone()), scenario });
};

const expectErased = async (phone) => {
  await waitUntilIdle(phone);
  const { keychain, files } = phone.disk;
  const liveState = JSON.stringify(phone.store.getState());
  const storedState = JSON.stringify((await restartPhone(phone)).store.getState());

  expect(liveState + storedState).not.toMatch(/maria|petrov|blood|private/i);
  expect([...keychain.entries.keys()]).toEqual(["storageKey"]);
  expect(await files.list()).toEqual([]);
};

/** Makes the next call of `object[method]` wait, and resolves to its release function once called. */
const pauseNextCall = (object, method) =>
  new Promise((onCalled) => {
    const original = object[method];
    jest.spyOn(object, method).mockImplementationOnce(async (...parameters) => {
      await new Promise(onCalled);
      return original(...parameters);
    });
  });

describe("erasing", () => {
  it("follows a revocation", async () => {
    const phone = await createUsedPhone();

    await syncPhone(phone, { mode: "revoked" });

    await expectErased(phone);
  });

  it("replaces the storage key", async () => {
    const phone = await createUsedPhone();
    const key = await phone.disk.keychain.get("storageKey");

    await phone.store.dispatch(unlinkDevice());

    expect(await phone.disk.keychain.get("storageKey")).not.toBe(key);
  });

  it("drops a request in flight", async () => {
    const phone = await createUsedPhone();
    const previousCount = (await phone.scenario.getRequests("GET /documents")).length;
    const sync = syncPhone(phone, {
      documents: [buildLabResult({ id: "new" })],
      mode: "slow",
      modeRoute: "GET /documents",
    });
    await waitFor(async () =>
      expect(await phone.scenario.getRequests("GET /documents")).toHaveLength(previousCount + 1),
    );

    const unlinking = phone.store.dispatch(unlinkDevice());
    await phone.scenario.update({ mode: "online" });
    await Promise.all([sync, unlinking]);

    await expectErased(phone);
  });

  it.each([
    ["asyncStorage", "multiSet"],
    ["files", "write"],
  ])("follows a write in flight to %s", async (storeName, method) => {
    const phone = await createUsedPhone();
    const pause = pauseNextCall(phone.disk[storeName], method);
    const sync = syncPhone(phone, { documents: [buildLabResult({ id: "new" })] });
    const releaseWrite = await pause;

    const unlinking = phone.store.dispatch(unlinkDevice());
    releaseWrite();
    await Promise.all([sync, unlinking]);

    await expectErased(phone);
  });

  it("is completed by the next launch after a kill", async () => {
    const phone = await createUsedPhone();
    jest.spyOn(phone.disk.asyncStorage, "multiRemove").mockRejectedValueOnce(new Error("Killed"));
    await phone.store.dispatch(unlinkDevice());

    await expectErased(await restartPhone(phone));
  });

  it("remembers a revocation across a restart", async () => {
    const phone = await createUsedPhone();

    await syncPhone(phone, { mode: "revoked" });

    expect(selectWasRevoked((await restartPhone(phone)).store.getState())).toBe(true);
  });

  it.each(["invalidCredential", "captivePortalUnauthorized", "unavailable"])(
    "does not follow mode %s",
    async (mode) => {
      const phone = await createUsedPhone();

      await syncPhone(phone, { mode });

      expect(selectIsLinked(phone.store.getState())).toBe(true);
    },
  );
});

describe("linking again", () => {
  const relinkPhone = async (phone) => {
    await syncPhone(phone, { mode: "invalidCredential" });
    await phone.scenario.update({ mode: "online" });
    await phone.store.dispatch(linkDevice(PAIRING_PAYLOAD));
    await waitUntilIdle(phone);
  };

  it("as the same citizen keeps pending changes", async () => {
    const phone = await createUsedPhone();

    await relinkPhone(phone);

    expect((await phone.scenario.getState()).notes).toMatchObject([{ text: "Private note" }]);
  });

  it("as the same citizen keeps the installation id", async () => {
    const phone = await createUsedPhone();
    const { installationId } = selectLink(phone.store.getState());

    await relinkPhone(phone);

    expect(selectLink(phone.store.getState()).installationId).toBe(installationId);
  });

  it("as another citizen erases the notes and the PIN first", async () => {
    const phone = await createPhoneForOtherCitizen();

    await phone.store.dispatch(linkDevice(PAIRING_PAYLOAD));
    await waitUntilIdle(phone);

    expect(getNoteTexts(phone)).toEqual([]);
    expect(selectPin(phone.store.getState())).toBeNull();
  });

  it("as another citizen stores no credential beside a record that it failed to erase", async () => {
    const phone = await createPhoneForOtherCitizen();
    jest.spyOn(phone.disk.keychain, "remove").mockRejectedValueOnce(new Error("Busy"));
    const previousCredential = await phone.disk.keychain.get("credential");

    await expect(phone.store.dispatch(linkDevice(PAIRING_PAYLOAD))).rejects.toThrow();

    expect(await phone.disk.keychain.get("credential")).toBe(previousCredential);
  });
});

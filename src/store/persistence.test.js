import { Buffer } from "node:buffer";

import { CHILD, PARENT, PIN, buildLabResult } from "../../dev/testing/fixtures";
import { addNote, getNoteTexts } from "../../dev/testing/notes";
import {
  createLinkedPhone,
  createPhone,
  restartPhone,
  stopPhone,
  syncPhone,
  waitUntilIdle,
} from "../../dev/testing/phone";
import { selectDocuments } from "./documents/documentSelectors";
import { selectIsLinked } from "./link/linkSlice";
import { launchApp } from "./session/launchThunks";
import { selectLaunchStatus } from "./session/sessionSlice";

const FAMILY = {
  profiles: [PARENT, CHILD],
  documents: [buildLabResult(), buildLabResult({ id: "doc-child", profileId: CHILD.id })],
};

const dumpStorage = ({ asyncStorage, files }) => {
  const rows = [...asyncStorage.entries];
  const decodedRows = rows.map(([, value]) => Buffer.from(value, "base64"));
  const fileParts = [...files.entries].flat().map((part) => Buffer.from(part));
  return [...rows.flat(), ...decodedRows, ...fileParts].join("\n");
};

const createPhoneWithNote = async () => {
  const phone = await createLinkedPhone({ fixtures: FAMILY });
  await addNote(phone, "First note");
  return phone;
};

describe("encryption", () => {
  it("leaves no name, title, note, id or credential readable", async () => {
    const phone = await createPhoneWithNote();

    const dump = dumpStorage(phone.disk);

    const secrets = [
      "Petrov",
      "blood count",
      "First note",
      PARENT.citizenId,
      phone.services.gateway.getCredential(),
    ];
    expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
  });

  it("keeps a salted verifier in place of the PIN", async () => {
    const phones = [await createLinkedPhone(), await createLinkedPhone()];

    const [first, second] = phones.map(({ disk }) => JSON.parse(disk.keychain.entries.get("pin")));

    expect(Object.values(first)).not.toContain(PIN);
    expect(first.verifier).not.toBe(second.verifier);
  });
});

describe("launch", () => {
  it("erases old secrets after a reinstall", async () => {
    const phone = await createLinkedPhone();
    await stopPhone(phone);
    phone.disk.asyncStorage.entries.clear();

    const reinstalled = await restartPhone(phone);

    expect(selectIsLinked(reinstalled.store.getState())).toBe(false);
    expect([...phone.disk.keychain.entries.keys()]).toEqual(["storageKey"]);
  });

  it("starts unlinked from a backup that has ciphertext but no key", async () => {
    const phone = await createPhoneWithNote();
    await stopPhone(phone);
    phone.disk.keychain.entries.clear();

    const state = (await restartPhone(phone)).store.getState();

    expect([selectLaunchStatus(state), selectIsLinked(state)]).toEqual(["ready", false]);
  });

  it("overwrites nothing after a failed read", async () => {
    const phone = await createPhoneWithNote();
    const asyncStorage = {
      ...phone.disk.asyncStorage,
      getItem: () => Promise.reject(new Error("I/O error")),
    };

    const failedPhone = await restartPhone(phone, { asyncStorage });

    expect(selectLaunchStatus(failedPhone.store.getState())).toBe("failed");
    expect(getNoteTexts(await restartPhone(failedPhone))).toEqual(["First note"]);
  });

  it("opens the record although a temporary file cannot be deleted", async () => {
    const temporaryFiles = { clear: () => Promise.reject(new Error("The file is in use")) };

    const phone = await restartPhone(await createPhoneWithNote(), { temporaryFiles });

    expect(selectLaunchStatus(phone.store.getState())).toBe("ready");
  });

  it("waits for reads that take six seconds each", async () => {
    const phone = await createPhoneWithNote();
    await stopPhone(phone);
    const getItem = async (name) => {
      await new Promise((resolve) => setTimeout(resolve, 6000));
      return phone.disk.asyncStorage.getItem(name);
    };
    const slowPhone = await createPhone({
      ...phone,
      services: { asyncStorage: { ...phone.disk.asyncStorage, getItem } },
    });

    jest.useFakeTimers();
    slowPhone.store.dispatch(launchApp());
    await jest.runAllTimersAsync();
    jest.useRealTimers();

    expect(getNoteTexts(await restartPhone(slowPhone))).toEqual(["First note"]);
  });

  it("downloads a corrupt document cache again", async () => {
    const phone = await createLinkedPhone({ fixtures: FAMILY });
    phone.disk.files.entries.forEach((bytes) => bytes.reverse());
    const restarted = await restartPhone(phone);

    await syncPhone(restarted);

    expect(selectDocuments(restarted.store.getState(), PARENT.id)).toHaveLength(1);
  });

  it("restores a 10 MB record and 3 MB of notes", async () => {
    const payload = { analytes: [], conclusion: "x".repeat(100_000) };
    const documents = Array.from({ length: 100 }, (_, index) =>
      buildLabResult({ id: `doc-${index}`, payload }),
    );
    const phone = await createLinkedPhone({ fixtures: { documents } });
    const noteText = "🙂".repeat(5000);
    await Promise.all(Array.from({ length: 150 }, () => addNote(phone, noteText)));

    const restarted = await restartPhone(phone);

    expect(selectDocuments(restarted.store.getState(), PARENT.id)).toHaveLength(100);
    expect(getNoteTexts(restarted)).toEqual(Array(150).fill(noteText));
  });
});

describe("saving", () => {
  it.each([
    ["multiSet", ["First note"]],
    ["setItem", ["First note"]],
    ["multiRemove", ["First note", "Second note"]],
  ])("after a kill before %s, restores %j", async (operation, expectedTexts) => {
    const phone = await createPhoneWithNote();
    const { entries } = phone.disk.asyncStorage;
    let rowsAtKill;
    jest.spyOn(phone.disk.asyncStorage, operation).mockImplementationOnce(async () => {
      rowsAtKill = [...entries];
    });
    await addNote(phone, "Second note");
    await stopPhone(phone);

    entries.clear();
    await phone.disk.asyncStorage.multiSet(rowsAtKill);

    expect(getNoteTexts(await restartPhone(phone))).toEqual(expectedTexts);
  });

  it("rejects and undoes a change when the disk is full", async () => {
    const phone = await createPhoneWithNote();
    jest
      .spyOn(phone.disk.asyncStorage, "multiSet")
      .mockRejectedValue(new Error("The disk is full"));

    await expect(addNote(phone, "Second note")).rejects.toThrow("The disk is full");

    expect(getNoteTexts(phone)).toEqual(["First note"]);
  });

  it("leaves no rows of earlier writes", async () => {
    const phone = await createPhoneWithNote();
    const rowCount = phone.disk.asyncStorage.entries.size;

    await addNote(phone, "Second note");
    await waitUntilIdle(phone);

    expect(phone.disk.asyncStorage.entries.size).toBe(rowCount);
  });
});

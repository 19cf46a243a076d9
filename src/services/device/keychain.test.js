import { Platform } from "react-native";
import * as Keychain from "react-native-keychain";

import { keychain } from "./keychain";

jest.mock("react-native-keychain", () => ({
  ...jest.requireActual("react-native-keychain"),
  __esModule: true,
}));

let entries;
let remainingWriteCount;

// As the native modules do: a missing entry is `false`, and iOS deletes before it adds.
beforeEach(() => {
  entries = new Map();
  remainingWriteCount = Infinity;
  jest
    .spyOn(Keychain, "getGenericPassword")
    .mockImplementation(async ({ service }) => entries.get(service) ?? false);
  jest
    .spyOn(Keychain, "hasGenericPassword")
    .mockImplementation(async ({ service }) => entries.has(service));
  jest
    .spyOn(Keychain, "resetGenericPassword")
    .mockImplementation(async ({ service }) => entries.delete(service));
  jest
    .spyOn(Keychain, "setGenericPassword")
    .mockImplementation(async (username, password, options) => {
      if (Platform.OS === "ios") entries.delete(options.service);
      if (remainingWriteCount === 0) throw new Error("Killed");
      remainingWriteCount -= 1;
      entries.set(options.service, { username, password, ...options });
      return { service: options.service };
    });
});

const setUntilKilled = async (name, value, completedWriteCount) => {
  remainingWriteCount = completedWriteCount;
  await keychain.set(name, value).catch(() => {});
  remainingWriteCount = Infinity;
};

it("reads null for a missing secret", async () => {
  expect(await keychain.get("pin")).toBeNull();
});

it("keeps each secret under its own name", async () => {
  await keychain.set("pin", "first");
  await keychain.set("credential", "second");

  expect([await keychain.get("pin"), await keychain.get("credential")]).toEqual([
    "first",
    "second",
  ]);
});

it("leaves one entry after replacing a secret", async () => {
  await keychain.set("pin", "old");

  await keychain.set("pin", "new");

  expect([...entries.values()]).toMatchObject([{ password: "new" }]);
});

it("stores a secret for this device only, readable without a prompt", async () => {
  await keychain.set("pin", "value");

  expect(entries.get("org.anamna.pin")).toMatchObject({
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  });
});

it("rejects a failed read, which must not look like a missing secret", async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error("Keystore unavailable"));

  await expect(keychain.get("pin")).rejects.toThrow("Keystore unavailable");
});

it("rejects a write that the library answers with false", async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keychain.set("pin", "value")).rejects.toThrow('did not store "pin"');
});

describe.each([
  [0, "old"],
  [1, "new"],
])("after a replacement is killed with %i native writes done", (writeCount, expectedValue) => {
  beforeEach(async () => {
    await keychain.set("pin", "old");
    await setUntilKilled("pin", "new", writeCount);
  });

  it("still reads the secret", async () => {
    expect(await keychain.get("pin")).toBe(expectedValue);
  });

  it("survives a second kill", async () => {
    await setUntilKilled("pin", "newest", 0);

    expect(await keychain.get("pin")).toBe(expectedValue);
  });

  it("removes every copy", async () => {
    await keychain.remove("pin");

    expect(entries.size).toBe(0);
  });
});

import nativeAes from "expo-crypto/build/aes/ExpoCryptoAES";
import { Buffer } from "node:buffer";

import { nodeCipher } from "../../../dev/testing/nodeCipher";
import { cipher } from "./cipher";

// The library's own Jest mocks return nothing. Its web modules have the native modules' interface.
jest.mock("expo-crypto/build/ExpoCrypto", () => require("expo-crypto/build/ExpoCrypto.web"));
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  require("expo-crypto/build/aes/ExpoCryptoAES.web"),
);

const PLAINTEXT = Uint8Array.from(Buffer.from("Хемоглобин 112 g/L"));

let key;
beforeEach(async () => {
  key = await cipher.generateKey();
});

it("generates a 256-bit key in base64", () => {
  expect(Buffer.from(key, "base64")).toHaveLength(32);
});

describe.each(["bytes", "base64"])("with a ciphertext in %s", (encoding) => {
  it.each([0, 1, 2, 3, 1000])("decrypts the %i bytes that it encrypted", async (byteCount) => {
    const bytes = nodeCipher.getRandomBytes(byteCount);

    const ciphertext = await cipher.encrypt(key, bytes, encoding);

    expect(await cipher.decrypt(key, ciphertext)).toEqual(bytes);
  });

  it("writes the format that Node's AES-GCM reads", async () => {
    const ciphertext = await cipher.encrypt(key, PLAINTEXT, encoding);

    expect(await nodeCipher.decrypt(key, ciphertext)).toEqual(PLAINTEXT);
  });

  it("rejects another key", async () => {
    const ciphertext = await cipher.encrypt(await cipher.generateKey(), PLAINTEXT, encoding);

    await expect(cipher.decrypt(key, ciphertext)).rejects.toMatchObject({ name: "OperationError" });
  });
});

it("encrypts the same bytes differently each time", async () => {
  const first = await cipher.encrypt(key, PLAINTEXT, "base64");
  const second = await cipher.encrypt(key, PLAINTEXT, "base64");

  expect(second).not.toBe(first);
});

it("rejects a ciphertext with a changed bit", async () => {
  const ciphertext = await cipher.encrypt(key, PLAINTEXT, "bytes");
  ciphertext[20] ^= 1;

  await expect(cipher.decrypt(key, ciphertext)).rejects.toMatchObject({ name: "OperationError" });
});

it("drops the zero bytes that Android 9 appends to a plaintext", async () => {
  const ciphertext = await cipher.encrypt(key, PLAINTEXT, "base64");
  const paddedPlaintext = Uint8Array.from([...PLAINTEXT, ...new Uint8Array(16)]);
  jest.spyOn(nativeAes, "decryptAsync").mockResolvedValue(paddedPlaintext);

  expect(await cipher.decrypt(key, ciphertext)).toEqual(PLAINTEXT);
});

it("hashes UTF-8 text to SHA-256 in hex", async () => {
  expect(await cipher.hashText("Мария")).toBe(await nodeCipher.hashText("Мария"));
});

it("returns random bytes that do not come from Math.random", () => {
  jest.spyOn(Math, "random").mockReturnValue(0);

  const bytes = cipher.getRandomBytes(16);

  expect(bytes).toHaveLength(16);
  expect(bytes).not.toEqual(new Uint8Array(16));
});

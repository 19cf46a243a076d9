import * as Crypto from "expo-crypto";

const IV_BYTE_COUNT = 12;
const IV_BASE64_LENGTH = 16;
const TAG_BYTE_COUNT = 16;

const importKey = (key) => Crypto.AESEncryptionKey.import(key, "base64");

/** AES-256-GCM. A ciphertext is the IV, the encrypted data and the tag, as bytes or base64. */
export const cipher = {
  generateKey: async () => (await Crypto.AESEncryptionKey.generate()).encoded("base64"),

  encrypt: async (key, bytes, encoding) =>
    (await Crypto.aesEncryptAsync(bytes, await importKey(key))).combined(encoding),

  decrypt: async (key, ciphertext) => {
    // `fromCombined` throws on a base64 string on Android.
    const ivLength = typeof ciphertext === "string" ? IV_BASE64_LENGTH : IV_BYTE_COUNT;
    const sealedData = Crypto.AESSealedData.fromParts(
      ciphertext.slice(0, ivLength),
      ciphertext.slice(ivLength),
      TAG_BYTE_COUNT,
    );
    const bytes = await Crypto.aesDecryptAsync(sealedData, await importKey(key));
    // Before Android 10, the result is followed by as many zero bytes as the tag has.
    return bytes.subarray(0, sealedData.combinedSize - IV_BYTE_COUNT - TAG_BYTE_COUNT);
  },

  hashText: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),

  // Not `Crypto.getRandomBytes`, which uses Math.random in a development build.
  getRandomBytes: (count) => Crypto.getRandomValues(new Uint8Array(count)),
};

import { Buffer } from "node:buffer";
import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The cipher service on Node's AES-GCM, with the ciphertext format of the real one. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString("base64"),

  encrypt: async (key, bytes, encoding) => {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, "base64"), iv);
    const combined = Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
    return encoding === "base64" ? combined.toString("base64") : new Uint8Array(combined);
  },

  decrypt: async (key, ciphertext) => {
    const combined = Buffer.from(ciphertext, "base64");
    const iv = combined.subarray(0, IV_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, "base64"), iv);
    decipher.setAuthTag(combined.subarray(-TAG_BYTE_COUNT));
    const encrypted = combined.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(encrypted), decipher.final()]));
  },

  hashText: async (text) => createHash("sha256").update(text).digest("hex"),

  getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
};

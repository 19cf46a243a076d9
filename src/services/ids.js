import { v4 } from "uuid";

/** Returns a UUID. Hermes has no `crypto.getRandomValues`, so the bytes come from `cipher`. */
export const createId = (cipher) => v4({ random: cipher.getRandomBytes(16) });

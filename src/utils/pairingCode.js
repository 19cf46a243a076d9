const PAYLOAD_PREFIX = "ANAMNA1:";

/** Returns the pairing payload in scanned or typed `text`, or null if it is not an Anamna code. */
export const parsePairingPayload = (text) => {
  const payload = text.replace(/\s/g, "").toUpperCase();
  return payload.startsWith(PAYLOAD_PREFIX) ? payload : null;
};

import { create } from "qrcode";

export const QUIET_ZONE_MODULE_COUNT = 4;

// Level M survives a scratched screen better; level L holds the longest certificates.
const ERROR_CORRECTION_LEVELS = ["M", "L"];

/** Returns `{ errorCorrectionLevel, moduleCount }`, or null if no QR code can hold `text`. */
export const measureQrCode = (text) => {
  for (const errorCorrectionLevel of ERROR_CORRECTION_LEVELS) {
    try {
      // A fixed mask skips the search for the best one, which does not affect the size.
      const { modules } = create(text, { errorCorrectionLevel, maskPattern: 0 });
      return { errorCorrectionLevel, moduleCount: modules.size };
    } catch {
      continue;
    }
  }
  return null;
};

import jsQR from "jsqr";
import { PNG } from "pngjs";

/** Returns the text of the QR code in the PNG `screenshot`, or undefined. */
export const decodeQrCode = (screenshot) => {
  const { data, width, height } = PNG.sync.read(screenshot);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
};

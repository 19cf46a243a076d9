import { create } from "qrcode";

import { LIGHT_THEME } from "../../constant/theme";
import { QUIET_ZONE_MODULE_COUNT, measureQrCode } from "../certificateQr";
import { markup } from "./markup";

/** Returns the QR code of `text` as inline SVG, or null if no QR code can hold it. */
export const renderQrCode = (text) => {
  const measurement = measureQrCode(text);
  if (!measurement) return null;
  const { errorCorrectionLevel } = measurement;
  const { size, data } = create(text, { errorCorrectionLevel }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : "",
  ).join("");
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const length = size + 2 * QUIET_ZONE_MODULE_COUNT;
  return markup`<svg viewBox="${origin} ${origin} ${length} ${length}" shape-rendering="crispEdges"><path d="${path}" fill="${LIGHT_THEME.colors.qrForeground}"/></svg>`;
};

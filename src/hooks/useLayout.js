import { useWindowDimensions } from "react-native";

const COMPACT_TEXT_WIDTH = 350;
const LARGE_FONT_SCALE = 1.4;

/**
 * `isCompact`: the screen is narrow for its text size, so side-by-side text should stack.
 * `hasLargeText`: decoration should be hidden, to leave its width to text.
 */
export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isCompact: width / fontScale < COMPACT_TEXT_WIDTH,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
};

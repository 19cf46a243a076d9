import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export const screenPrivacy = {
  /**
   * Android takes its app switcher snapshot before JavaScript can draw an overlay, so it needs
   * the secure window flag, which also blocks screenshots. On iOS the overlay is drawn in time.
   */
  setProtected: async (isProtected) => {
    if (Platform.OS !== "android") return;
    await (isProtected
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync());
  },
};

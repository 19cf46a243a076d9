import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

let requestCount = 0;

export const screenPrivacy = {
  /**
   * Android takes its app switcher snapshot before JavaScript can draw an overlay, so it needs
   * the secure window flag, which also blocks screenshots. On iOS the overlay is drawn in time.
   */
  setProtected: async (isProtected) => {
    if (Platform.OS !== "android") return;
    // The library ignores a key that it already holds, but a recreated activity has a new window
    // without the flag. So each request has its own key, and releases the previous one.
    const previousKey = String(requestCount);
    requestCount += 1;
    await Promise.all([
      isProtected && ScreenCapture.preventScreenCaptureAsync(String(requestCount)),
      ScreenCapture.allowScreenCaptureAsync(previousKey),
    ]);
  },
};

import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

export const brightness = {
  /** Sets full brightness, and returns a function that restores the previous level. */
  maximize: async () => {
    const previousLevel = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
    return () =>
      Platform.OS === "android"
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(previousLevel);
  },
};

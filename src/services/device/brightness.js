import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

const createRestoreFunction = async () => {
  // Android overrides the level for this window alone. Reading the level there is also unsafe:
  // with adaptive brightness it reads a private setting, and throws if the phone has none.
  if (Platform.OS === "android") return Brightness.restoreSystemBrightnessAsync;
  const previousLevel = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(previousLevel);
};

export const brightness = {
  /** Sets full brightness, and returns a function that restores the previous level. */
  maximize: async () => {
    const restoreBrightness = await createRestoreFunction();
    await Brightness.setBrightnessAsync(1);
    return restoreBrightness;
  },
};

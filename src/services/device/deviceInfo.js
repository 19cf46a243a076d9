import Constants from "expo-constants";
import * as Device from "expo-device";
import { getLocales } from "expo-localization";

export const deviceInfo = {
  modelName: Device.modelName ?? "",
  appVersion: Constants.expoConfig.version,
  /** Returns the user's language codes, the preferred one first. */
  getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
};

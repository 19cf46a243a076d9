import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

export const links = {
  openInAppBrowser: (url) => openBrowserAsync(url),
  /** Opens `url` in the app that handles its scheme, such as https: or tel:. */
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};

import { Dimensions, Linking } from "react-native";
import { enableScreens } from "react-native-screens";

import { appState } from "../../src/services/device/appState";
import { cipher } from "../../src/services/device/cipher";
import { deviceInfo } from "../../src/services/device/deviceInfo";
import { createGatewayClient } from "../../src/services/gatewayClient";
import { browserFileViewer } from "./browserFileViewer";
import { browserPdfSharing } from "./browserPdfSharing";
import { createBrowserPushService } from "./browserPushService";
import { createBrowserFiles, createLocalStorageMap } from "./browserStorage";
import FakeDateTimePicker from "./FakeDateTimePicker";
import { createFakeAsyncStorage, createFakeKeychain } from "./fakeStorage";
import FakeViewfinder from "./FakeViewfinder";

const noop = async () => {};

/** Set `localStorage["fake.<name>"] = "true"` in the console to change how a fake answers. */
const isFlagSet = (name) => localStorage.getItem(`fake.${name}`) === "true";
const hasCameraPermission = async () => !isFlagSet("cameraDenied");

/** A browser reports a font scale of 1; the screenshot run sets another for the layout to use. */
const applyFontScale = () => {
  Dimensions.get("window").fontScale = Number(localStorage.getItem("fake.fontScale") ?? 1);
};

const network = {
  onChange: (listener) => {
    const controller = new AbortController();
    for (const eventName of ["online", "offline"]) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

/** The real services where a browser can run them, and fakes for the rest. */
export const createBrowserServices = (config) => {
  // On by default on a phone: inactive tabs leave the view tree.
  enableScreens();
  applyFontScale();
  Dimensions.addEventListener("change", applyFontScale);
  const gateway = createGatewayClient(config);
  return {
    config,
    gateway,
    push: createBrowserPushService({ config, gateway }),
    asyncStorage: createFakeAsyncStorage(createLocalStorageMap("asyncStorage.")),
    hideSplashScreen: noop,
    DateTimePicker: FakeDateTimePicker,
    appState,
    biometrics: {
      isAvailable: async () => isFlagSet("biometricsAvailable"),
      authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
    },
    brightness: { maximize: async () => noop },
    camera: {
      Viewfinder: FakeViewfinder,
      hasPermission: hasCameraPermission,
      requestPermission: hasCameraPermission,
    },
    cipher,
    deviceInfo: { ...deviceInfo, modelName: "Browser preview" },
    files: createBrowserFiles(),
    fileViewer: browserFileViewer,
    haptics: { signalSuccess: noop, signalError: noop },
    keychain: createFakeKeychain(createLocalStorageMap("keychain.")),
    links: {
      openInAppBrowser: (url) => Linking.openURL(url),
      openUrl: (url) => Linking.openURL(url),
      openAppSettings: noop,
    },
    network,
    pdfSharing: browserPdfSharing,
    screenPrivacy: { setProtected: noop },
    temporaryFiles: { clear: noop },
  };
};

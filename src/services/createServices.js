import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import * as SplashScreen from "expo-splash-screen";

import { appState } from "./device/appState";
import { biometrics } from "./device/biometrics";
import { brightness } from "./device/brightness";
import { camera } from "./device/camera";
import { cipher } from "./device/cipher";
import { deviceInfo } from "./device/deviceInfo";
import { files } from "./device/files";
import { fileViewer } from "./device/fileViewer";
import { haptics } from "./device/haptics";
import { keychain } from "./device/keychain";
import { links } from "./device/links";
import { network } from "./device/network";
import { pdfSharing } from "./device/pdfSharing";
import { createPushService } from "./device/pushService";
import { screenPrivacy } from "./device/screenPrivacy";
import { temporaryFiles } from "./device/temporaryFiles";
import { createGatewayClient } from "./gatewayClient";

/** Creates the services of a real phone. */
export const createServices = (config) => {
  SplashScreen.preventAutoHideAsync();
  const gateway = createGatewayClient(config);
  return {
    config,
    gateway,
    push: createPushService({ config, gateway }),
    asyncStorage: AsyncStorage,
    hideSplashScreen: SplashScreen.hide,
    DateTimePicker,
    appState,
    biometrics,
    brightness,
    camera,
    cipher,
    deviceInfo,
    files,
    fileViewer,
    haptics,
    keychain,
    links,
    network,
    pdfSharing,
    screenPrivacy,
    temporaryFiles,
  };
};

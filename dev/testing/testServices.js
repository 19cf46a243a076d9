import { useEffect } from "react";

import { createGatewayClient } from "../../src/services/gatewayClient";
import { createEmitter } from "../fakes/emitter";
import FakeDateTimePicker from "../fakes/FakeDateTimePicker";
import { createFakePushService } from "../fakes/fakePushService";
import { createFakeAsyncStorage, createFakeFiles, createFakeKeychain } from "../fakes/fakeStorage";
import { nodeCipher } from "./nodeCipher";

const createAsyncMock = (value) => jest.fn(async () => value);

const createFakeAppState = () => {
  const emitter = createEmitter();
  let status = "active";
  return {
    getStatus: () => status,
    onChange: emitter.subscribe,
    setStatus: (newStatus) => {
      status = newStatus;
      emitter.emit(status);
    },
  };
};

const createFakeNetwork = () => {
  const emitter = createEmitter();
  return { onChange: emitter.subscribe, setConnected: emitter.emit };
};

const createFakeCamera = () => {
  const emitter = createEmitter();
  const Viewfinder = ({ onScan }) => {
    useEffect(() => emitter.subscribe(onScan), [onScan]);
    return null;
  };
  return {
    Viewfinder,
    scan: emitter.emit,
    hasPermission: createAsyncMock(true),
    requestPermission: createAsyncMock(true),
  };
};

/** The part of a phone that persists across a restart of the app. */
export const createDisk = () => ({
  keychain: createFakeKeychain(),
  asyncStorage: createFakeAsyncStorage(),
  files: createFakeFiles(),
});

/** A real gateway client, over HTTP, and a fake of each device service. */
export const createTestServices = ({
  gatewayUrl,
  disk = createDisk(),
  timeoutMs,
  ...overrides
}) => ({
  config: { gatewayUrl },
  gateway: createGatewayClient({ gatewayUrl, timeoutMs, adapter: "http" }),
  push: createFakePushService(),
  ...disk,
  hideSplashScreen: jest.fn(),
  DateTimePicker: FakeDateTimePicker,
  appState: createFakeAppState(),
  biometrics: { isAvailable: createAsyncMock(false), authenticate: createAsyncMock(true) },
  brightness: { maximize: createAsyncMock(jest.fn()) },
  camera: createFakeCamera(),
  cipher: nodeCipher,
  deviceInfo: { modelName: "Test phone", appVersion: "1.0.0", getLanguages: () => ["en"] },
  fileViewer: { openFile: createAsyncMock() },
  haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
  links: {
    openInAppBrowser: createAsyncMock(),
    openUrl: createAsyncMock(),
    openAppSettings: createAsyncMock(),
  },
  network: createFakeNetwork(),
  pdfSharing: { sharePdf: createAsyncMock() },
  screenPrivacy: { setProtected: createAsyncMock() },
  temporaryFiles: { clear: createAsyncMock() },
  ...overrides,
});

import { cleanup, configure } from "@testing-library/react-native";
import { globalAgent } from "node:http";
import { format } from "node:util";
import { AccessibilityInfo, Platform } from "react-native";
import { version as reactNativeVersion } from "react-native/package.json";

import { stopAllPhones } from "./phone";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

// The preset reports version 1000.0, for which React Navigation loads a deprecated module.
const [major, minor] = reactNativeVersion.split(".").map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

configure({ asyncUtilTimeout: 20_000 });

// The app runs in real time against a server, so updates arrive outside any act() scope.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A native animation never runs under Jest, so a screen that fades in would stay transparent.
beforeEach(() => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  AccessibilityInfo.addEventListener.mockReturnValue({ remove: () => {} });
});

// A warning fails its test. A test that expects one replaces the spy's implementation.
let warnings;
beforeEach(() => {
  warnings = [];
  for (const level of ["warn", "error"]) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await stopAllPhones();
  jest.restoreAllMocks();
  expect(warnings).toEqual([]);
});

// Each test file loads its own axios, which would add listeners to the same pooled sockets.
afterAll(() => globalAgent.destroy());

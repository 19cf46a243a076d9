import { Platform } from "react-native";

import { screenPrivacy } from "./screenPrivacy";

// Only the native module is replaced, so the library's own bookkeeping of keys runs.
let mockWindow;
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  preventScreenCapture: async () => mockWindow.secureFlagHistory.push(true),
  allowScreenCapture: async () => mockWindow.secureFlagHistory.push(false),
}));

const createWindow = () => {
  mockWindow = { secureFlagHistory: [] };
};

beforeEach(createWindow);
afterEach(() => screenPrivacy.setProtected(false));

// iOS has the privacy overlay instead, and its screenshots stay allowed.
const expectOnAndroidOnly = (history) =>
  expect(mockWindow.secureFlagHistory).toEqual(Platform.select({ android: history, ios: [] }));

it("sets the secure flag", async () => {
  await screenPrivacy.setProtected(true);

  expectOnAndroidOnly([true]);
});

it("clears the flag with one call, however often it was set", async () => {
  await Promise.all([true, true, false].map(screenPrivacy.setProtected));

  expectOnAndroidOnly([true, true, false]);
});

it("sets the flag on the window of a recreated activity", async () => {
  await screenPrivacy.setProtected(true);
  createWindow();

  await screenPrivacy.setProtected(true);

  expectOnAndroidOnly([true]);
});

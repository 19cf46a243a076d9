import { Platform } from "react-native";

import { brightness } from "./brightness";

const USER_LEVEL = 0.4;
const FOLLOWS_SYSTEM = "system";
const INITIAL_LEVEL = Platform.select({ ios: USER_LEVEL, android: FOLLOWS_SYSTEM });

let mockLevel;
jest.mock("expo-brightness/build/ExpoBrightness", () => ({
  // Android throws with adaptive brightness on a phone that lacks this setting.
  getBrightnessAsync: async () => {
    if (mockLevel === "system") throw new Error("screen_auto_brightness_adj not found");
    return mockLevel;
  },
  setBrightnessAsync: async (level) => {
    mockLevel = level;
  },
  restoreSystemBrightnessAsync: async () => {
    mockLevel = "system";
  },
}));

beforeEach(() => {
  mockLevel = INITIAL_LEVEL;
});

it("sets full brightness", async () => {
  await brightness.maximize();

  expect(mockLevel).toBe(1);
});

it("restores the user's brightness", async () => {
  const restoreBrightness = await brightness.maximize();

  await restoreBrightness();

  expect(mockLevel).toBe(INITIAL_LEVEL);
});

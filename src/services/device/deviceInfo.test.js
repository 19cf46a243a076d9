import { deviceInfo } from "./deviceInfo";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-device", () => ({ modelName: null }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "bg-BG", languageCode: "bg" },
    { languageTag: "en-GB", languageCode: "en" },
  ],
}));

it("has an empty model name where the system reports none", () => {
  expect(deviceInfo.modelName).toBe("");
});

it("lists language codes without their regions, in the user's order", () => {
  expect(deviceInfo.getLanguages()).toEqual(["bg", "en"]);
});

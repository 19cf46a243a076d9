import { createTestServices } from "../../dev/testing/testServices";
import { createServices } from "./createServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@react-native-documents/viewer", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-notifications", () => ({}));
jest.mock("../../App", () => "App");
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.json").expo }));

const CONFIG = { gatewayUrl: "https://example.org" };

afterEach(() => {
  delete process.env.EXPO_PUBLIC_GATEWAY_URL;
});

it("creates the same services as the tests inject", () => {
  const expectedNames = Object.keys(createTestServices(CONFIG)).sort();

  expect(Object.keys(createServices(CONFIG)).sort()).toEqual(expectedNames);
});

it("stops the production entry point at an HTTP gateway URL", () => {
  process.env.EXPO_PUBLIC_GATEWAY_URL = "http://example.org";

  expect(() => require("../../index")).toThrow("must be an https:// URL");
});

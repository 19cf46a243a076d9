import { SecurityLevel } from "expo-local-authentication";
import nativeModule from "expo-local-authentication/build/ExpoLocalAuthentication";

import { biometrics } from "./biometrics";

jest.mock("expo-local-authentication/build/ExpoLocalAuthentication", () => ({
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const TEXTS = { promptMessage: "Unlock Anamna", cancelLabel: "Use PIN" };

it.each([
  ["NONE", false],
  ["SECRET", false],
  ["BIOMETRIC_WEAK", false],
  ["BIOMETRIC_STRONG", true],
])("reports availability at security level %s as %s", async (level, isAvailable) => {
  nativeModule.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await biometrics.isAvailable()).toBe(isAvailable);
});

it.each([
  [{ success: true }, true],
  [{ success: false, error: "user_cancel" }, false],
  [{ success: false, error: "lockout" }, false],
])("resolves the result %j to %s", async (result, isAuthenticated) => {
  nativeModule.authenticateAsync.mockResolvedValue(result);

  expect(await biometrics.authenticate(TEXTS)).toBe(isAuthenticated);
});

it("accepts neither weak biometrics nor the phone's passcode", async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate(TEXTS);

  expect(nativeModule.authenticateAsync).toHaveBeenLastCalledWith({
    ...TEXTS,
    biometricsSecurityLevel: "strong",
    disableDeviceFallback: true,
    fallbackLabel: "",
  });
});

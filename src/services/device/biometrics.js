import * as LocalAuthentication from "expo-local-authentication";

export const biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) ===
    LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG,

  authenticate: async ({ promptMessage, cancelLabel }) => {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      biometricsSecurityLevel: "strong",
      // Whoever borrows the phone may know its passcode, so the only fallback is the app's PIN.
      disableDeviceFallback: true,
      fallbackLabel: "",
    });
    return result.success;
  },
};

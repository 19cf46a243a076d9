import { render, screen } from "@testing-library/react-native";
import nativeModule from "expo-camera/build/ExpoCameraManager";

import { camera } from "./camera";

jest.mock("expo-camera/build/ExpoCamera", () => "NativeCamera");

const getNativeProps = () => screen.root.props;

it("turns on the native scanner, for QR codes only", () => {
  render(<camera.Viewfinder onScan={jest.fn()} />);

  expect(getNativeProps()).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ["qr"] },
  });
});

it("passes the text of a scanned code to onScan", () => {
  const handleScan = jest.fn();
  render(<camera.Viewfinder onScan={handleScan} />);

  getNativeProps().onBarcodeScanned({ nativeEvent: { type: "qr", data: "ANAMNA1:code" } });

  expect(handleScan.mock.calls).toEqual([["ANAMNA1:code"]]);
});

describe.each([
  ["hasPermission", "getCameraPermissionsAsync"],
  ["requestPermission", "requestCameraPermissionsAsync"],
])("%s", (functionName, nativeFunctionName) => {
  it.each([true, false])("resolves to %s as the system does", async (granted) => {
    nativeModule[nativeFunctionName].mockResolvedValue({ granted, canAskAgain: true });

    expect(await camera[functionName]()).toBe(granted);
  });
});

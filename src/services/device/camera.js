import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

const Viewfinder = ({ onScan }) => (
  <CameraView
    style={StyleSheet.absoluteFill}
    barcodeScannerSettings={SCANNER_SETTINGS}
    onBarcodeScanned={({ data }) => onScan(data)}
  />
);

export const camera = {
  Viewfinder,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import { convertPermission } from "@/adapters/permissions";

// UPC-E stays off: its 8 digits would be read as an EAN-8.
const SCANNER_SETTINGS = { barcodeTypes: ["ean13", "ean8", "upc_a"] };

/** The reported type is ignored, because iOS reports a 12-digit UPC-A as `ean13`. */
function BarcodeCamera({ isTorchOn, onRead, onError }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onRead(data)}
      onMountError={onError}
    />
  );
}

export const cameraAdapter = {
  BarcodeCamera,
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
};

import { render, screen, waitFor } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import * as SecureStore from "expo-secure-store";
import { Text } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { createDeviceAdapters } from "@/adapters/deviceAdapters";
import { ITALY_REGION } from "@/utils/mapRegions";
import { loadMap } from "../support/interactions";

jest.mock("expo-network");
jest.mock("expo-secure-store");

const { camera, map, network, tokenStorage } = createDeviceAdapters({ clientIds: {} });

test("the camera reads EAN-13, EAN-8 and UPC-A, and not UPC-E", () => {
  render(<camera.BarcodeCamera />);

  expect(screen.UNSAFE_getByType(CameraView).props.barcodeScannerSettings).toEqual({
    barcodeTypes: ["ean13", "ean8", "upc_a"],
  });
});

test("a camera permission that cannot be asked again is blocked", async () => {
  jest
    .spyOn(Camera, "requestCameraPermissionsAsync")
    .mockResolvedValue({ status: "denied", canAskAgain: false });

  expect(await camera.requestPermission()).toBe("blocked");
});

test("the release map is drawn by Google", () => {
  render(<map.MapCanvas initialRegion={ITALY_REGION} />);

  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe("google");
});

test("a custom marker stops tracking view changes once it is drawn", async () => {
  render(
    <map.MapCanvas
      initialRegion={ITALY_REGION}
      markers={[{ key: "a", position: { lat: 45, lng: 9 }, content: <Text>€1.00</Text> }]}
    />,
  );

  await loadMap();

  await waitFor(() => expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false));
});

test.each([
  [{}, true],
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, false],
])("the network state %j is online: %s", async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.checkOnline()).toBe(expected);
});

test("a change of the network state is reported", () => {
  const onChange = jest.fn();
  network.watchOnline(onChange);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(onChange).toHaveBeenCalledWith(false);
});

test("the token goes to secure storage, under a key that it accepts and for this device only", async () => {
  await tokenStorage.writeToken("secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    "secret",
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

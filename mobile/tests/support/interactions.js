import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import MapView from "react-native-maps";

/** Presses the last match, which is the topmost: sheets and dialogs follow the screens in the tree. */
export async function tap(name, role = "button") {
  const element = (await screen.findAllByRole(role, { name })).at(-1);
  // The handler's own promise is not awaited, since it may wait for a dialog.
  await act(async () => void fireEvent.press(element));
}

export const openTab = (name) => tap(name, "tab");

export async function typeText(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Delivers raw reads to the real camera adapter. */
export async function readBarcodes(...codes) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  await act(async () =>
    codes.forEach((data) => camera.props.onBarcodeScanned({ type: "ean13", data })),
  );
}

export const scanBarcode = (barcode) => readBarcodes(barcode, barcode);

export async function scanAndTypePrice({ barcode }, text) {
  await scanBarcode(barcode);
  await screen.findByText("Change");
  await typeText("Price in euros", text);
}

export async function openProduct({ barcode }) {
  await scanBarcode(barcode);
  await screen.findByLabelText("Price in euros");
  await tap("Close");
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Waits until the promise of `readValue` gives `expected`. */
export function waitForValue(readValue, expected) {
  return waitFor(async () => expect(await readValue()).toEqual(expected));
}

/** Sends the native event after which react-native-maps renders its markers. */
export async function loadMap() {
  const map = await waitFor(() => screen.UNSAFE_getAllByType(MapView).at(-1));
  act(() => map.find(({ type }) => typeof type === "string").props.onMapReady());
  return map;
}

export async function moveMapTo({ lat, lng }) {
  const map = await loadMap();
  act(() =>
    map.props.onRegionChangeComplete({
      latitude: lat,
      longitude: lng,
      latitudeDelta: 0.004,
      longitudeDelta: 0.004,
    }),
  );
}

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import MapView from "react-native-maps";
import { ITALY_REGION } from "@/utils/mapRegions";
import { postPrice } from "./support/backend";
import { loadMap, moveMapTo, openProduct, tap } from "./support/interactions";
import { startScenario } from "./support/scenario";

async function openProductMap(options) {
  const scenario = await startScenario(options);
  await openProduct(scenario.product);
  await tap("Show on map");
  await loadMap();
  await screen.findByLabelText("Lidl, €1.00, Good price");
  return scenario;
}

test("the map gains a pin when another user saves a price", async () => {
  const { contributor, product, pam } = await openProductMap();

  await postPrice(contributor, { product, store: pam, priceCents: 150 });

  expect(await screen.findByLabelText("Pam, €1.50, Average price")).toBeOnTheScreen();
});

test("Directions opens the system maps app", async () => {
  const { lidl } = await openProductMap();
  Linking.openURL.mockResolvedValue(true);
  fireEvent.press(screen.getByLabelText("Lidl, €1.00, Good price"), { stopPropagation() {} });

  await tap("Directions");

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lidl.lat},${lidl.lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lidl.lat}%2C${lidl.lng}`,
  );
});

test("with location denied the map shows Italy", async () => {
  await openProductMap({ position: undefined });

  expect(screen.UNSAFE_getByType(MapView).props.initialRegion).toEqual(ITALY_REGION);
});

test("an area without prices leads to the nearest priced store", async () => {
  const animateToRegion = jest
    .spyOn(MapView.prototype, "animateToRegion")
    .mockImplementation(() => {});
  const { position, conad } = await openProductMap();
  await moveMapTo({ ...position, lat: position.lat + 0.05 });

  await tap("Show the nearest price");

  await waitFor(() =>
    expect(animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining({ latitude: conad.lat }),
      expect.any(Number),
    ),
  );
});

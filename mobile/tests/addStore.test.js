import { screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import {
  expectText,
  moveMapTo,
  openTab,
  scanAndTypePrice,
  tap,
  typeText,
} from "./support/interactions";
import { startScenario } from "./support/scenario";

async function fillStoreForm(chain) {
  await typeText("Chain", chain);
  await typeText("Store name", `${chain} Centro`);
  await typeText("Address", "Via Verdi 2, Parma");
}

async function fillStoreFormFromSheet(chain) {
  const scenario = await startScenario();
  await scanAndTypePrice(scenario.product, "1,29");
  await tap(/Change/);
  await tap("Add store");
  await fillStoreForm(chain);
  return scenario;
}

async function movePinTo(position) {
  await tap("Move the pin");
  await screen.findByText("Store position");
  await moveMapTo(position);
  await tap("Confirm position");
}

test("Add store returns to the price sheet with the new store selected and the price intact", async () => {
  const { position } = await fillStoreFormFromSheet("Crai");
  await movePinTo({ ...position, lat: position.lat - 0.01 });

  await tap("Save store");

  expect(await screen.findByLabelText("Price in euros")).toHaveDisplayValue("1,29");
  await expectText("Crai Centro");
});

test("a store of the same chain within 50 m offers the existing one", async () => {
  const { user } = await fillStoreFormFromSheet("PAM");

  await tap("Save store");
  await tap("Yes, use it");

  await screen.findByLabelText("Price in euros");
  expect((await user.send("GET", "/me")).storeCount).toBe(0);
});

test("a store of another chain within 50 m is added after confirmation", async () => {
  await fillStoreFormFromSheet("Aldi");

  await tap("Save store");
  await tap("No, add mine");

  await screen.findByLabelText("Price in euros");
  await expectText("Aldi Centro");
});

test("a pin outside Italy is refused with a message", async () => {
  await fillStoreFormFromSheet("Migros");
  await movePinTo({ lat: 45.8353, lng: 9.0281 });

  await tap("Save store");

  await expectText(/The pin is outside Italy/);
});

test("a form that lacks only its pin scrolls to that error", async () => {
  await startScenario();
  await openTab("Map");
  await tap("Add store");
  await fillStoreForm("Crai");
  ScrollView.prototype.scrollTo.mockClear();

  await tap("Save store");

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 }));
});

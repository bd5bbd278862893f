import { screen, waitFor } from "@testing-library/react-native";
import { getBackendUrl } from "./support/backend";
import { startFaultProxy } from "./support/faultProxy";
import { expectText, openTab, tap, typeText } from "./support/interactions";
import { startScenario } from "./support/scenario";

async function searchText(text) {
  await openTab("Search");
  await typeText("Name, brand or barcode", text);
}

test("a search with a typo shows the correction, the lowest price and the unit price", async () => {
  await startScenario({ product: { name: "Mozzarella", netQuantity: 125 } });

  await searchText("mozarella");

  for (const text of ["Showing results for mozzarella", "from €1.00", "€8.00/kg"]) {
    await expectText(text);
  }
});

test("earlier results stay on screen while the next search loads", async () => {
  const proxy = await startFaultProxy(getBackendUrl());
  await startScenario({ apiUrl: proxy.url, product: { name: "Grissini" } });
  await searchText("griss");
  await expectText("Grissini");
  proxy.chooseFault = jest.fn(() => "hang");

  await typeText("Name, brand or barcode", "grissini torinesi");

  await waitFor(() => expect(proxy.chooseFault).toHaveBeenCalled());
  await expectText("Grissini");
});

async function openDrinksWithWine() {
  await startScenario({ product: { name: "Chianti", categoryId: "wine" } });
  await openTab("Search");
  await tap("Drinks");
}

test("a category tile lists its subcategories' products", async () => {
  await openDrinksWithWine();

  await expectText("Chianti");
});

test("a subcategory narrows the products of its category", async () => {
  await openDrinksWithWine();

  await tap("Beer", "radio");

  await expectText("No products found");
});

test("a suggested reference opens Add product pre-filled", async () => {
  await startScenario();
  await searchText("acme");

  await tap(/^Pasta 500 g/);

  expect(await screen.findByLabelText("Net quantity")).toHaveDisplayValue("500");
});

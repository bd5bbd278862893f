import { waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { createPriceFixtures, getBackendUrl, postPrice, postProduct } from "./support/backend";
import {
  expectText,
  openProduct,
  openTab,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startPhone } from "./support/phone";
import { startScenario } from "./support/scenario";

async function openList(prepareList) {
  const fixtures = await createPriceFixtures();
  await fixtures.user.send("PUT", `/shopping-list/items/${fixtures.product.id}`, { packCount: 2 });
  await prepareList?.(fixtures);
  const phone = await startPhone({ ...fixtures, apiUrl: getBackendUrl() });
  await openTab("My Products");
  await tap(/^Shopping list/);
  await expectText(/^Cheapest within 5 km/);
  return { ...fixtures, phone };
}

async function addRice(user) {
  const rice = await postProduct(user, { name: "Riso" });
  await user.send("PUT", `/shopping-list/items/${rice.id}`, {});
  return rice;
}

const listItems = async (user) => (await user.send("GET", "/shopping-list/items")).items;

test("Product detail adds its product to the list", async () => {
  const { user, product } = await startScenario();
  await openProduct(product);

  await tap("Add to shopping list");

  await waitForValue(async () => (await listItems(user))[0]?.product.id, product.id);
});

test("the list's search adds a product", async () => {
  await openList(({ user }) => postProduct(user, { name: "Polenta" }));

  await tap("Add product");
  await typeText("Name, brand or barcode", "polenta");
  await tap(/^Polenta/, "checkbox");
  await tap("Done");

  await expectText("2 items to buy");
});

test("an item without a nearby price is named as left out", async () => {
  await openList(({ user }) => addRice(user));

  await expectText("No price nearby, so left out of the totals: Riso");
});

test("the best split says what to buy where", async () => {
  await openList(async ({ user, lidl, conad }) => {
    const product = await addRice(user);
    await postPrice(user, { product, store: lidl, priceCents: 350 });
    await postPrice(user, { product, store: conad, priceCents: 200 });
  });

  await tap("Buy 1 item at Conad, save €1.50 more");

  for (const text of [/^€4.00 in all/, "2 × Spaghetti", "1 × Riso"]) await expectText(text);
});

test("a quantity and a tick set offline are synced after a restart", async () => {
  const { phone, user } = await openList();
  phone.setOnline(false);

  await tap("Increase: Spaghetti");
  await tap("Spaghetti", "checkbox");
  await expectText("Everything is in the trolley");

  await phone.restart({ isOnline: true });
  await waitFor(async () =>
    expect(await listItems(user)).toMatchObject([{ packCount: 3, isChecked: true }]),
  );
});

test("the list is shared as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openList();

  await tap("Share list");

  expect(share).toHaveBeenCalledWith({
    message: "Shopping list\n• 2 × Spaghetti, Molino Alba, 500\u00a0g",
  });
});

import { fireEvent, screen, within } from "@testing-library/react-native";
import { LIGHT_TOKENS, PIN_COLORS } from "@/constants/colors";
import { createUser, getBackendUrl, listPriceCents, postPrice } from "./support/backend";
import {
  expectText,
  loadMap,
  openProduct,
  openTab,
  scanAndTypePrice,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startPhone } from "./support/phone";
import { startScenario } from "./support/scenario";

test("acceptance check 1: Add price leads a guest through Sign-in back to the same product", async () => {
  const { product } = await startScenario({ user: undefined });
  await openProduct(product);

  await tap("Add price");
  await expectText("Sign in to add your price");
  await tap("Continue with Google");

  await screen.findByLabelText("Price in euros");
  await tap("Close");
  await expectText(product.barcode);
});

test("acceptance check 2: scanning a catalog barcode opens the product with the price sheet", async () => {
  await startScenario({ product: { barcode: "8001234567897", name: "Spaghetti n. 5" } });

  await scanBarcode("8001234567897");

  expect(await screen.findByLabelText("Price in euros")).toHaveProp("autoFocus", true);
  await expectText("Spaghetti n. 5");
});

test("acceptance check 3: scanning a barcode that the lookup knows pre-fills name, brand and photo", async () => {
  await startScenario();

  await scanBarcode("8001234567903");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Pasta 500 g");
  expect(screen.getByLabelText("Brand (optional)")).toHaveDisplayValue("Acme");
  expect(screen.getByTestId("product-photo", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("acceptance check 4: €1.20 between €1.00 and €2.00 is green, and the report lists 3 stores", async () => {
  const { product } = await startScenario();

  await scanAndTypePrice(product, "1,20");

  expect(await screen.findByText("Good price · €0.20 above the lowest")).toHaveStyle({
    color: LIGHT_TOKENS.priceLow,
  });
  await tap("Save");
  await expectText("Saved · today");
  await tap("Price report");
  for (const text of ["3 stores", "Lidl", "Pam", "Conad"]) await expectText(text);
});

test("acceptance check 5: a price saved on another device appears without a refresh", async () => {
  const { user, product, pam } = await startScenario();
  await openProduct(product);
  await expectText("Latest: Conad");

  await postPrice(await createUser(user.subject), { product, store: pam, priceCents: 137 });

  await expectText("€1.37");
});

test("acceptance check 6: a price added in airplane mode is pending, then saved once online", async () => {
  const { phone, user, product } = await startScenario();
  await scanAndTypePrice(product, "1,20");
  phone.setOnline(false);

  await tap("Save");
  await expectText("Pending");
  phone.setOnline(true);

  await expectText("Saved · today");
  expect(await listPriceCents(user, product)).toEqual([120, 200, 100]);
});

test("acceptance check 7: with the camera denied, Scan explains why and a typed code opens the product", async () => {
  const { product } = await startScenario({ cameraPermission: "blocked" });
  await expectText(/needs it to read barcodes/);

  await typeText("Type barcode", product.barcode);
  await tap("Find product");

  await expectText(product.name);
});

test("acceptance check 8: €9.00 for a product of about €1 asks for confirmation before saving", async () => {
  const { user, product } = await startScenario();
  await scanAndTypePrice(product, "9");
  await expectText(/^High price ·/);

  await tap("Save");

  await expectText("Is €9.00 right?");
  expect(await listPriceCents(user, product)).toEqual([200, 100]);
  await tap("Yes, save");
  await waitForValue(() => listPriceCents(user, product), [900, 200, 100]);
});

test("acceptance check 9: another user's personal product is not found by its name", async () => {
  await startScenario({ product: { name: "Focaccia di Maria", visibility: "personal" } });

  await openTab("Search");
  await typeText("Name, brand or barcode", "Focaccia di Maria");

  await expectText("No products found");
});

test("acceptance check 10: a third flag takes a price out of the bar and into the moderation queue", async () => {
  const { product, conadPrice } = await startScenario({ user: await createUser("moderator") });
  for (const user of [await createUser(), await createUser()]) {
    await user.send("POST", "/flags", {
      targetType: "price",
      targetId: conadPrice.id,
      reason: "wrong_price",
    });
  }
  await openProduct(product);

  await tap("Actions for €2.00, Conad");
  await tap("Flag this price");
  await tap("Wrong price", "radio");
  await tap("Send flag");
  await tap("Not now");

  await expectText("Not enough data");
  await tap("Back");
  await openTab("Profile");
  await tap(/Moderation queue/);
  await expectText("Wrong price × 3");
});

test("acceptance check 11: the map shows 3 coloured pins, and a pin shows its price and date", async () => {
  const { contributor, product, pam } = await startScenario();
  await postPrice(contributor, { product, store: pam, priceCents: 150 });
  await openProduct(product);

  await tap("Show on map");
  await loadMap();

  for (const [label, level] of [
    ["Lidl, €1.00, Good price", "low"],
    ["Pam, €1.50, Average price", "medium"],
    ["Conad, €2.00, High price", "high"],
  ]) {
    expect(within(await screen.findByLabelText(label)).getByTestId("price-pin")).toHaveStyle({
      backgroundColor: PIN_COLORS[level].background,
    });
  }
  fireEvent.press(screen.getByLabelText("Lidl, €1.00, Good price"), { stopPropagation() {} });
  await expectText(/800\sm · 3 days ago/);
  expect(screen.getAllByText("€1.00")).toHaveLength(2);
});

test("acceptance check 12: a starred product is under Favourites on this device and on a second one", async () => {
  const { user, product } = await startScenario();
  await openProduct(product);

  await tap("Add to favourites");

  await tap("Back");
  await openTab("My Products");
  await expectText(product.name);
  await waitForValue(async () => (await user.send("GET", "/favourites")).items.length, 1);
  await screen.unmountAsync();
  await startPhone({ apiUrl: getBackendUrl(), user: await createUser(user.subject) });
  await openTab("My Products");
  await expectText(product.name);
});

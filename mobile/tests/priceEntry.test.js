import { screen } from "@testing-library/react-native";
import {
  generatePosition,
  listPriceCents,
  postPrice,
  postProduct,
  postStore,
} from "./support/backend";
import {
  expectText,
  scanAndTypePrice,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startScenario } from "./support/scenario";

test("a scan takes one tap besides the digits to a saved price at the store within 200 m", async () => {
  const { user, product, pam } = await startScenario();

  await scanAndTypePrice(product, "€ 1,29");
  await tap("Save");

  await expectText("Saved · today");
  expect((await user.send("GET", "/me/prices")).items).toMatchObject([
    { price: { priceCents: 129, isPromo: false, store: pam } },
  ]);
});

test("the flags save a price per kg as a promo at the pack price", async () => {
  const { user, product } = await startScenario({ product: { netQuantity: 125 } });
  await scanAndTypePrice(product, "7,92");

  await tap("Price is per kg", "checkbox");
  await tap("Promo", "checkbox");
  await expectText(/per kg, so €0.99 for 125\sg/);
  await tap("Save");

  await expectText("Saved · today");
  expect((await user.send("GET", "/me/prices")).items).toMatchObject([
    { price: { priceCents: 99, isPromo: true } },
  ]);
});

test.each([
  ["1.299", /Thousands or decimals/],
  ["0", /at least €0.01/],
  ["10000", /highest price is €9,999.99/],
])("the price %s is refused with a message that names the cause", async (text, message) => {
  const { product } = await startScenario();
  await scanAndTypePrice(product, text);

  await tap("Save");

  await expectText(message);
});

test("a guest's draft is still there after Sign-in", async () => {
  const { product } = await startScenario({ user: undefined });
  await scanAndTypePrice(product, "1,29");

  await tap("Save");
  await tap("Continue with Google");

  expect(await screen.findByLabelText("Price in euros")).toHaveDisplayValue("1,29");
});

test("ten prices in one store take ten taps besides the digits", async () => {
  const { contributor, user } = await startScenario();

  for (let index = 0; index < 10; index += 1) {
    await scanAndTypePrice(await postProduct(contributor), `1,0${index}`);
    await tap("Save and scan next");
  }

  await waitForValue(async () => (await user.send("GET", "/me")).priceCount, 10);
});

test("one tap confirms the store's unchanged price and returns to the scanner", async () => {
  const { contributor, user, product, pam } = await startScenario();
  await postPrice(contributor, { product, store: pam, priceCents: 149, ageDays: 5 });
  await scanBarcode(product.barcode);

  await tap("Still €1.49? Confirm");

  await expectText("Point at a barcode");
  await waitForValue(() => listPriceCents(user, product), [149, 200, 100, 149]);
});

test("Undo after a mistyped price makes the earlier price current again", async () => {
  const { user, product, pam } = await startScenario();
  await postPrice(user, { product, store: pam, priceCents: 129 });
  await scanAndTypePrice(product, "2,90");
  await tap("Save");
  await waitForValue(() => listPriceCents(user, product), [290, 200, 100]);

  await tap("Undo");

  await waitForValue(() => listPriceCents(user, product), [129, 200, 100]);
});

test("a store picked in the sheet keeps the typed price", async () => {
  const { user, product, lidl } = await startScenario();
  await scanAndTypePrice(product, "1,05");

  await tap(/Change/);
  await tap(/· 800\sm$/);
  await tap("Save");

  await expectText("Saved · today");
  expect((await user.send("GET", "/me/prices")).items).toMatchObject([
    { price: { priceCents: 105, store: lidl } },
  ]);
});

test("the remembered store is not preselected 3 km away", async () => {
  const { phone, product, position } = await startScenario();
  await scanAndTypePrice(product, "1,29");
  await tap("Save and scan next");

  await phone.restart({ position: { ...position, lat: position.lat - 0.027 } });
  await scanBarcode(product.barcode);

  await expectText("Where did you see this price?");
});

async function pickStoreWithoutLocation(name) {
  const { phone, contributor } = await startScenario({ position: undefined });
  await postStore(contributor, name, generatePosition(), 0);
  await tap("Choose a store");
  await typeText("Chain, street or town", `${name} parma`);
  await tap(new RegExp(`^${name}`));
  return phone;
}

test("without a location, a searched store is remembered after a restart", async () => {
  const phone = await pickStoreWithoutLocation("Tigros");

  await phone.restart();

  await expectText("Tigros · Via Roma 1");
});

test("without a location, a searched store is not remembered the next day", async () => {
  const phone = await pickStoreWithoutLocation("Bennet");
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 86_400_000);

  await phone.restart();

  await expectText("Choose a store");
  clock.mockRestore();
});

test("a price that the phone cannot store stays in the sheet with a message", async () => {
  const { phone, product } = await startScenario();
  await scanAndTypePrice(product, "1,29");
  const { setItem } = phone.adapters.storage;
  phone.adapters.storage.setItem = (key, value) =>
    key.includes("outbox") ? Promise.reject(new Error("disk full")) : setItem(key, value);

  await tap("Save");

  await expectText(/could not be saved on this phone/);
  expect(screen.getByLabelText("Price in euros")).toHaveDisplayValue("1,29");
});

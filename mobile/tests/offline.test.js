import { screen, waitFor } from "@testing-library/react-native";
import {
  createPriceFixtures,
  getBackendUrl,
  listPriceCents,
  moderateAsOtherUser,
  postPrice,
  postProduct,
} from "./support/backend";
import { startFaultProxy } from "./support/faultProxy";
import {
  expectText,
  openProduct,
  openTab,
  scanAndTypePrice,
  tap,
  waitForValue,
} from "./support/interactions";
import { startPhone } from "./support/phone";
import { startScenario } from "./support/scenario";

async function queuePriceOffline({ phone, product }) {
  await scanAndTypePrice(product, "1,29");
  phone.setOnline(false);
  await tap("Save and scan next");
  await expectText(/1 price is waiting to be sent/);
}

test("after a cold start offline, a favourite that was never opened gets its store and verdict", async () => {
  const fixtures = await createPriceFixtures();
  await fixtures.user.send("PUT", `/favourites/${fixtures.product.id}`);
  const phone = await startPhone({ ...fixtures, apiUrl: getBackendUrl() });
  await waitFor(() => expect(phone.readStoredText()).toContain("boundaryPrices"));

  await phone.restart({ isOnline: false });
  await scanAndTypePrice(fixtures.product, "1,20");

  await expectText("Good price · €0.20 above the lowest");
});

test("after a cold start offline, a recently viewed product opens with its prices", async () => {
  const { phone, product } = await startScenario({ user: undefined });
  await openProduct(product);
  await expectText("Latest: Conad");

  await phone.restart({ isOnline: false });
  await openProduct(product);

  await expectText("Latest: Conad");
});

test("offline in a store, a favourite says where it is cheaper, from what was loaded at home", async () => {
  const { user, product, position } = await createPriceFixtures();
  await user.send("PUT", `/favourites/${product.id}`);
  const home = { ...position, lat: position.lat - 0.02 };
  const phone = await startPhone({ user, position: home, apiUrl: getBackendUrl() });
  await waitFor(() => expect(phone.readStoredText().match(/boundaryPrices/g)).toHaveLength(2));

  await phone.restart({ isOnline: false, position });
  await openProduct(product);

  await expectText("€1.00 less at Lidl");
});

async function queuePriceByBarcode(phone, barcode) {
  await expectText("Pam · Via Roma 1");
  phone.setOnline(false);
  await scanAndTypePrice({ barcode }, "1,29");
  await tap("Save");
  await expectText(/1 price is waiting to be sent/);
  phone.setOnline(true);
}

test("a barcode that is not cached takes a price, which is resolved when the network returns", async () => {
  const { phone, user, product } = await startScenario();

  await queuePriceByBarcode(phone, product.barcode);

  await waitForValue(() => listPriceCents(user, product), [129, 200, 100]);
});

test("a queued price for an unknown barcode is sent once the user adds the product", async () => {
  const { phone, user } = await startScenario();
  await queuePriceByBarcode(phone, "8001234567903");

  await tap("View");
  await tap("Add product");
  await tap("g", "radio");
  await tap("Save product");

  await waitForValue(
    async () => (await user.send("GET", "/me/prices")).items[0]?.product.name,
    "Pasta 500 g",
  );
});

test("with hanging requests, three saves survive a restart and are each sent once", async () => {
  const proxy = await startFaultProxy(getBackendUrl());
  proxy.chooseFault = ({ method }) => (method === "POST" ? "hang" : undefined);
  const { phone, contributor, user } = await startScenario({ apiUrl: proxy.url });
  for (const text of ["1,01", "1,02", "1,03"]) {
    await scanAndTypePrice(await postProduct(contributor), text);
    await tap("Save and scan next");
  }
  proxy.chooseFault = () => "hang";

  await phone.restart();
  await openTab("Profile");
  await tap(/My prices/);
  expect(await screen.findAllByText("Pending · Pam")).toHaveLength(3);

  proxy.chooseFault = () => undefined;
  await phone.restart();
  await waitForValue(async () => (await user.send("GET", "/me")).priceCount, 3);
});

async function showRefusedPrice() {
  const scenario = await startScenario();
  await queuePriceOffline(scenario);
  await moderateAsOtherUser("store", scenario.pam, "hide");
  scenario.phone.setOnline(true);
  await tap("View");
}

test("a refused price shows as Not sent with its reason", async () => {
  await showRefusedPrice();

  await expectText("Not sent · Pam");
  await expectText("This store was removed.");
});

test("a refused price can be discarded", async () => {
  await showRefusedPrice();

  await tap("Discard");

  await expectText("No prices yet");
});

async function expireSessionWithQueuedPrice() {
  const scenario = await startScenario();
  await queuePriceOffline(scenario);
  const [device] = (await scenario.user.send("GET", "/me/devices")).items;
  await scenario.user.send("DELETE", `/me/devices/${device.id}`);
  scenario.phone.setOnline(true);
  await expectText(/You were signed out/);
  return scenario;
}

test("a 401 opens Sign-in, and the queued price is sent after signing in again", async () => {
  const { contributor, product } = await expireSessionWithQueuedPrice();

  await tap("Continue with Google");

  await waitForValue(() => listPriceCents(contributor, product), [129, 200, 100]);
});

test("another account on the same phone neither sees nor sends a queued price", async () => {
  const { phone, contributor, product } = await expireSessionWithQueuedPrice();
  phone.state.subject = "someone-else";

  await tap("Continue with Google");
  await openTab("Profile");
  await tap("My prices");

  await expectText("No prices yet");
  expect(await listPriceCents(contributor, product)).toEqual([200, 100]);
});

test("signing out with an unsent price asks first", async () => {
  await queuePriceOffline(await startScenario());

  await openTab("Profile");
  await tap("Sign out");

  await expectText(/has not been sent, and will be lost/);
});

test("an open product shows what was saved while its socket was down", async () => {
  const { phone, contributor, product, pam } = await startScenario();
  await openProduct(product);
  await expectText("Latest: Conad");
  phone.setOnline(false);
  await postPrice(contributor, { product, store: pam, priceCents: 137 });

  phone.setOnline(true);

  await expectText("Latest: Pam");
});

test.each(["Search", "Map"])("%s shows the offline banner", async (tabName) => {
  const { phone } = await startScenario();
  await openTab(tabName);

  phone.setOnline(false);

  await expectText("You’re offline. You can still add prices.");
});

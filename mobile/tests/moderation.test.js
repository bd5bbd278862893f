import { fireEvent, screen } from "@testing-library/react-native";
import { createUser, moderateAsOtherUser, postPrice, postProduct } from "./support/backend";
import {
  expectNoText,
  expectText,
  openProduct,
  openTab,
  scanAndTypePrice,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startScenario } from "./support/scenario";

async function openQueueWithProduct(name) {
  const scenario = await startScenario({ user: await createUser("moderator"), product: { name } });
  await scenario.contributor.send("POST", "/flags", {
    targetType: "product",
    targetId: scenario.product.id,
    reason: "duplicate",
  });
  await openTab("Profile");
  await tap(/Moderation queue/);
  return scenario;
}

test("a shopper's Profile has no moderation queue", async () => {
  await startScenario();

  await openTab("Profile");

  await expectText("My prices");
  await expectNoText("Moderation queue");
});

test("a Wrong price flag offers to enter the right one at the same store", async () => {
  const { user, product, conad } = await startScenario();
  await openProduct(product);
  await tap("Actions for €2.00, Conad");
  await tap("Flag this price");
  await tap("Wrong price", "radio");
  await tap("Send flag");

  await tap("Enter it");
  await typeText("Price in euros", "1,20");
  await tap("Save");

  await waitForValue(
    async () => (await user.send("GET", "/me/prices")).items[0]?.price.store,
    conad,
  );
});

test("an open product says so when it is hidden", async () => {
  const { product } = await startScenario();
  await openProduct(product);

  await moderateAsOtherUser("product", product, "hide");

  await expectText("This product was removed");
});

test("an open price sheet says so when its store is hidden", async () => {
  const { product, pam } = await startScenario();
  await scanAndTypePrice(product, "1,29");

  await moderateAsOtherUser("store", pam, "hide");

  await expectText("This store was removed.");
});

async function mergeOpenProduct() {
  const scenario = await startScenario();
  const survivor = await postProduct(scenario.contributor, { name: "Spaghetti n. 5" });
  await openProduct(scenario.product);
  await moderateAsOtherUser("product", scenario.product, "merge", { mergedInto: survivor.id });
  return { ...scenario, survivor };
}

test("an open product becomes its survivor after a merge", async () => {
  const { survivor } = await mergeOpenProduct();

  await expectText(survivor.barcode);
});

test("an open product gets the live prices of its survivor after a merge", async () => {
  const { contributor, survivor, pam } = await mergeOpenProduct();
  await expectText(survivor.barcode);

  await postPrice(contributor, { product: survivor, store: pam, priceCents: 137 });

  await expectText("Latest: Pam");
});

async function countBarcodeMatches({ contributor, product }) {
  return (await contributor.send("GET", `/products?barcode=${product.barcode}`)).items.length;
}

test("Hide takes a product out of the catalog", async () => {
  const scenario = await openQueueWithProduct("Rigatoni");
  await expectText("Rigatoni");

  await tap("Hide");

  await waitForValue(() => countBarcodeMatches(scenario), 0);
});

test("Restore in the hidden list returns a product to the catalog", async () => {
  const scenario = await openQueueWithProduct("Paccheri");
  await moderateAsOtherUser("product", scenario.product, "hide");
  await tap("Hidden", "radio");
  await expectText(/^Hidden by/);

  fireEvent.press(screen.getAllByRole("button", { name: "Restore" })[0]);

  await waitForValue(() => countBarcodeMatches(scenario), 1);
});

test("Merge suggests the duplicate and merges it after confirmation", async () => {
  const { contributor, product } = await openQueueWithProduct("Bucatini n.9");
  const survivor = await postProduct(contributor, { name: "Bucatini trafilati" });

  await tap("Merge");
  await tap(/^Bucatini trafilati/);
  await expectText("Merge these two?");
  await tap("Merge");

  await waitForValue(
    async () => (await contributor.send("GET", `/products/${product.id}`)).id,
    survivor.id,
  );
});

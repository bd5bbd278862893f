import { listPriceCents, postPrice } from "./support/backend";
import { expectText, openTab, tap, typeText, waitForValue } from "./support/interactions";
import { startScenario } from "./support/scenario";

async function openOwnPriceMenu() {
  const scenario = await startScenario();
  await postPrice(scenario.user, {
    product: scenario.product,
    store: scenario.pam,
    priceCents: 192,
    ageDays: 2,
  });
  await openTab("Profile");
  await tap("My prices");
  await tap("Actions for €1.92, Spaghetti");
  return scenario;
}

test("My prices corrects a price on its own day", async () => {
  const { user, product } = await openOwnPriceMenu();

  await tap("Correct price");
  await typeText("Price in euros", "1,29");
  await tap("Save");

  await waitForValue(() => listPriceCents(user, product), [200, 129, 100]);
});

test("the correction sheet names the amount that it replaces", async () => {
  await openOwnPriceMenu();

  await tap("Correct price");

  await expectText("Replaces €1.92");
});

test("My prices withdraws a price", async () => {
  const { user, product } = await openOwnPriceMenu();

  await tap("Withdraw price");
  await tap("Withdraw");

  await waitForValue(() => listPriceCents(user, product), [200, 100]);
});

import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { test } from "../support/fixtures.js";
import {
  buildDemoPath,
  openProduct,
  openShoppingList,
  savePriceOffline,
  scanAndTypePrice,
} from "../support/flows.js";

async function startDevicePair(startPhone) {
  const query = { subject: randomUUID() };
  const phones = [await startPhone({ query }), await startPhone({ query })];
  for (const phone of phones) await phone.signIn();
  return phones;
}

test("a scanned price appears on a guest's open product", async ({ startPhone }) => {
  const shopper = await startPhone();
  const guest = await startPhone({ path: buildDemoPath() });
  await shopper.signIn();

  await scanAndTypePrice(shopper, "1,23");
  await shopper.tap("Save");

  await expect(guest.findText("€1.23")).toBeVisible();
});

test("a price saved offline reaches the other device when the network returns", async ({
  startPhone,
}) => {
  const [first, second] = await startDevicePair(startPhone);
  await openProduct(second);
  await savePriceOffline(first, "common.save");

  await first.setOffline(false);

  await expect(second.findText("Saved · today")).toBeVisible();
});

test("a favourite appears on the other device, where a swipe removes it from both", async ({
  startPhone,
}) => {
  const [first, second] = await startDevicePair(startPhone);
  await second.openTab("MyProducts");
  await openProduct(first, "Ricotta");

  await first.tap("Add to favourites");

  const { y } = await second.findText("Ricotta").boundingBox();
  await second.page.mouse.move(330, y);
  await second.page.mouse.down();
  await second.page.mouse.move(60, y, { steps: 12 });
  await second.page.mouse.up();
  await expect(first.findRole("button", "Add to favourites")).toBeVisible();
});

test("two devices share one shopping list and its comparison", async ({ startPhone }) => {
  const [first, second] = await startDevicePair(startPhone);
  await openShoppingList(second);
  await openProduct(first, "Burro");

  await first.tap("Add to shopping list");
  await first.tap("View");
  await expect(second.findText("Cheapest within 5 km")).toBeVisible();

  await second.tap("Burro", "checkbox");
  await expect(first.findText("Everything is in the trolley")).toBeVisible();
});

test("a device that is signed out from another one is sent to Sign-in at once", async ({
  startPhone,
}) => {
  const [first, second] = await startDevicePair(startPhone);
  await first.openTab("Profile");
  await first.tapText("Linked devices");

  await first.tap("Sign out Browser preview");
  await first.tap("Sign out");

  await expect(second.findText("You were signed out")).toBeVisible();
});

import { openShoppingList } from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

defineScene("list", { signIn: "google" }, async (phone) => {
  await openShoppingList(phone);
  return phone.findText(phone.t("list.moreStores"));
});

defineScene("list-split", { signIn: "google" }, async (phone) => {
  await openShoppingList(phone);
  await phone.tapText(/, save |e risparmi/);
  return phone.findText(phone.t("list.splitTitle"));
});

defineScene("list-search", { signIn: "google" }, async (phone) => {
  await openShoppingList(phone);
  await phone.tap(phone.t("product.add"));
  await phone.fillField(phone.t("search.placeholder"), "latte");
  return phone.findText("Latte intero UHT");
});

defineScene(
  "list-location-denied",
  { signIn: "google", query: { location: "blocked" } },
  async (phone) => {
    await openShoppingList(phone);
    return phone.findText(phone.t("list.noArea.title"));
  },
);

defineScene("list-guest", {}, async (phone) => {
  await openShoppingList(phone);
  return phone.findText(phone.t("guest.list.title"));
});

import {
  buildDemoPath,
  openFromProfile,
  openShoppingList,
  savePriceOffline,
} from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

defineScene("sign-in", { path: buildDemoPath() }, async (phone) => {
  await phone.tap(phone.t("priceSheet.title"));
  return phone.findText(phone.t("signIn.reasons.price"));
});

defineScene("sign-in-failed", { path: buildDemoPath() }, async (phone) => {
  await phone.tap(phone.t("priceSheet.title"));
  await phone.setOffline(true);
  await phone.tap(phone.t("signIn.google"));
  return phone.findText(phone.t("signIn.failed"));
});

defineScene("my-products", { signIn: "google" }, async (phone) => {
  await phone.openTab("MyProducts");
  return phone.findText("Mozzarella");
});

defineScene("my-products-personal", { signIn: "google" }, async (phone) => {
  await phone.openTab("MyProducts");
  await phone.tap(phone.t("myProducts.personal.title"), "radio");
  return phone.findText("Focaccia");
});

defineScene("my-products-guest", {}, async (phone) => {
  await phone.openTab("MyProducts");
  return phone.findText(phone.t("guest.favourites.title"));
});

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

defineScene("profile", { signIn: "google" }, async (phone) => {
  await phone.openTab("Profile");
  return phone.findText("lontra_42");
});

defineScene("profile-guest", {}, async (phone) => {
  await phone.openTab("Profile");
  return phone.findText(phone.t("guest.account.title"));
});

defineScene("profile-nickname", { signIn: "google", hasKeyboard: true }, async (phone) => {
  await phone.openTab("Profile");
  await phone.tap(phone.t("profile.editNickname"));
  return phone.findText(phone.t("profile.nicknameHint"));
});

defineScene("profile-theme", {}, async (phone) => {
  await openFromProfile(phone, "preferences.theme.title");
  return phone.findText(phone.t("preferences.theme.options.dark"));
});

defineScene("profile-delete", { signIn: "google" }, async (phone) => {
  await openFromProfile(phone, "profile.delete");
  return phone.findText(phone.t("profile.deletion.title"));
});

defineScene("my-prices", { signIn: "google" }, async (phone) => {
  await openFromProfile(phone, "myPrices.title");
  return phone.findRole("button", /^(Actions for|Azioni per)/);
});

defineScene("my-prices-pending", { signIn: "google" }, async (phone) => {
  await savePriceOffline(phone, "priceSheet.saveAndScan");
  await openFromProfile(phone, "myPrices.title");
  return phone.findRole("button", phone.t("outbox.cancel"));
});

defineScene("devices", { signIn: "google" }, async (phone) => {
  await openFromProfile(phone, "devices.title");
  return phone.findText(phone.t("devices.current"));
});

defineScene("credits", {}, async (phone) => {
  await openFromProfile(phone, "credits.title");
  return phone.findText(phone.t("credits.stores.message"));
});

defineScene("privacy", {}, async (phone) => {
  await openFromProfile(phone, "privacy.title");
  return phone.findText(phone.t("privacy.account.message"));
});

defineScene("moderation", { signIn: "apple" }, async (phone) => {
  await openFromProfile(phone, "moderation.title");
  return phone.findText(phone.t("moderation.statuses.flagged"));
});

defineScene("merge", { signIn: "apple" }, async (phone) => {
  await openFromProfile(phone, "moderation.title");
  await phone.tap(phone.t("moderation.merge"));
  return phone.findText("Via Spallanzani");
});

defineScene("merge-confirmation", { signIn: "apple" }, async (phone) => {
  await openFromProfile(phone, "moderation.title");
  await phone.page
    .getByRole("button", { name: phone.t("moderation.merge") })
    .first()
    .click();
  await phone.tapText("Spaghetti n. 5");
  return phone.findText(phone.t("merge.confirmTitle"));
});

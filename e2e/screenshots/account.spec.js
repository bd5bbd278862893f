import {
  LONGEST_RESPONSES,
  REFUSED_PRICE_SCRIPT,
  buildScript,
} from "../../dev/scripted/scripts.js";
import {
  buildDemoPath,
  openFromProfile,
  savePriceOffline,
  saveRefusedPrice,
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

defineScene(
  "sign-in-cancelled",
  { path: buildDemoPath(), query: { signIn: "cancelled" } },
  async (phone) => {
    await phone.tap(phone.t("priceSheet.title"));
    await phone.tap(phone.t("signIn.google"));
    return phone.findText(phone.t("signIn.cancelled"));
  },
);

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

defineScene("profile-end", { signIn: "google" }, async (phone) => {
  await phone.openTab("Profile");
  await phone.findText(phone.t("profile.delete")).scrollIntoViewIfNeeded();
  return phone.findText(phone.t("profile.delete"));
});

defineScene("profile-sign-out-pending", { signIn: "google" }, async (phone) => {
  await savePriceOffline(phone, "priceSheet.saveAndScan");
  await phone.openTab("Profile");
  await phone.tap(phone.t("profile.signOut"));
  return phone.findText(phone.t("profile.unsentTitle"));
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

defineScene(
  "my-prices-not-sent",
  { signIn: "google", script: REFUSED_PRICE_SCRIPT },
  async (phone) => {
    await saveRefusedPrice(phone);
    await phone.tap(phone.t("common.view"));
    return phone.findRole("button", phone.t("outbox.discard"));
  },
);

defineScene("my-prices-correction", { signIn: "google", hasKeyboard: true }, async (phone) => {
  await openFromProfile(phone, "myPrices.title");
  await phone.page
    .getByRole("button", { name: /^(Actions for|Azioni per)/ })
    .first()
    .click();
  await phone.tap(phone.t("priceSheet.correctTitle"));
  return phone.findText(phone.t("priceSheet.previewHint"));
});

defineScene(
  "devices",
  { signIn: "google", script: buildScript("empty", LONGEST_RESPONSES) },
  async (phone) => {
    await openFromProfile(phone, "devices.title");
    return phone.findText(phone.t("devices.current"));
  },
);

defineScene("credits", {}, async (phone) => {
  await openFromProfile(phone, "credits.title");
  return phone.findText(phone.t("credits.stores.message"));
});

defineScene("privacy", {}, async (phone) => {
  await openFromProfile(phone, "privacy.title");
  return phone.findText(phone.t("privacy.account.message"));
});

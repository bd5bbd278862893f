import { LONGEST_RESPONSES, buildScript } from "../../dev/scripted/scripts.js";
import { SCRIPTED_PRODUCT_PATH, buildDemoPath, openFromProfile } from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

defineScene("map-stores", {}, async (phone) => {
  await phone.openTab("Map");
  return phone.findRole("button", "Lidl");
});

defineScene("map-store-selected", {}, async (phone) => {
  await phone.openTab("Map");
  await phone.tap("Esselunga");
  return phone.findText(phone.t("map.directions"));
});

defineScene("map-stores-empty", { script: buildScript("empty") }, async (phone) => {
  await phone.openTab("Map");
  return phone.findText(phone.t("map.noStores"));
});

defineScene("map-product", { path: buildDemoPath() }, async (phone) => {
  await phone.tap(phone.t("product.showOnMap"));
  await phone.tap(/^Conad/);
  return phone.findText(phone.t("map.directions"));
});

defineScene(
  "map-prices-elsewhere",
  {
    path: SCRIPTED_PRODUCT_PATH,
    script: buildScript("empty", {
      ...LONGEST_RESPONSES,
      "GET /map/markers": { body: { markers: [], storeCount: 0 } },
    }),
  },
  async (phone) => {
    await phone.tap(phone.t("product.showOnMap"));
    return phone.findText(phone.t("map.pricesElsewhere"));
  },
);

defineScene("map-location-denied", { query: { location: "blocked" } }, async (phone) => {
  await phone.openTab("Map");
  return phone.findText(/^40 /);
});

defineScene("add-store", { signIn: "google" }, async (phone) => {
  await phone.tapText("Viale Piave");
  await phone.tap(phone.t("addStore.title"));
  await phone.tap("Esselunga", "radio");
  return phone.findText(phone.t("addStore.save"));
});

defineScene("add-store-errors", { signIn: "google", hasKeyboard: true }, async (phone) => {
  await phone.openTab("Map");
  await phone.tap(phone.t("addStore.title"));
  await phone.tap(phone.t("addStore.save"));
  return phone.findText(phone.t("form.required"));
});

defineScene("add-store-duplicate", { signIn: "google" }, async (phone) => {
  await phone.tapText("Viale Piave");
  await phone.tap(phone.t("addStore.title"));
  await phone.tap("Coop", "radio");
  await phone.fillField(phone.t("addStore.address"), "Viale Piave 36, Milano");
  await phone.tap(phone.t("addStore.save"));
  return phone.findText(phone.t("addStore.duplicate.title"));
});

defineScene("add-store-pin", { signIn: "google" }, async (phone) => {
  await phone.openTab("Map");
  await phone.tap(phone.t("addStore.title"));
  await phone.tap(phone.t("addStore.dropPin"));
  return phone.findText(phone.t("addStore.picker.hint"));
});

defineScene("choose-area", { query: { location: "blocked" } }, async (phone) => {
  await openFromProfile(phone, "area.choose");
  return phone.findText(phone.t("map.zoomIn"));
});

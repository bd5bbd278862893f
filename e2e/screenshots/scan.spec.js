import { REFUSED_PRICE_SCRIPT } from "../../dev/scripted/scripts.js";
import {
  UNKNOWN_BARCODE,
  savePriceOffline,
  saveRefusedPrice,
  scanAndTypePrice,
} from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

defineScene("scan", {}, (phone) => {
  return phone.findText("Viale Piave");
});

defineScene("scan-saved-offline", { signIn: "google" }, async (phone) => {
  await savePriceOffline(phone, "priceSheet.saveAndScan");
  return phone.findRole("button", phone.t("common.undo"));
});

defineScene("scan-camera-denied", { query: { camera: "blocked" } }, (phone) => {
  return phone.findText(phone.t("scan.denied.title"));
});

defineScene("scan-camera-failed", { query: { camera: "failing" } }, (phone) => {
  return phone.findText(phone.t("scan.failed.title"));
});

defineScene("scan-not-sent", { signIn: "google", script: REFUSED_PRICE_SCRIPT }, async (phone) => {
  await saveRefusedPrice(phone);
  return phone.findRole("button", phone.t("common.view"));
});

defineScene("scan-typed-barcode", { hasKeyboard: true }, async (phone) => {
  await phone.typeBarcode("8001234567890");
  return phone.findText(phone.t("form.barcode.wrongCheckDigit"));
});

defineScene("price-sheet-empty", { hasKeyboard: true }, async (phone) => {
  await phone.scanDemoBarcode();
  return phone.findRole("button", /\? Conf/);
});

defineScene("price-sheet", { hasKeyboard: true }, async (phone) => {
  await scanAndTypePrice(phone, "1.19");
  return phone.findText(/\/kg/);
});

defineScene("price-sheet-unit-price", {}, async (phone) => {
  await scanAndTypePrice(phone, "1,78");
  await phone.tap(phone.t("prices.promo"), "checkbox");
  await phone.tap(/kg/, "checkbox");
  return phone.findText(phone.t("verdict.low"));
});

defineScene("price-sheet-errors", { query: { location: "blocked" } }, async (phone) => {
  await phone.scanDemoBarcode();
  await phone.fillField(phone.t("priceSheet.price"), "1.299");
  await phone.tap(phone.t("common.save"));
  return phone.findText(phone.t("priceSheet.errors.noStore"));
});

defineScene("price-sheet-outlier", { signIn: "google" }, async (phone) => {
  await scanAndTypePrice(phone, "9");
  await phone.tap(phone.t("common.save"));
  return phone.findText(phone.t("priceSheet.outlier.confirm"));
});

defineScene("price-sheet-unresolved", { signIn: "google" }, async (phone) => {
  await phone.findText("Viale Piave").waitFor();
  await phone.setOffline(true);
  await phone.typeBarcode(UNKNOWN_BARCODE);
  return phone.findText(phone.t("priceSheet.unresolved"));
});

defineScene("store-picker", {}, async (phone) => {
  await phone.tapText("Viale Piave");
  return phone.findText("Via Tadino");
});

defineScene("store-picker-location-denied", { query: { location: "blocked" } }, async (phone) => {
  await phone.tapText(phone.t("storePicker.title"));
  return phone.findText(phone.t("storePicker.prompt.title"));
});

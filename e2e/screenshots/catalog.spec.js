import path from "node:path";
import { UNKNOWN_BARCODE, buildDemoPath, openProduct, searchText } from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

const PHOTO_PATH = path.join(import.meta.dirname, "../../mobile/assets/icon.png");

defineScene("search", { path: buildDemoPath() }, async (phone) => {
  await phone.findText(phone.t("prices.recent")).waitFor();
  await phone.tap(phone.t("common.back"));
  await phone.openTab("Search");
  return phone.findText(phone.t("search.recent"));
});

defineScene("search-results", {}, async (phone) => {
  await searchText(phone, "spagetti");
  return phone.findText(phone.t("search.correction"));
});

defineScene("search-category", {}, async (phone) => {
  await phone.openTab("Search");
  await phone.tap(/^(Pantry|Dispensa)$/);
  return phone.findText("Maionese");
});

defineScene("search-references", {}, async (phone) => {
  await searchText(phone, "acme");
  return phone.findText(phone.t("search.references.title"));
});

defineScene("product-form-prefilled", {}, async (phone) => {
  await phone.typeBarcode("8001234567903");
  return phone.findText(phone.t("productForm.notices.prefilled"));
});

defineScene("product-form-errors", { hasKeyboard: true }, async (phone) => {
  await phone.typeBarcode(UNKNOWN_BARCODE);
  await phone.tap(phone.t("productForm.save"));
  return phone.findText(phone.t("form.required"));
});

defineScene("product-form-missing-choices", {}, async (phone) => {
  await phone.typeBarcode(UNKNOWN_BARCODE);
  await phone.fillField(phone.t("productForm.quantity"), "250");
  await phone.fillField(phone.t("productForm.name"), "Taralli");
  await phone.tap(phone.t("productForm.save"));
  return phone.findText(phone.t("productForm.categoryRequired"));
});

defineScene("product-form-scale-label", {}, async (phone) => {
  await phone.typeBarcode("2123456003499");
  await phone.findText(phone.t("productForm.personalOn")).scrollIntoViewIfNeeded();
  return phone.findText(phone.t("productForm.personalOn"));
});

defineScene("product-form-category", {}, async (phone) => {
  await phone.typeBarcode(UNKNOWN_BARCODE);
  await phone.tap(phone.t("productForm.category"));
  return phone.findText(/^(Pantry|Dispensa)$/);
});

defineScene("product-form-discard", {}, async (phone) => {
  await phone.typeBarcode(UNKNOWN_BARCODE);
  await phone.fillField(phone.t("productForm.name"), "Taralli");
  await phone.tap(phone.t("common.back"));
  return phone.findText(phone.t("form.discard.title"));
});

defineScene("product-form-edit", { signIn: "apple" }, async (phone) => {
  await openProduct(phone);
  await phone.tap(phone.t("product.menu"));
  await phone.tapText(phone.t("productForm.editTitle"));
  return phone.findText(phone.t("productForm.save"));
});

defineScene("product-form-read-only", { signIn: "google" }, async (phone) => {
  await openProduct(phone);
  await phone.tap(phone.t("product.menu"));
  await phone.tapText(phone.t("productForm.editTitle"));
  return phone.findText(phone.t("productForm.readOnly.title"));
});

defineScene("product-form-subcategory", {}, async (phone) => {
  await phone.typeBarcode(UNKNOWN_BARCODE);
  await phone.tap(phone.t("productForm.category"));
  await phone.tap(/^(Pantry|Dispensa)$/);
  return phone.findRole("radio", phone.t("productForm.otherSubcategory"));
});

defineScene("product-form-barcode-conflict", { signIn: "apple" }, async (phone) => {
  await openProduct(phone, "Mozzarella");
  await phone.tap(phone.t("product.menu"));
  await phone.tapText(phone.t("productForm.editTitle"));
  await phone.fillField(phone.t("productForm.barcode"), "8001234567897");
  await phone.tap(phone.t("productForm.save"));
  return phone.findText(phone.t("productForm.conflict.title"));
});

defineScene("product-photo-failed", { signIn: "apple" }, async (phone) => {
  await phone.page.route("**/media", (route) => route.abort());
  phone.page.on("filechooser", (chooser) => chooser.setFiles(PHOTO_PATH));
  await openProduct(phone);
  await phone.tap(phone.t("product.menu"));
  await phone.tapText(phone.t("productForm.editTitle"));
  await phone.tap(phone.t("productForm.photo.change"));
  await phone.tap(phone.t("productForm.photo.gallery"));
  await phone.page.waitForFunction(() =>
    [...document.images].some((image) => image.naturalWidth === 800),
  );
  await phone.tap(phone.t("productForm.save"));
  return phone.findText(phone.t("product.photoFailed"));
});

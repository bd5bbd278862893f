import { findDemoProduct } from "../../dev/backend/seed/demoCatalog.js";
import { PRODUCT } from "../../dev/scripted/scripts.js";

export const SCRIPTED_PRODUCT_PATH = `/product/${PRODUCT.id}`;
export const UNKNOWN_BARCODE = "8009999999991";

export function buildDemoPath(productName = "Spaghetti n. 5") {
  return `/product/${findDemoProduct(productName).id}`;
}

export async function searchText(phone, text) {
  await phone.openTab("Search");
  await phone.fillField(phone.t("search.placeholder"), text);
}

export async function openProduct(phone, name = "Spaghetti n. 5") {
  await searchText(phone, name);
  await phone.page.getByText(name, { exact: true }).first().click();
  await phone.findRole("button", phone.t("product.menu")).waitFor();
}

export async function scanAndTypePrice(phone, text) {
  await phone.scanDemoBarcode();
  await phone.findText(phone.t("common.change")).waitFor();
  await phone.fillField(phone.t("priceSheet.price"), text);
}

export async function savePriceOffline(phone, buttonKey) {
  await scanAndTypePrice(phone, "1,15");
  await phone.findText(phone.t("prices.recent")).waitFor();
  await phone.setOffline(true);
  await phone.tap(phone.t(buttonKey));
}

/** Returns to Scan after a save that `REFUSED_PRICE_SCRIPT` refuses. */
export async function saveRefusedPrice(phone) {
  await scanAndTypePrice(phone, "9999,99");
  await phone.tap(phone.t("priceSheet.saveAndScan"));
}

export async function openFromProfile(phone, titleKey) {
  await phone.openTab("Profile");
  await phone.tapText(phone.t(titleKey));
}

export async function openShoppingList(phone) {
  await phone.openTab("MyProducts");
  await phone.tapText(phone.t("list.title"));
}

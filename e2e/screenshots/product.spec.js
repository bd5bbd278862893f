import {
  PRODUCT,
  REFUSED_PRICE_SCRIPT,
  buildFailure,
  buildScript,
} from "../../dev/scripted/scripts.js";
import {
  SCRIPTED_PRODUCT_PATH,
  buildDemoPath,
  openProduct,
  savePriceOffline,
  scanAndTypePrice,
} from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

defineScene("product", { path: buildDemoPath() }, (phone) => {
  return phone.findText(phone.t("product.alternatives"));
});

defineScene("product-alternatives", { path: buildDemoPath() }, async (phone) => {
  await phone.findText(phone.t("credits.stores.short")).scrollIntoViewIfNeeded();
  await phone.findText(phone.t("product.alternatives")).scrollIntoViewIfNeeded();
  return phone.findText(phone.t("product.alternatives"));
});

defineScene("product-pending", { signIn: "google" }, async (phone) => {
  await savePriceOffline(phone, "common.save");
  return phone.findText(phone.t("outbox.pending"));
});

defineScene(
  "product-not-sent",
  { signIn: "google", script: REFUSED_PRICE_SCRIPT },
  async (phone) => {
    await scanAndTypePrice(phone, "9999,99");
    await phone.tap(phone.t("common.save"));
    await phone.findRole("button", phone.t("outbox.discard")).scrollIntoViewIfNeeded();
    return phone.findText(phone.t("outbox.notSent"));
  },
);

defineScene(
  "product-removed",
  {
    path: SCRIPTED_PRODUCT_PATH,
    script: buildScript("empty", { "GET /products/:id": buildFailure(404, "product_removed") }),
  },
  (phone) => {
    return phone.findText(phone.t("product.removed.title"));
  },
);

defineScene(
  "product-scope",
  { path: buildDemoPath(), query: { location: "blocked" } },
  async (phone) => {
    await phone.tapText(phone.t("nearby.prompt.title"));
    return phone.findText(phone.t("area.radius"));
  },
);

defineScene("product-price-menu", { path: buildDemoPath() }, async (phone) => {
  await phone.tap(/^(Actions for|Azioni per)/);
  return phone.findText(phone.t("flag.title.store"));
});

defineScene("flag", { signIn: "google" }, async (phone) => {
  await openProduct(phone);
  await phone.tap(phone.t("product.menu"));
  await phone.tapText(phone.t("flag.title.product"));
  await phone.tapText(phone.t("flag.reasons.duplicate"));
  return phone.findText(phone.t("flag.send"));
});

defineScene("flag-note", { signIn: "google", hasKeyboard: true }, async (phone) => {
  await openProduct(phone);
  await phone.tap(phone.t("product.menu"));
  await phone.tapText(phone.t("flag.title.product"));
  await phone.tapText(phone.t("flag.reasons.wrong_product"));
  await phone.fillField(phone.t("flag.note"), "Sono linguine");
  return phone.findText(phone.t("flag.send"));
});

defineScene("product-photo", { path: buildDemoPath() }, async (phone) => {
  await phone.tap(phone.t("product.enlargePhoto"));
  return phone.findRole("button", phone.t("common.close"));
});

defineScene("report", { path: buildDemoPath() }, async (phone) => {
  await phone.tap(phone.t("report.title"));
  return phone.findRole("slider");
});

defineScene("report-year", { path: buildDemoPath() }, async (phone) => {
  await phone.tap(phone.t("report.title"));
  await phone.tap(/365/, "radio");
  return phone.findRole("slider");
});

defineScene(
  "crash",
  {
    path: SCRIPTED_PRODUCT_PATH,
    script: buildScript("empty", { "GET /products/:id": { body: { ...PRODUCT, name: null } } }),
  },
  (phone) => {
    return phone.findText(phone.t("states.crash.title"));
  },
);

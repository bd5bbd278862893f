// Every screen that loads data, in each state that the scripted server can put it in.

import { LONGEST_RESPONSES, PRODUCT_RESPONSES, buildScript } from "../../dev/scripted/scripts.js";
import {
  SCRIPTED_PRODUCT_PATH,
  openFromProfile,
  openShoppingList,
  scanAndTypePrice,
  searchText,
} from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

const FROM_PRODUCT = { path: SCRIPTED_PRODUCT_PATH };
const SIGNED_IN = { signIn: "google" };

const SCREENS = {
  product: {
    options: FROM_PRODUCT,
    openScreen: () => {},
    emptyKey: "verdict.none",
  },
  report: {
    options: FROM_PRODUCT,
    openScreen: (phone) => phone.tap(phone.t("report.title")),
    emptyKey: "report.emptyMessage",
  },
  map: {
    options: FROM_PRODUCT,
    openScreen: (phone) => phone.tap(phone.t("product.showOnMap")),
    emptyKey: "map.noPrices",
    offlineKey: "states.offlineBanner.zero",
  },
  search: {
    options: {},
    openScreen: (phone) => searchText(phone, "tagliatelle"),
    emptyKey: "search.empty.title",
  },
  list: {
    options: SIGNED_IN,
    openScreen: openShoppingList,
    emptyKey: "list.empty.title",
  },
  "my-products": {
    options: SIGNED_IN,
    openScreen: (phone) => phone.openTab("MyProducts"),
    emptyKey: "myProducts.favourites.empty.title",
  },
  "my-prices": {
    options: SIGNED_IN,
    openScreen: (phone) => openFromProfile(phone, "myPrices.title"),
    emptyKey: "myPrices.empty.title",
  },
  devices: { options: SIGNED_IN, openScreen: (phone) => openFromProfile(phone, "devices.title") },
  moderation: {
    options: SIGNED_IN,
    openScreen: (phone) => openFromProfile(phone, "moderation.title"),
    emptyKey: "moderation.open.empty.title",
  },
};

for (const [
  screenName,
  { options, openScreen, emptyKey, offlineKey = "states.offline.title" },
] of Object.entries(SCREENS)) {
  function defineState(stateName, script, findMarker) {
    defineScene(`${screenName}-${stateName}`, { ...options, script }, async (phone) => {
      await openScreen(phone);
      return findMarker(phone);
    });
  }
  const findLoadingMarker = (phone) =>
    phone.findRole("progressbar").or(phone.findText(phone.t("common.loading")));

  defineState("loading", buildScript("slow", PRODUCT_RESPONSES), findLoadingMarker);
  defineState("error", buildScript("failing", PRODUCT_RESPONSES), (phone) =>
    phone.findRole("button", phone.t("common.retry")),
  );
  defineState("offline", buildScript("slow", PRODUCT_RESPONSES), async (phone) => {
    await findLoadingMarker(phone).waitFor();
    await phone.setOffline(true);
    return phone.findText(phone.t(offlineKey));
  });
  // The list of devices always holds the current one.
  if (!emptyKey) continue;
  defineState("empty", buildScript("empty", PRODUCT_RESPONSES), (phone) =>
    phone.findText(phone.t(emptyKey)),
  );
  defineState("longest", buildScript("empty", LONGEST_RESPONSES), (phone) =>
    phone.findText(/999[.,]99/),
  );
}

defineScene(
  "price-sheet-longest",
  { script: buildScript("empty", LONGEST_RESPONSES), hasKeyboard: true },
  async (phone) => {
    await scanAndTypePrice(phone, "9999,99");
    return phone.findText(phone.t("verdict.high"));
  },
);

defineScene(
  "profile-longest",
  { ...SIGNED_IN, script: buildScript("empty", LONGEST_RESPONSES) },
  async (phone) => {
    await phone.openTab("Profile");
    return phone.findText(phone.t("moderation.title"));
  },
);

import { getRomeDay } from "@cartellino/domain/day";

// The product, store and price are as long as the rules allow, to test the layouts.

export const PRODUCT = {
  id: "00000000-0000-4000-8000-000000000001",
  barcode: "8001234567897",
  name: "Tagliatelle all’uovo di semola di grano duro trafilate al bronzo, formato grande",
  brand: "Antico Pastificio Artigianale Fratelli Ferri",
  categoryId: "pasta-rice",
  unit: "kg",
  netQuantity: 1,
  photoKey: null,
  visibility: "public",
  lowestPriceCents: 999_999,
  isImported: true,
};

const STORE = {
  id: "00000000-0000-4000-8000-000000000002",
  chain: "Il Grande Mercato",
  name: "Il Grande Mercato del Centro Commerciale Porta Venezia",
  addressText: "Viale Beatrice d’Este e Ludovico il Moro 128, Sesto San Giovanni",
  lat: 45.4718,
  lng: 9.2064,
};

export const PRICE = {
  id: "00000000-0000-4000-8000-000000000003",
  productId: PRODUCT.id,
  store: STORE,
  priceCents: 999_999,
  isPromo: true,
  observedOn: getRomeDay(),
  reporterNickname: "MariaGiovannaMoretti",
  localId: null,
};

const USER = {
  id: "00000000-0000-4000-8000-000000000004",
  nickname: "MariaGiovannaMoretti",
  role: "moderator",
  contributionCount: 0,
  priceCount: 0,
  productCount: 0,
  storeCount: 0,
};

const buildList = (items, fields) => ({ body: { items, nextCursor: null, ...fields } });
export const buildFailure = (status, code) => ({
  status,
  body: { code, message: code, field: null },
});

const FALLBACKS = {
  slow: { isHanging: true },
  failing: buildFailure(503, "service_unavailable"),
  empty: buildList([]),
};

export const PRODUCT_RESPONSES = {
  "GET /products": buildList([PRODUCT]),
  [`GET /products/${PRODUCT.id}`]: { body: PRODUCT },
};

const EMPTY_RESPONSES = {
  "GET /categories": buildList([
    {
      id: "pasta-rice",
      name: "Pasta e riso",
      nameEn: "Pasta and rice",
      parentId: null,
      sortOrder: 1,
    },
  ]),
  "GET /products/search": buildList([], { references: [] }),
  "GET /products/:id/price-summary": {
    body: { storeCount: 0, minCents: null, maxCents: null, boundaryPrices: [] },
  },
  "GET /products/:id/price-report": { body: { reportCount: 0, storeCount: 0, dailyMedians: [] } },
  "GET /map/markers": { body: { markers: [], storeCount: 0 } },
};

const RANGE = { storeCount: 2, minCents: 899_999, maxCents: 999_999, medianCents: 999_999 };
const STORE_TOTAL = {
  store: STORE,
  totalCents: 999_999,
  pricedItemCount: 1,
  estimatedItemCount: 1,
};

const DEVICES = [
  { id: "phone", platform: "ios", name: "iPhone 15 Pro Max", isCurrent: true },
  { id: "tablet", platform: "android", name: "Samsung Galaxy Tab S9 Ultra 5G", isCurrent: false },
].map((device) => ({ ...device, lastSeenAt: new Date().toISOString() }));

const OWN_PRICE = {
  price: { ...PRICE, localId: "scripted" },
  product: PRODUCT,
  observedAt: new Date().toISOString(),
  status: "flagged",
};

const FLAGGED_PRICE = {
  id: "00000000-0000-4000-8000-000000000005",
  targetType: "price",
  targetId: PRICE.id,
  targetStatus: "flagged",
  flagCount: 3,
  reasons: ["wrong_price", "wrong_product", "offensive"].map((reason) => ({
    reason,
    flagCount: 1,
  })),
  notes: ["Sul cartellino c’è scritto 9,99: mancava la virgola."],
  flaggedOn: PRICE.observedOn,
  price: PRICE,
  product: PRODUCT,
  medianCents: RANGE.medianCents,
};

export const LONGEST_RESPONSES = {
  ...PRODUCT_RESPONSES,
  "GET /products/search": buildList([PRODUCT], { references: [] }),
  "GET /products/:id/prices": buildList([PRICE]),
  "GET /products/:id/store-prices": buildList([PRICE]),
  "GET /products/:id/price-summary": {
    body: {
      ...RANGE,
      boundaryPrices: [{ storeId: "other", priceCents: RANGE.minCents }],
      latestPrice: PRICE,
      cheapestPrice: { ...PRICE, priceCents: RANGE.minCents },
    },
  },
  "GET /products/:id/price-report": {
    body: {
      ...RANGE,
      reportCount: 2,
      averageCents: 949_999,
      dailyMedians: [{ day: PRICE.observedOn, medianCents: 999_999 }],
    },
  },
  "GET /me/devices": buildList(DEVICES),
  "GET /favourites": buildList([PRODUCT]),
  "GET /me/prices": buildList([OWN_PRICE]),
  "GET /moderation/flags": buildList([FLAGGED_PRICE], { openCount: 1 }),
  "GET /stores": buildList([STORE]),
  "GET /map/markers": {
    body: {
      markers: [{ id: STORE.id, lat: STORE.lat, lng: STORE.lng, storeCount: 1, price: PRICE }],
      storeCount: 1,
    },
  },
  "GET /shopping-list/items": buildList([{ product: PRODUCT, packCount: 99, isChecked: false }]),
  "GET /shopping-list/comparison": {
    body: {
      stores: [STORE_TOTAL, STORE_TOTAL],
      cheapestPrices: [PRICE],
      unpricedProductIds: [],
      bestSplit: null,
    },
  },
};

/**
 * Builds a script in which sign-in succeeds, `responses` answer their routes, and every other request
 * is answered as `mode` says.
 * @param {"slow" | "failing" | "empty"} mode
 */
export function buildScript(mode, responses) {
  return {
    responses: {
      "POST /auth/social": { body: { token: "scripted", user: USER } },
      "GET /me": { body: USER },
      ...(mode === "empty" && EMPTY_RESPONSES),
      ...responses,
      "ALL /*path": FALLBACKS[mode],
    },
  };
}

export const REFUSED_PRICE_SCRIPT = buildScript("empty", {
  ...LONGEST_RESPONSES,
  "POST /prices": buildFailure(404, "store_not_found"),
});

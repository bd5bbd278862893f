// A key is a prefix of everything that changes with it, so one invalidation covers a resource.

const account = ["account"];
const products = ["products"];
const stores = ["stores"];

export const queryKeys = {
  account,
  /** @param {"profile" | "devices" | "favourites" | "products" | "shoppingList" | "prices"} resource */
  accountResource: (resource) => [...account, resource],
  listItems: [...account, "shoppingList", "items"],
  listComparison: (area) => [...account, "shoppingList", "comparison", area],
  moderationQueue: (state) => [...account, "moderation", state],
  mergeCandidates: (flagId, text) => [...account, "moderation", flagId, text],

  categories: ["categories"],
  searches: ["search"],
  search: (text, categoryId) => ["search", text, categoryId],

  products,
  product: (productId) => [...products, productId],
  productDetail: (productId) => [...products, productId, "detail"],
  editRights: (productId) => [...products, productId, "editRights"],
  prices: (productId) => [...products, productId, "prices"],
  priceSummary: (productId, area) => [...products, productId, "summary", area],
  priceReport: (productId, days) => [...products, productId, "report", days],
  storePrices: (productId, filter) => [...products, productId, "storePrices", filter],
  alternatives: (productId, area) => [...products, productId, "alternatives", area],

  stores,
  store: (storeId) => [...stores, "detail", storeId],
  nearbyStoreLists: [...stores, "nearby"],
  nearbyStores: (position) => [...stores, "nearby", position],
  storeSearch: (text, position) => [...stores, "search", text, position],
  chains: (text) => [...stores, "chains", text],
  mapMarkers: (productId, bounds) => [
    ...(productId ? [...products, productId] : stores),
    "markers",
    bounds,
  ],
};

import { buildAreaParams, fetchJson } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

/** @returns {Promise<Schemas["ShoppingListItem"][]>} */
export async function fetchShoppingList(httpClient, signal) {
  const { items } = await fetchJson(httpClient, "/shopping-list/items", {}, signal);
  return items;
}

/** @returns {Promise<Schemas["ListComparison"]>} */
export function fetchListComparison(httpClient, area, signal) {
  return fetchJson(httpClient, "/shopping-list/comparison", buildAreaParams(area), signal);
}

export async function writeListItem(httpClient, item, signal) {
  const { product, packCount, isChecked, isRemoved, updatedAt } = item;
  const path = `/shopping-list/items/${product.id}`;
  const options = { params: { updatedAt }, signal };
  if (isRemoved) await httpClient.delete(path, options);
  else await httpClient.put(path, { packCount, isChecked }, options);
}

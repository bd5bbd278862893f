import { buildAreaParams, fetchJson, formatNear } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

/** @returns {Promise<Schemas["PriceList"]>} */
export function fetchPrices(httpClient, { productId, cursor }, signal) {
  return fetchJson(httpClient, `/products/${productId}/prices`, { cursor, limit: 10 }, signal);
}

/** @returns {Promise<Schemas["PriceSummary"]>} */
export function fetchPriceSummary(httpClient, { productId, area }, signal) {
  return fetchJson(
    httpClient,
    `/products/${productId}/price-summary`,
    buildAreaParams(area),
    signal,
  );
}

/** @returns {Promise<Schemas["PriceList"]>} */
export function fetchStorePrices(httpClient, { productId, position, ...params }, signal) {
  return fetchJson(
    httpClient,
    `/products/${productId}/store-prices`,
    { ...params, near: formatNear(position) },
    signal,
  );
}

/** @returns {Promise<Schemas["PriceReport"]>} */
export function fetchPriceReport(httpClient, { productId, days }, signal) {
  return fetchJson(httpClient, `/products/${productId}/price-report`, { days }, signal);
}

/** @returns {Promise<Schemas["AlternativeList"]["items"]>} */
export async function fetchAlternatives(httpClient, { productId, area }, signal) {
  const { items } = await fetchJson(
    httpClient,
    `/products/${productId}/alternatives`,
    buildAreaParams(area),
    signal,
  );
  return items;
}

/** @returns {Promise<Schemas["OwnPriceList"]>} */
export function fetchOwnPrices(httpClient, { cursor }, signal) {
  return fetchJson(httpClient, "/me/prices", { cursor }, signal);
}

/**
 * @param {Schemas["PriceInput"]} input
 * @returns {Promise<Schemas["Price"]>}
 */
export async function createPrice(httpClient, input, signal) {
  const response = await httpClient.post("/prices", input, { signal });
  return response.data;
}

export async function withdrawPrice(httpClient, priceId, signal) {
  await httpClient.delete(`/prices/${priceId}`, { signal });
}

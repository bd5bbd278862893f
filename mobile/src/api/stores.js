import { fetchJson, formatNear } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

/** @returns {Promise<Schemas["Store"][]>} */
export async function fetchStores(httpClient, { position, text }, signal) {
  const { items } = await fetchJson(
    httpClient,
    "/stores",
    { near: formatNear(position), q: text, limit: 50 },
    signal,
  );
  return items;
}

/** @returns {Promise<Schemas["Store"]>} */
export function fetchStore(httpClient, storeId, signal) {
  return fetchJson(httpClient, `/stores/${storeId}`, {}, signal);
}

/** @returns {Promise<string[]>} */
export async function fetchChains(httpClient, text, signal) {
  const { items } = await fetchJson(httpClient, "/chains", { q: text }, signal);
  return items;
}

/** @returns {Promise<Schemas["MapMarkers"]>} */
export function fetchMapMarkers(httpClient, { bounds, productId }, signal) {
  const edges = [bounds.south, bounds.west, bounds.north, bounds.east].map((degrees) =>
    degrees.toFixed(6),
  );
  return fetchJson(httpClient, "/map/markers", { bounds: edges.join(), productId }, signal);
}

/**
 * @param {Schemas["StoreInput"]} input
 * @returns {Promise<Schemas["Store"]>}
 */
export async function createStore(httpClient, input) {
  const response = await httpClient.post("/stores", input);
  return response.data;
}

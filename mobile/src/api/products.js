import { fetchAllItems, fetchJson } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

// A shopper in the aisle does not wait longer: the price can be queued under its barcode.
const SCAN_TIMEOUT_MS = 4000;

/** @returns {Promise<Schemas["Product"]>} */
export function fetchProduct(httpClient, productId, signal) {
  return fetchJson(httpClient, `/products/${encodeURIComponent(productId)}`, {}, signal);
}

/** @returns {Promise<Schemas["Product"] | undefined>} */
export async function fetchProductByBarcode(httpClient, barcode, signal) {
  const response = await httpClient.get("/products", {
    params: { barcode },
    timeout: SCAN_TIMEOUT_MS,
    signal,
  });
  return response.data.items[0];
}

/** @returns {Promise<Schemas["BarcodeReference"]>} */
export async function lookUpBarcode(httpClient, barcode) {
  const response = await httpClient.get(`/lookup/${barcode}`, { timeout: SCAN_TIMEOUT_MS });
  return response.data;
}

/** @returns {Promise<Schemas["SearchResult"]>} */
export function searchProducts(httpClient, params, signal) {
  return fetchJson(httpClient, "/products/search", params, signal);
}

/** @returns {Promise<Schemas["Product"][]>} */
export function fetchPersonalProducts(httpClient, signal) {
  return fetchAllItems(httpClient, "/me/products", signal);
}

/** @returns {Promise<Schemas["EditRights"]>} */
export function fetchEditRights(httpClient, productId, signal) {
  return fetchJson(httpClient, `/products/${productId}/edit-rights`, {}, signal);
}

/**
 * @param {Schemas["ProductInput"] & { id: string }} input
 * @returns {Promise<Schemas["Product"]>}
 */
export async function createProduct(httpClient, input) {
  const response = await httpClient.post("/products", input);
  // 200 means that an earlier attempt was stored, and the user may have changed the form since.
  return response.status === 200 ? updateProduct(httpClient, input) : response.data;
}

/**
 * @param {Schemas["ProductInput"]} input
 * @returns {Promise<Schemas["Product"]>}
 */
export async function updateProduct(httpClient, input, signal) {
  const response = await httpClient.put(`/products/${input.id}`, input, { signal });
  return response.data;
}

export async function deleteProduct(httpClient, { id, updatedAt }, signal) {
  await httpClient.delete(`/products/${id}`, { params: { updatedAt }, signal });
}

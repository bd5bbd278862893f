import { fetchJson } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

/** @returns {Promise<Schemas["Category"][]>} */
export async function fetchCategories(httpClient, signal) {
  const { items } = await fetchJson(httpClient, "/categories", {}, signal);
  return items;
}

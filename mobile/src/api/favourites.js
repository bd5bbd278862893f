import { fetchAllItems } from "@/api/requests";

/** @typedef {import("./requests").Schemas} Schemas */

/** @returns {Promise<Schemas["Product"][]>} */
export function fetchFavourites(httpClient, signal) {
  return fetchAllItems(httpClient, "/favourites", signal);
}

export async function writeFavourite(httpClient, { product, isRemoved, updatedAt }, signal) {
  await httpClient.request({
    method: isRemoved ? "DELETE" : "PUT",
    url: `/favourites/${product.id}`,
    params: { updatedAt },
    signal,
  });
}

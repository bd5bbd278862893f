/** @typedef {import("./schema").components["schemas"]} Schemas */

const MAX_PAGE_SIZE = 100;

export async function fetchJson(httpClient, path, params, signal) {
  const response = await httpClient.get(path, { params, signal });
  return response.data;
}

/** Follows `nextCursor` to the end, for the lists that the phone mirrors whole. */
export async function fetchAllItems(httpClient, path, signal) {
  const items = [];
  let cursor;
  do {
    const page = await fetchJson(httpClient, path, { cursor, limit: MAX_PAGE_SIZE }, signal);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Rounds to about 100 m: the server never learns a more exact position. */
export function formatNear(position) {
  return position && `${position.lat.toFixed(3)},${position.lng.toFixed(3)}`;
}

export function buildAreaParams(area) {
  return { near: formatNear(area?.center), radiusKm: area?.radiusKm };
}

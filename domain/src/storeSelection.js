import { computeDistanceMeters } from "./geo.js";

const PRESELECT_RADIUS_METERS = 200;
export const REMEMBERED_RADIUS_METERS = 500;
const REMEMBERED_DURATION_MS = 3 * 60 * 60 * 1000;

/** Returns `stores` nearest first, each with its `distanceMeters` from `position`. */
export function sortByDistance(stores, position) {
  return stores
    .map((store) => ({ ...store, distanceMeters: computeDistanceMeters(position, store) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

function isRememberedStoreValid({ store, selectedAt }, position, now) {
  if (now - selectedAt >= REMEMBERED_DURATION_MS) return false;
  return !position || computeDistanceMeters(position, store) < REMEMBERED_RADIUS_METERS;
}

/**
 * Selects the store that the shopper is in: the remembered one while it is valid, else the nearest
 * within 200 m, else none.
 * @param {object} inputs
 * @param {{ store: object, selectedAt: number }} [inputs.remembered]
 * @param {object[]} inputs.stores
 * @param {import("./geo.js").Coordinates} [inputs.position]
 * @param {number} inputs.now milliseconds since the epoch
 */
export function selectCurrentStore({ remembered, stores, position, now }) {
  if (remembered && isRememberedStoreValid(remembered, position, now)) return remembered.store;
  if (!position) return undefined;
  return sortByDistance(stores, position).find(
    (store) => store.distanceMeters <= PRESELECT_RADIUS_METERS,
  );
}

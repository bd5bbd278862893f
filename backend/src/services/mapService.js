import * as mapRepository from "../repositories/mapRepository.js";
import { listPricesByIds } from "../repositories/priceRepository.js";
import { resolvePriceScope } from "./priceQueryService.js";

const MAX_UNGROUPED_STORES = 40;
// The bounds touch at most one more cell than this in each direction: 77 markers.
const GRID = { rowCount: 10, columnCount: 6 };

/** A power of two keeps the cells in place while the map pans. */
function computeCellDegrees(spanDegrees, cellCount) {
  return 2 ** Math.ceil(Math.log2(spanDegrees / cellCount));
}

/** @returns {Promise<Map<string, { store?: object, price?: object }>>} by member id */
async function loadMembers(database, memberIds, scope) {
  if (scope) {
    const prices = await listPricesByIds(database, memberIds, scope.viewerId);
    return new Map(prices.map((price) => [price.id, { price }]));
  }
  const stores = await mapRepository.listStoresByIds(database, memberIds);
  return new Map(stores.map((store) => [store.id, { store }]));
}

function buildStoreMarker(member) {
  const { id, lat, lng } = member.store ?? member.price.store;
  return { id, lat, lng, storeCount: 1, ...member };
}

function buildGroupMarker(cell, { price }) {
  const { rowIndex, columnIndex, lat, lng, storeCount, south, west, north, east } = cell;
  const bounds = { south, west, north, east };
  return {
    id: `cell:${rowIndex}:${columnIndex}`,
    lat,
    lng,
    storeCount,
    bounds,
    ...(price && { price }),
  };
}

export async function listMarkers(context, { bounds, productId }) {
  const { database } = context;
  const scope = productId && (await resolvePriceScope(context, productId));
  const cells = await mapRepository.listMapCells(database, {
    bounds,
    scope,
    memberLimit: MAX_UNGROUPED_STORES,
    cellSize: {
      lat: computeCellDegrees(bounds.north - bounds.south, GRID.rowCount),
      lng: computeCellDegrees(bounds.east - bounds.west, GRID.columnCount),
    },
  });
  const storeCount = cells.reduce((sum, cell) => sum + cell.storeCount, 0);
  const isGroup = (cell) => storeCount > MAX_UNGROUPED_STORES && cell.storeCount > 1;

  const shownIds = cells.flatMap((cell) => (isGroup(cell) ? cell.memberIds[0] : cell.memberIds));
  const members = await loadMembers(database, shownIds, scope);
  const markers = cells.flatMap((cell) =>
    isGroup(cell)
      ? buildGroupMarker(cell, members.get(cell.memberIds[0]))
      : cell.memberIds.map((id) => buildStoreMarker(members.get(id))),
  );
  return { markers, storeCount };
}

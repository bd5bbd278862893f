import { groupPoints, selectTilePoints, summarizePoints } from "@cartellino/domain/mapGrid";
import {
  listCurrentAmounts,
  listCurrentPrices,
  loadStorePoints,
} from "../repositories/mapRepository.js";
import { listStoresByIds } from "../repositories/storeRepository.js";
import { resolvePriceScope } from "./priceQueryService.js";

function buildMarker(group) {
  const [{ id }] = group;
  const { lat, lng, count, bounds } = summarizePoints(group);
  if (count === 1) return { id, lat, lng, storeCount: 1 };
  return { id: `group:${id}`, lat, lng, storeCount: count, bounds };
}

async function listStoreMarkers({ database }, bounds) {
  const { tiles } = await loadStorePoints(database);
  const markers = groupPoints(selectTilePoints(tiles, bounds), bounds).map(buildMarker);
  const singleIds = markers.filter(({ storeCount }) => storeCount === 1).map(({ id }) => id);
  const stores = await listStoresByIds(database, singleIds);
  return markers.map((marker) => ({ ...marker, store: stores.find(({ id }) => id === marker.id) }));
}

function findCheapestPoint(group) {
  return group.reduce((cheapest, point) =>
    point.priceCents < cheapest.priceCents ? point : cheapest,
  );
}

async function listPricePoints(database, scope) {
  const [{ storeIds, amounts }, { pointsById }] = await Promise.all([
    listCurrentAmounts(database, scope),
    loadStorePoints(database),
  ]);
  // A store can be created or hidden between the two reads.
  return storeIds
    .map((storeId, index) => {
      const store = pointsById.get(storeId);
      return store && { id: store.id, lat: store.lat, lng: store.lng, priceCents: amounts[index] };
    })
    .filter(Boolean);
}

async function listPriceMarkers(context, bounds, productId) {
  const { database } = context;
  const scope = await resolvePriceScope(context, productId);
  const groups = groupPoints(await listPricePoints(database, scope), bounds);
  const markersByStoreId = new Map(
    groups.map((group) => [findCheapestPoint(group).id, buildMarker(group)]),
  );
  const prices = await listCurrentPrices(database, scope, [...markersByStoreId.keys()]);
  return prices.map((price) => ({ ...markersByStoreId.get(price.store.id), price }));
}

export async function listMarkers(context, { bounds, productId }) {
  const markers = await (productId
    ? listPriceMarkers(context, bounds, productId)
    : listStoreMarkers(context, bounds));
  return { markers, storeCount: markers.reduce((sum, { storeCount }) => sum + storeCount, 0) };
}

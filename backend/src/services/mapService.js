import { groupPoints, summarizePoints } from "@cartellino/domain/mapGrid";
import { listCurrentAmounts, loadStorePoints } from "../repositories/mapRepository.js";
import { listPricesByIds } from "../repositories/priceRepository.js";
import { listStoresByIds } from "../repositories/storeRepository.js";
import { resolvePriceScope } from "./priceQueryService.js";

function buildMarker(group) {
  const [{ id, lat, lng }] = group;
  if (group.length === 1) return { id, lat, lng, storeCount: 1 };
  return { id: `group:${id}`, storeCount: group.length, ...summarizePoints(group) };
}

async function listStoreMarkers({ database }, bounds) {
  const groups = groupPoints((await loadStorePoints(database)).points, bounds);
  const singleIds = groups.filter((group) => group.length === 1).map(([{ id }]) => id);
  const stores = await listStoresByIds(database, singleIds);
  return groups
    .map(buildMarker)
    .map((marker) => ({ ...marker, store: stores.find(({ id }) => id === marker.id) }));
}

function findCheapestPoint(group) {
  return group.reduce((cheapest, point) =>
    point.priceCents < cheapest.priceCents ? point : cheapest,
  );
}

async function listPriceMarkers(context, bounds, productId) {
  const { database } = context;
  const scope = await resolvePriceScope(context, productId);
  const [amounts, { pointsById }] = await Promise.all([
    listCurrentAmounts(database, scope),
    loadStorePoints(database),
  ]);
  // A store can be created or hidden between the two reads.
  const points = amounts
    .filter(({ storeId }) => pointsById.has(storeId))
    .map(({ id: priceId, storeId, priceCents }) => {
      const { id, lat, lng } = pointsById.get(storeId);
      return { id, lat, lng, priceId, priceCents };
    });

  const groups = groupPoints(points, bounds);
  const priceIds = groups.map((group) => findCheapestPoint(group).priceId);
  const prices = await listPricesByIds(database, priceIds, scope.viewerId);
  return groups.map((group, index) => ({
    ...buildMarker(group),
    price: prices.find(({ id }) => id === priceIds[index]),
  }));
}

export async function listMarkers(context, { bounds, productId }) {
  const markers = await (productId
    ? listPriceMarkers(context, bounds, productId)
    : listStoreMarkers(context, bounds));
  return { markers, storeCount: markers.reduce((sum, { storeCount }) => sum + storeCount, 0) };
}

import { computeDistanceMeters } from "@cartellino/domain/geo";

/**
 * Finds the latest cached state of `queryKey`, whose last part is an area, for any area of that radius
 * whose center lies inside it. With no signal in the store, what was loaded at home then answers.
 */
export function findCachedAreaState(queryClient, queryKey) {
  const { center, radiusKm } = queryKey.at(-1);
  const isNearArea = (area) =>
    area?.radiusKm === radiusKm && computeDistanceMeters(area.center, center) <= radiusKm * 1000;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKey.slice(0, -1) })
    .filter((query) => query.state.data && isNearArea(query.queryKey.at(-1)))
    .map(({ state }) => state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

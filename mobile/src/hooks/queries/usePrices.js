import { useMutation } from "@tanstack/react-query";
import {
  fetchAlternatives,
  fetchOwnPrices,
  fetchPriceReport,
  fetchPriceSummary,
  fetchPrices,
  fetchStorePrices,
} from "@/api/prices";
import { useServices } from "@/contexts/ServicesContext";
import { findCachedAreaState } from "@/hooks/queries/areaCache";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { TRANSIENT_QUERY, useApiQuery, usePagedQuery } from "@/hooks/queries/useApiQuery";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useNearbyArea } from "@/hooks/state/useLocation";
import { usePreference } from "@/hooks/state/usePreference";
import { useIsSignedIn } from "@/hooks/state/useSession";

export function useRecentPrices(productId) {
  return usePagedQuery(queryKeys.prices(productId), (httpClient, cursor, signal) =>
    fetchPrices(httpClient, { productId, cursor }, signal),
  );
}

function usePriceSummary(productId, area, options) {
  return useApiQuery(
    queryKeys.priceSummary(productId, area),
    (httpClient, signal) => fetchPriceSummary(httpClient, { productId, area }, signal),
    options,
  );
}

/**
 * Loads a product's summary for Italy and for the nearby area. `query` is the one that verdicts use:
 * the nearby one under "Near me", unless it cannot be had, as when it is not cached offline.
 */
export function usePriceSummaries(productId) {
  const area = useNearbyArea();
  const { queryClient } = useServices();
  const [prefersNearMe] = usePreference("isNearMe");
  const nationalQuery = usePriceSummary(productId, undefined, { enabled: Boolean(productId) });
  const nearbyQuery = usePriceSummary(productId, area, {
    enabled: Boolean(productId && area),
    placeholderData: () =>
      productId &&
      area &&
      findCachedAreaState(queryClient, queryKeys.priceSummary(productId, area))?.data,
  });
  const nearby = area && nearbyQuery.data;
  const isNearMe = prefersNearMe && Boolean(nearby);
  return {
    query: isNearMe ? nearbyQuery : nationalQuery,
    isNearMe,
    national: nationalQuery.data,
    nearby,
    area,
  };
}

export function usePriceReport(productId, days) {
  return useApiQuery(queryKeys.priceReport(productId, days), (httpClient, signal) =>
    fetchPriceReport(httpClient, { productId, days }, signal),
  );
}

/** @param {{ days?: number, sort?: string, position?: object, storeId?: string }} filter */
export function useStorePrices(productId, filter, options) {
  return usePagedQuery(
    queryKeys.storePrices(productId, filter),
    (httpClient, cursor, signal) =>
      fetchStorePrices(httpClient, { productId, ...filter, cursor }, signal),
    options,
  );
}

export function useAlternatives(productId) {
  const area = useNearbyArea();
  return useApiQuery(
    queryKeys.alternatives(productId, area),
    (httpClient, signal) => fetchAlternatives(httpClient, { productId, area }, signal),
    { ...TRANSIENT_QUERY, enabled: Boolean(area) },
  );
}

export function useOwnPrices() {
  return usePagedQuery(
    queryKeys.accountResource("prices"),
    (httpClient, cursor, signal) => fetchOwnPrices(httpClient, { cursor }, signal),
    { enabled: useIsSignedIn(), staleTime: 0, getId: ({ price }) => price.id },
  );
}

/** Finds the current price at the store nearest to a position. */
export function useFindNearestPrice(productId) {
  const { httpClient } = useServices();
  return useMutation({
    async mutationFn(position) {
      const { items } = await fetchStorePrices(httpClient, {
        productId,
        position,
        sort: "distance",
        limit: 1,
      });
      return items[0];
    },
    onError: useFeedback().showError,
  });
}

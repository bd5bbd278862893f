import { sortByDistance } from "@cartellino/domain/storeSelection";
import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { isNotFoundError } from "@/api/httpClient";
import { createStore, fetchChains, fetchMapMarkers, fetchStore, fetchStores } from "@/api/stores";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { TRANSIENT_QUERY, useApiQuery } from "@/hooks/queries/useApiQuery";
import { useHistory } from "@/hooks/state/useHistory";
import { useLocation, useNearbyArea } from "@/hooks/state/useLocation";
import { removeDuplicates } from "@/utils/collections";

/**
 * Lists the stores that can be picked without a search, nearest first. Until the list for the current
 * position arrives, and offline, these are the recently used stores and all cached ones.
 */
export function useKnownStores() {
  const { queryClient } = useServices();
  const { position } = useLocation();
  const center = useNearbyArea()?.center;
  const recentStores = useHistory("recentStores");
  const query = useApiQuery(
    queryKeys.nearbyStores(center),
    (httpClient, signal) => fetchStores(httpClient, { position: center }, signal),
    { enabled: Boolean(center) },
  );
  const listCachedStores = () =>
    queryClient
      .getQueriesData({ queryKey: queryKeys.nearbyStoreLists })
      .flatMap(([, data]) => data ?? []);
  const stores = query.data ?? removeDuplicates([...recentStores, ...listCachedStores()]);
  const origin = position ?? center;
  return { query, stores: origin ? sortByDistance(stores, origin) : stores, recentStores };
}

export function useStoreSearch(text) {
  const position = useNearbyArea()?.center;
  return useApiQuery(
    queryKeys.storeSearch(text, position),
    (httpClient, signal) => fetchStores(httpClient, { position, text }, signal),
    { ...TRANSIENT_QUERY, enabled: Boolean(text) },
  );
}

/** Tests whether a moderator has hidden `store`, which may be undefined. */
export function useIsStoreRemoved(store) {
  const { error } = useApiQuery(
    queryKeys.store(store?.id),
    (httpClient, signal) => fetchStore(httpClient, store.id, signal),
    { ...TRANSIENT_QUERY, enabled: Boolean(store), initialData: store, initialDataUpdatedAt: 0 },
  );
  return isNotFoundError(error);
}

export function useChainSuggestions(text) {
  return useApiQuery(
    queryKeys.chains(text),
    (httpClient, signal) => fetchChains(httpClient, text, signal),
    {
      ...TRANSIENT_QUERY,
      placeholderData: keepPreviousData,
    },
  );
}

export function useMapMarkers(productId, bounds) {
  return useApiQuery(
    queryKeys.mapMarkers(productId, bounds),
    (httpClient, signal) => fetchMapMarkers(httpClient, { bounds, productId }, signal),
    { ...TRANSIENT_QUERY, placeholderData: keepPreviousData },
  );
}

export function useCreateStore() {
  const { httpClient, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => createStore(httpClient, input),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: queryKeys.stores });
    },
  });
}

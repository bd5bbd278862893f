import { useEffect } from "react";
import { fetchPriceSummary } from "@/api/prices";
import { useServices } from "@/contexts/ServicesContext";
import { findCachedAreaState } from "@/hooks/queries/areaCache";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { useCategories } from "@/hooks/queries/useCategories";
import { useFavourites, usePersonalProducts } from "@/hooks/queries/useMyProducts";
import { useShoppingList } from "@/hooks/queries/useShoppingList";
import { useKnownStores } from "@/hooks/queries/useStores";
import { useNearbyArea } from "@/hooks/state/useLocation";
import { removeDuplicates } from "@/utils/collections";

const MAX_MIRRORED_PRODUCTS = 150;
const SUMMARY_STALE_TIME_MS = 24 * 60 * 60 * 1000;

async function prefetchSummaries(
  { httpClient, queryClient },
  { products, nearbyArea, isCancelled },
) {
  function prefetchSummary(productId, area) {
    return queryClient.prefetchQuery({
      queryKey: queryKeys.priceSummary(productId, area),
      queryFn: ({ signal }) => fetchPriceSummary(httpClient, { productId, area }, signal),
      staleTime: SUMMARY_STALE_TIME_MS,
    });
  }

  function needsNearbySummary(productId) {
    const updatedAt =
      findCachedAreaState(queryClient, queryKeys.priceSummary(productId, nearbyArea))
        ?.dataUpdatedAt ?? 0;
    return Date.now() - updatedAt > SUMMARY_STALE_TIME_MS;
  }

  for (const { id } of removeDuplicates(products).slice(0, MAX_MIRRORED_PRODUCTS)) {
    if (isCancelled()) return;
    await Promise.all([
      prefetchSummary(id),
      nearbyArea && needsNearbySummary(id) && prefetchSummary(id, nearbyArea),
    ]);
  }
}

/** Keeps on the phone what a scan needs offline: the account's products, their prices and the nearby stores. */
export function useOfflineMirror() {
  const services = useServices();
  const favourites = useFavourites().items;
  const personalProducts = usePersonalProducts().items;
  const listItems = useShoppingList().items;
  const nearbyArea = useNearbyArea();
  useCategories();
  useKnownStores();

  useEffect(() => {
    let isCancelled = false;
    const products = [
      ...personalProducts,
      ...favourites,
      ...listItems.map(({ product }) => product),
    ];
    prefetchSummaries(services, { products, nearbyArea, isCancelled: () => isCancelled });
    return () => {
      isCancelled = true;
    };
  }, [services, favourites, personalProducts, listItems, nearbyArea]);
}

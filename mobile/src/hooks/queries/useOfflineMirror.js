import { useEffect } from "react";
import { fetchPriceSummary } from "@/api/prices";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { useCategories } from "@/hooks/queries/useCategories";
import { useFavourites, usePersonalProducts } from "@/hooks/queries/useMyProducts";
import { useShoppingList } from "@/hooks/queries/useShoppingList";
import { useIsSignedIn } from "@/hooks/state/useSession";

const MAX_MIRRORED_SUMMARIES = 200;
const SUMMARY_STALE_TIME_MS = 24 * 60 * 60 * 1000;

async function prefetchSummaries({ httpClient, queryClient }, products, isCancelled) {
  for (const { id: productId } of products.slice(0, MAX_MIRRORED_SUMMARIES)) {
    if (isCancelled()) return;
    await queryClient.prefetchQuery({
      queryKey: queryKeys.priceSummary(productId),
      queryFn: ({ signal }) => fetchPriceSummary(httpClient, { productId }, signal),
      staleTime: SUMMARY_STALE_TIME_MS,
    });
  }
}

/** Keeps on the phone what a scan needs offline: the account's products and their price summaries. */
export function useOfflineMirror() {
  const services = useServices();
  const favourites = useFavourites().items;
  const personalProducts = usePersonalProducts().items;
  const listItems = useShoppingList().items;
  useCategories();

  useEffect(() => {
    let isCancelled = false;
    prefetchSummaries(
      services,
      [...personalProducts, ...favourites, ...listItems.map(({ product }) => product)],
      () => isCancelled,
    );
    return () => {
      isCancelled = true;
    };
  }, [services, favourites, personalProducts, listItems]);

  const isSignedIn = useIsSignedIn();
  useEffect(() => services.live.subscribe("stores"), [services]);
  useEffect(
    () => (isSignedIn ? services.live.subscribe("account") : undefined),
    [services, isSignedIn],
  );
}

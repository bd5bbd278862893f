import { useMemo } from "react";
import { fetchFavourites } from "@/api/favourites";
import { fetchPersonalProducts } from "@/api/products";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { useApiQuery } from "@/hooks/queries/useApiQuery";
import { useOutboxEntries, useQueueChange } from "@/hooks/state/useOutbox";
import { useIsSignedIn } from "@/hooks/state/useSession";
import { applyProductEntries } from "@/outbox/overlays";

/** A list of the account that the phone mirrors whole, with its queued changes applied. */
export function useMirroredList({ queryKey, fetchItems, entryType, applyEntries }) {
  const isSignedIn = useIsSignedIn();
  const query = useApiQuery(queryKey, fetchItems, { enabled: isSignedIn });
  const entries = useOutboxEntries(entryType);
  const items = useMemo(
    () => (isSignedIn ? applyEntries(query.data ?? [], entries) : []),
    [applyEntries, entries, isSignedIn, query.data],
  );
  return { query, items, queueChange: useQueueChange(entryType) };
}

export function useFavourites() {
  return useMirroredList({
    queryKey: queryKeys.accountResource("favourites"),
    fetchItems: fetchFavourites,
    entryType: "favourite",
    applyEntries: applyProductEntries,
  });
}

export function usePersonalProducts() {
  return useMirroredList({
    queryKey: queryKeys.accountResource("products"),
    fetchItems: fetchPersonalProducts,
    entryType: "personalProduct",
    applyEntries: applyProductEntries,
  });
}

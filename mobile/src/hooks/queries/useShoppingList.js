import { fetchListComparison, fetchShoppingList } from "@/api/shoppingList";
import { useServices } from "@/contexts/ServicesContext";
import { findCachedAreaState } from "@/hooks/queries/areaCache";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { useApiQuery } from "@/hooks/queries/useApiQuery";
import { useMirroredList } from "@/hooks/queries/useMyProducts";
import { useNearbyArea } from "@/hooks/state/useLocation";
import { applyListItemEntries } from "@/outbox/overlays";

export function useShoppingList() {
  return useMirroredList({
    queryKey: queryKeys.listItems,
    fetchItems: fetchShoppingList,
    entryType: "listItem",
    applyEntries: applyListItemEntries,
  });
}

/** Returns whether `product` is still to buy, and the function that puts it on the list or takes it off. */
export function useListMembership(product) {
  const { items, queueChange } = useShoppingList();
  const item = items.find((listed) => listed.product.id === product.id);
  const isListed = Boolean(item) && !item.isChecked;
  return {
    isListed,
    setListed: (shouldList) =>
      queueChange({
        product,
        packCount: item?.packCount ?? 1,
        isChecked: false,
        isRemoved: !shouldList,
      }),
  };
}

export function useListComparison(items) {
  const { queryClient } = useServices();
  const area = useNearbyArea();
  const hasRemainingItems = items.some(({ isChecked }) => !isChecked);
  const query = useApiQuery(
    queryKeys.listComparison(area),
    (httpClient, signal) => fetchListComparison(httpClient, area, signal),
    {
      enabled: Boolean(area) && hasRemainingItems,
      placeholderData: () =>
        area && findCachedAreaState(queryClient, queryKeys.listComparison(area))?.data,
    },
  );
  return { query, area, comparison: hasRemainingItems ? query.data : undefined };
}

import { getRomeDay } from "@cartellino/domain/day";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { applyListItemEntries, applyProductEntries } from "@/outbox/overlays";

/** Lists the query keys that a message from `/live` makes stale. */
export function listStaleKeys({ topic, resource }) {
  if (topic === "stores") return [queryKeys.stores];
  if (topic !== "account") return [queryKeys.product(topic.split(":")[1])];
  // A personal product is also in the favourites, the shopping list and the user's prices.
  return [
    resource && resource !== "products" ? queryKeys.accountResource(resource) : queryKeys.account,
  ];
}

function updatePages(queryClient, queryKey, updateItems) {
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}

function applySavedPrice(queryClient, price) {
  // A price that was queued on an earlier day is not the latest; the refetch puts it in its place.
  if (price.observedOn !== getRomeDay()) return;
  const isReplaced = (other) =>
    other.localId && other.store.id === price.store.id && other.observedOn === price.observedOn;
  updatePages(queryClient, queryKeys.prices(price.productId), (items, pageIndex) => [
    ...(pageIndex === 0 ? [price] : []),
    ...items.filter((other) => !isReplaced(other)),
  ]);
  queryClient.setQueryData(
    queryKeys.priceSummary(price.productId),
    (summary) => summary && { ...summary, latestPrice: price },
  );
}

function applyWithdrawnPrice(queryClient, price) {
  updatePages(queryClient, queryKeys.prices(price.productId), (items) =>
    items.filter(({ id }) => id !== price.id),
  );
  updatePages(queryClient, queryKeys.accountResource("prices"), (items) =>
    items.filter((item) => item.price.id !== price.id),
  );
}

const LIST_UPDATES = {
  favourite: [queryKeys.accountResource("favourites"), applyProductEntries],
  personalProduct: [queryKeys.accountResource("products"), applyProductEntries],
  listItem: [queryKeys.listItems, applyListItemEntries],
};

/**
 * Writes a sent outbox entry into the cache, so that it stays visible until the refetch answers.
 * @returns the query keys that it makes stale
 */
export function applySentEntry(queryClient, entry, price) {
  if (LIST_UPDATES[entry.type]) {
    const [queryKey, applyEntries] = LIST_UPDATES[entry.type];
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (items) => items && applyEntries(items, [entry]));
    return [queryKeys.account];
  }
  if (!price) return [];
  (entry.type === "price" ? applySavedPrice : applyWithdrawnPrice)(queryClient, price);
  return [queryKeys.product(price.productId), queryKeys.account, queryKeys.searches];
}

import { isNotFoundError } from "@/api/httpClient";
import { queryKeys } from "@/hooks/queries/queryKeys";

/** Finds a barcode among the viewed, favourite, personal and listed products. A public one wins. */
export function findCachedProduct(queryClient, barcode) {
  const detailStates = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.products })
    .map(({ state }) => state);
  const missingIds = detailStates
    .filter(({ error }) => isNotFoundError(error))
    .map(({ data }) => data?.id);
  const matches = [
    ...detailStates.map(({ data }) => data),
    ...(queryClient.getQueryData(queryKeys.accountResource("favourites")) ?? []),
    ...(queryClient.getQueryData(queryKeys.accountResource("products")) ?? []),
    ...(queryClient.getQueryData(queryKeys.listItems) ?? []).map(({ product }) => product),
  ].filter((product) => product?.barcode === barcode && !missingIds.includes(product.id));
  return matches.find(({ visibility }) => visibility === "public") ?? matches[0];
}

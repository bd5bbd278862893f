import { useIsFocused, useNavigation } from "@react-navigation/native";
import { keepPreviousData, useQueries } from "@tanstack/react-query";
import { useEffect } from "react";
import { isNotFoundError } from "@/api/httpClient";
import { fetchEditRights, fetchProduct, searchProducts } from "@/api/products";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { TRANSIENT_QUERY, useApiQuery, usePagedQuery } from "@/hooks/queries/useApiQuery";
import { useHistory } from "@/hooks/state/useHistory";
import { useIsSignedIn } from "@/hooks/state/useSession";
import { removeDuplicates } from "@/utils/collections";

function useProduct(productId) {
  return useApiQuery(
    queryKeys.productDetail(productId),
    (httpClient, signal) => fetchProduct(httpClient, productId, signal),
    {
      enabled: Boolean(productId),
    },
  );
}

export function useRecentProducts() {
  const { httpClient } = useServices();
  const queries = useHistory("recentProductIds").map((productId) => ({
    queryKey: queryKeys.productDetail(productId),
    queryFn: ({ signal }) => fetchProduct(httpClient, productId, signal),
  }));
  const results = useQueries({ queries, subscribed: useIsFocused() });
  return removeDuplicates(
    results.filter(({ data, error }) => data && !isNotFoundError(error)).map(({ data }) => data),
  );
}

/** The product of the route's `productId`, kept up to date with all of its prices. */
export function useLiveProduct(productId) {
  const { live, queryClient } = useServices();
  const navigation = useNavigation();
  const query = useProduct(productId);

  useEffect(() => {
    if (!productId) return undefined;
    const unsubscribe = live.subscribe(`product:${productId}`);
    return () => {
      unsubscribe();
      queryClient.invalidateQueries({
        queryKey: queryKeys.product(productId),
        refetchType: "none",
      });
    };
  }, [live, queryClient, productId]);

  const survivor = query.data?.id !== productId ? query.data : undefined;
  useEffect(() => {
    if (!survivor) return;
    queryClient.setQueryData(queryKeys.productDetail(survivor.id), survivor);
    navigation.setParams({ productId: survivor.id });
  }, [navigation, queryClient, survivor]);

  return query;
}

/** Returns a function that opens Product detail at once, from a product that is already loaded. */
export function useOpenProduct() {
  const { queryClient } = useServices();
  const navigation = useNavigation();
  return function openProduct(product, { shouldReplace, ...params } = {}) {
    const queryKey = queryKeys.productDetail(product.id);
    queryClient.setQueryData(queryKey, product);
    queryClient.invalidateQueries({ queryKey, refetchType: "none" });
    navigation[shouldReplace ? "replace" : "push"]("ProductDetail", {
      productId: product.id,
      ...params,
    });
  };
}

/** Finds a barcode among the viewed, favourite, personal and listed products. A public one wins. */
export function findCachedProduct(queryClient, barcode) {
  const detailStates = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.products })
    .map(({ state }) => state);
  const goneIds = detailStates
    .filter(({ error }) => isNotFoundError(error))
    .map(({ data }) => data?.id);
  const matches = [
    ...detailStates.map(({ data }) => data),
    ...(queryClient.getQueryData(queryKeys.accountResource("favourites")) ?? []),
    ...(queryClient.getQueryData(queryKeys.accountResource("products")) ?? []),
    ...(queryClient.getQueryData(queryKeys.listItems) ?? []).map(({ product }) => product),
  ].filter((product) => product?.barcode === barcode && !goneIds.includes(product.id));
  return matches.find(({ visibility }) => visibility === "public") ?? matches[0];
}

export function useProductSearch(text, categoryId) {
  return usePagedQuery(
    queryKeys.search(text, categoryId),
    (httpClient, cursor, signal) =>
      searchProducts(httpClient, { q: text, categoryId, cursor }, signal),
    { ...TRANSIENT_QUERY, staleTime: 0, placeholderData: keepPreviousData },
  );
}

export function useEditRights(productId) {
  return useApiQuery(
    queryKeys.editRights(productId),
    (httpClient, signal) => fetchEditRights(httpClient, productId, signal),
    {
      ...TRANSIENT_QUERY,
      enabled: useIsSignedIn(),
    },
  );
}

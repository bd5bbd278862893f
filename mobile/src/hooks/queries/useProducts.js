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

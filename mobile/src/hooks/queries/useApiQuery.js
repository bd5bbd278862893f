import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { removeDuplicates } from "@/utils/collections";

/** Options of a query that is not worth keeping for offline use. */
export const TRANSIENT_QUERY = { gcTime: 60_000, meta: { isTransient: true } };

/** A query that is active while its screen has the focus, and refetches stale data on return. */
export function useApiQuery(queryKey, fetchData, options) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchData(httpClient, signal),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** As `useApiQuery`, for a list that is paged by cursor. `items` joins the loaded pages. */
export function usePagedQuery(queryKey, fetchPage, { getId, ...options } = {}) {
  const { httpClient } = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(httpClient, pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    subscribed: useIsFocused(),
    ...options,
  });
  const items = removeDuplicates(query.data?.pages.flatMap((page) => page.items) ?? [], getId);
  return { query, items, firstPage: query.data?.pages[0] };
}

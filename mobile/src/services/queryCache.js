import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, partialMatchKey } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { isNotFoundError, isTransientError } from "@/api/httpClient";
import { queryKeys } from "@/hooks/queries/queryKeys";

const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;
// Android reads at most 2 MB for one value. The JSON is nearly all one-byte characters.
const MAX_CHARACTERS = 1_000_000;
const MAX_STORE_LISTS = 15;
const SAVE_DELAY_MS = 500;
const FORMAT_VERSION = "1";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Keeps the last good data of a query whose refetch failed, unless the resource is gone. */
function shouldPersistQuery({ state, meta }) {
  return state.data !== undefined && !meta?.isTransient && !isNotFoundError(state.error);
}

/** Serialises the queries that fit in `MAX_CHARACTERS`: the account's first, then the most recent. */
function serializeCache(persistedClient) {
  const isAccountQuery = ({ queryKey }) => queryKey[0] === queryKeys.account[0];
  const candidates = persistedClient.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }))
    .sort(
      (first, second) =>
        isAccountQuery(second) - isAccountQuery(first) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  // Each position has a list of its own, and a journey's worth would push the products out.
  const olderStoreLists = candidates
    .filter(({ queryKey }) => partialMatchKey(queryKey, queryKeys.nearbyStoreLists))
    .slice(MAX_STORE_LISTS);

  const queries = [];
  let characterCount = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (olderStoreLists.includes(query) || characterCount + length > MAX_CHARACTERS) continue;
    characterCount += length;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

/** Restores the cache and stores it after changes. A burst of changes is serialised once. */
export async function startCachePersistence(queryClient, storage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: "cartellino.cache",
    serialize: serializeCache,
    throttleTime: 0,
  });
  const options = { queryClient, persister, buster: FORMAT_VERSION };
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS });

  let timer;
  function saveCache() {
    clearTimeout(timer);
    timer = undefined;
    return persistQueryClientSave({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    });
  }
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if ((type === "updated" || type === "removed") && !query.meta?.isTransient) {
      timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });

  return {
    saveCache,
    stop() {
      unsubscribe();
      saveCache();
    },
  };
}

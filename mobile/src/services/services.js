import { createStore } from "zustand";
import { createHttpClient } from "@/api/httpClient";
import { createLiveConnection } from "@/api/liveConnection";
import { createOutbox } from "@/outbox/outbox";
import { listStaleKeys } from "@/services/cacheUpdates";
import { createLocationTracker } from "@/services/locationTracker";
import {
  createHistoryStore,
  createPreferencesStore,
  removeRecentStore,
} from "@/services/persistedStores";
import { createQueryClient, startCachePersistence } from "@/services/queryCache";
import { createRefetchBatcher } from "@/services/refetchBatcher";
import { createSession } from "@/services/session";

/** Creates the long-lived objects of one running app and restores their stored state. */
export async function createServices(adapters) {
  const { storage, configuration } = adapters;
  const outbox = createOutbox(storage);
  const queryClient = createQueryClient();
  const [session, preferencesStore, historyStore, cachePersistence, isOnline] = await Promise.all([
    createSession(adapters, outbox),
    createPreferencesStore(storage),
    createHistoryStore(storage),
    startCachePersistence(queryClient, storage),
    adapters.network.checkOnline(),
  ]);
  const refetchBatcher = createRefetchBatcher(queryClient);
  const access = { apiUrl: configuration.apiUrl, getToken: () => session.store.getState().token };

  function handleLiveMessage(message) {
    if (message.storeId) removeRecentStore(historyStore, message.storeId);
    listStaleKeys(message).forEach(refetchBatcher.scheduleRefetch);
  }

  return {
    adapters,
    outbox,
    session,
    queryClient,
    cachePersistence,
    refetchBatcher,
    preferencesStore,
    historyStore,
    networkStore: createStore(() => ({ isOnline })),
    feedbackStore: createStore(() => ({ snackbar: undefined, dialog: undefined })),
    locationTracker: createLocationTracker(adapters.location),
    httpClient: createHttpClient({ ...access, onUnauthorized: session.expireSession }),
    live: createLiveConnection({
      ...access,
      onMessage: handleLiveMessage,
      onSessionEnded: session.expireSession,
    }),
  };
}

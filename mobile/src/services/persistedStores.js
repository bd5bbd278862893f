import { DEFAULT_RADIUS_KM } from "@cartellino/domain/limits";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const DEFAULT_PREFERENCES = {
  theme: "system",
  language: "system",
  radiusKm: DEFAULT_RADIUS_KM,
  isNearMe: false,
  /** The position that stands in for a denied location. It never leaves the phone unrounded. */
  chosenPosition: null,
};

/** What the current account has done on this phone. It is cleared when the session ends. */
export const EMPTY_HISTORY = {
  recentProductIds: [],
  recentStores: [],
  rememberedStore: null,
  /** The product form that was open when the photo picker started, in case Android ends the app. */
  interruptedForm: null,
  failedPhotosByProductId: {},
};

export async function createPersistedStore(storage, name, initialState) {
  const store = createStore(
    persist(() => initialState, {
      name: `cartellino.${name}`,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export function createPreferencesStore(storage) {
  return createPersistedStore(storage, "preferences", DEFAULT_PREFERENCES);
}

export function createHistoryStore(storage) {
  return createPersistedStore(storage, "history", EMPTY_HISTORY);
}

export function removeRecentStore(historyStore, storeId) {
  historyStore.setState(({ recentStores }) => ({
    recentStores: recentStores.filter(({ id }) => id !== storeId),
  }));
}

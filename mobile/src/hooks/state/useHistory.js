import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { removeDuplicates } from "@/utils/collections";

const RECENT_PRODUCT_COUNT = 3;
const RECENT_STORE_COUNT = 10;

export function useHistory(name) {
  return useStore(useServices().historyStore, (history) => history[name]);
}

export function useRecordProductView(productId) {
  const { historyStore } = useServices();
  useEffect(() => {
    historyStore.setState(({ recentProductIds }) => ({
      recentProductIds: [...new Set([productId, ...recentProductIds])].slice(
        0,
        RECENT_PRODUCT_COUNT,
      ),
    }));
  }, [historyStore, productId]);
}

export function useRememberStore() {
  const { historyStore } = useServices();
  return function rememberStore(store) {
    historyStore.setState(({ recentStores }) => ({
      rememberedStore: { store, selectedAt: Date.now() },
      recentStores: removeDuplicates([store, ...recentStores]).slice(0, RECENT_STORE_COUNT),
    }));
  };
}

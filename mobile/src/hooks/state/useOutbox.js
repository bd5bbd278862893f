import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/contexts/ServicesContext";
import { useFeedback } from "@/hooks/state/useFeedback";

/** Returns the queued entries of the given types, oldest first. */
export function useOutboxEntries(...types) {
  const selectEntries = useShallow(({ entries }) =>
    entries.filter(({ type }) => types.includes(type)),
  );
  return useStore(useServices().outbox.store, selectEntries);
}

/** Returns a function that queues a change to a synced record, stamped with the current time. */
export function useQueueChange(type) {
  const { outbox } = useServices();
  const { showError } = useFeedback();
  return function queueChange(change) {
    const payload = { ...change, updatedAt: new Date().toISOString() };
    outbox.addEntry({ id: randomUUID(), type, payload }).catch(showError);
  };
}

export function useUnsentEntries() {
  const selectEntries = useShallow(({ entries }) => entries.filter(({ errorCode }) => errorCode));
  return useStore(useServices().outbox.store, selectEntries);
}

/** Returns the queued prices of `product`, including those queued under its barcode alone. */
export function usePriceEntries(product) {
  return useOutboxEntries("price").filter(({ payload }) =>
    payload.product ? payload.product.id === product.id : payload.barcode === product.barcode,
  );
}

import { hashKey } from "@tanstack/react-query";

const BATCH_DELAY_MS = 150;

/** Collects invalidations for a moment, so that a burst of live events causes one refetch. */
export function createRefetchBatcher(queryClient) {
  const timersByKey = new Map();

  async function refetchQueries(queryKey) {
    // A request that is already running may have been answered before the change.
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: "fetching" },
      { cancelRefetch: false },
    );
    timersByKey.delete(hashKey(queryKey));
    await queryClient.invalidateQueries({ queryKey });
  }

  return {
    scheduleRefetch(queryKey) {
      if (timersByKey.has(hashKey(queryKey))) return;
      timersByKey.set(
        hashKey(queryKey),
        setTimeout(() => refetchQueries(queryKey), BATCH_DELAY_MS),
      );
    },
    stop: () => timersByKey.forEach((timer) => clearTimeout(timer)),
  };
}

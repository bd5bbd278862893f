import { selectCurrentStore } from "@cartellino/domain/storeSelection";
import { useEffect, useState } from "react";
import { useIsStoreRemoved, useKnownStores } from "@/hooks/queries/useStores";
import { useHistory } from "@/hooks/state/useHistory";
import { useLocation } from "@/hooks/state/useLocation";

const CLOCK_INTERVAL_MS = 60_000;

function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Returns the store that the shopper is probably in, or undefined. */
export function useCurrentStore() {
  const remembered = useHistory("rememberedStore");
  return selectCurrentStore({
    remembered: useIsStoreRemoved(remembered?.store) ? undefined : remembered,
    stores: useKnownStores().stores,
    position: useLocation().position,
    now: useCurrentTime(),
  });
}

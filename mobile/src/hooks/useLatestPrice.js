import { getRomeDay } from "@cartellino/domain/day";
import { useRecentPrices } from "@/hooks/queries/usePrices";
import { useOutboxEntries, usePriceEntries } from "@/hooks/state/useOutbox";
import { isPriceQueued } from "@/outbox/overlays";

/**
 * Returns the latest price of `summary` as it will be once the outbox is sent: a queued price of today
 * replaces it, and a queued withdrawal exposes the price before it.
 */
export function useLatestPrice(product, summary) {
  const withdrawals = useOutboxEntries("withdrawal");
  const { items } = useRecentPrices(product.id);
  const queuedPrice = usePriceEntries(product)
    .filter(({ errorCode }) => !errorCode)
    .map(({ payload }) => ({ ...payload, observedOn: getRomeDay(payload.observedAt) }))
    .filter(({ observedOn }) => observedOn === getRomeDay())
    .at(-1);
  if (queuedPrice || !summary?.latestPrice) return queuedPrice;
  return [summary.latestPrice, ...items].find((price) => !isPriceQueued(price, withdrawals));
}

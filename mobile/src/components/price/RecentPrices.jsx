import { useState } from "react";
import { Button } from "@/components/common/Button";
import { RowGroup } from "@/components/common/Card";
import { Notice } from "@/components/feedback/Notice";
import { SkeletonRows } from "@/components/feedback/Skeleton";
import { SectionTitle } from "@/components/layout/Headers";
import { QueuedEntryRow } from "@/components/price/QueuedEntryRow";
import { RecentPriceRow } from "@/components/price/RecentPriceRow";
import { ChainAvatar } from "@/components/store/ChainAvatar";
import { useLocale } from "@/contexts/LocaleContext";
import { useRecentPrices } from "@/hooks/queries/usePrices";
import { useIsOnline } from "@/hooks/state/useIsOnline";
import { useOutboxEntries, usePriceEntries } from "@/hooks/state/useOutbox";
import { isPriceQueued } from "@/outbox/overlays";

const FIRST_ROW_COUNT = 5;
const ROW_COUNT_STEP = 10;

/** Counts the prices that have arrived above the first one that this screen showed. */
function useNewPriceCount(prices, isLoaded) {
  const [initialIds, setInitialIds] = useState();
  if (isLoaded && !initialIds) setInitialIds(prices.map(({ id }) => id));
  const firstKnownIndex = prices.findIndex(({ id }) => initialIds?.includes(id) ?? true);
  return firstKnownIndex === -1 ? prices.length : firstKnownIndex;
}

export function RecentPrices({ product, onOpenMenu }) {
  const { t } = useLocale();
  const { query, items } = useRecentPrices(product.id);
  const entries = usePriceEntries(product).reverse();
  const withdrawals = useOutboxEntries("withdrawal");
  const isOnline = useIsOnline();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const prices = items.filter((price) => !isPriceQueued(price, [...entries, ...withdrawals]));
  const newPriceCount = useNewPriceCount(prices, Boolean(query.data));

  function showMore() {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (query.hasNextPage) query.fetchNextPage();
  }

  const isLoading = query.isLoading && isOnline;
  const hasRows = entries.length + prices.length > 0;
  if (!hasRows && !isLoading && !query.isLoadingError) return null;
  return (
    <>
      <SectionTitle title={t("prices.recent")} />
      {hasRows && (
        <RowGroup>
          {entries.map((entry) => (
            <QueuedEntryRow
              key={entry.id}
              entry={entry}
              leading={<ChainAvatar store={entry.payload.store} />}
              title={entry.payload.store.name}
            />
          ))}
          {prices.slice(0, rowCount).map((price, index) => (
            <RecentPriceRow
              key={price.id}
              price={price}
              isNew={index < newPriceCount}
              onOpenMenu={() => onOpenMenu(price)}
            />
          ))}
          {(prices.length > rowCount || query.hasNextPage) && (
            <Button
              variant="text"
              label={t("common.showMore")}
              isBusy={query.isFetchingNextPage}
              onPress={showMore}
            />
          )}
        </RowGroup>
      )}
      {isLoading && <SkeletonRows rowCount={3} />}
      {query.isLoadingError && (
        <Notice
          tone="error"
          message={t("prices.loadFailed")}
          action={{ label: t("common.retry"), onPress: query.refetch }}
        />
      )}
    </>
  );
}

import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Card, RowGroup } from "@/components/common/Card";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonCard } from "@/components/feedback/Skeleton";
import { PriceFigure } from "@/components/price/PriceFigure";
import { AreaSettings } from "@/components/profile/AreaSettings";
import { CheapestStoreCard } from "@/components/shoppingList/CheapestStoreCard";
import { SplitSheet } from "@/components/shoppingList/SplitSheet";
import { StoreRow } from "@/components/store/StoreRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { useSheet } from "@/hooks/useSheet";
import { useShowOnMap } from "@/hooks/useShowOnMap";
import { joinDetails } from "@/utils/formatting";

const FIRST_ROW_COUNT = 2;
const ROW_COUNT_STEP = 10;

function RankedStoreRow({ total, topCents, onPress }) {
  const { t, formatPrice } = useLocale();
  const formatStoreDistance = useDistanceFormatter();
  const { store, totalCents, pricedItemCount, estimatedItemCount } = total;
  const figure =
    estimatedItemCount > 0
      ? { prefix: "≈", caption: t("list.estimated", { count: estimatedItemCount }) }
      : { caption: `+${formatPrice(totalCents - topCents)}` };
  return (
    <StoreRow
      store={store}
      subtitle={joinDetails(
        formatStoreDistance(store),
        t("list.coverage", { pricedItemCount, itemCount: pricedItemCount + estimatedItemCount }),
      )}
      trailing={<PriceFigure priceCents={totalCents} {...figure} />}
      onPress={onPress}
    />
  );
}

/** Where the list costs least, or what is needed to tell. */
export function StoreRanking({ items, query, area, comparison }) {
  const { t } = useLocale();
  const showOnMap = useShowOnMap();
  const { sheet, openSheet } = useSheet();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);

  if (area && !comparison) {
    return (
      <Card>
        <QueryFallback isCompact query={query} skeleton={<SkeletonCard bodyHeight={44} />} />
      </Card>
    );
  }
  const [top, ...others] = comparison?.stores ?? [];
  if (!top) {
    return (
      <RowGroup>
        <EmptyState
          isCompact
          icon="map-marker-radius-outline"
          {...t(area ? "list.noRanking" : "list.noArea")}
        />
        <AreaSettings />
      </RowGroup>
    );
  }

  const { bestSplit, unpricedProductIds } = comparison;
  const names = items
    .filter(({ product }) => unpricedProductIds.includes(product.id))
    .map(({ product }) => product.name);
  return (
    <>
      <CheapestStoreCard
        total={top}
        bestSplit={bestSplit}
        radiusKm={area.radiusKm}
        onPress={() => showOnMap({ focusStore: top.store })}
        onOpenSplit={() => openSheet(SplitSheet, { bestSplit, items })}
      />
      {others.length > 0 && (
        <RowGroup>
          {others.slice(0, rowCount).map((total) => (
            <RankedStoreRow
              key={total.store.id}
              total={total}
              topCents={top.totalCents}
              onPress={() => showOnMap({ focusStore: total.store })}
            />
          ))}
          {others.length > rowCount && (
            <Button
              variant="text"
              label={t("list.moreStores")}
              onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
            />
          )}
        </RowGroup>
      )}
      {names.length > 0 && <Notice message={t("list.leftOut", { names: names.join(", ") })} />}
      {sheet}
    </>
  );
}

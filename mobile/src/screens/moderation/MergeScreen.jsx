import { useState } from "react";
import { Card, RowGroup } from "@/components/common/Card";
import { Chevron } from "@/components/common/Row";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonRows } from "@/components/feedback/Skeleton";
import { SearchField } from "@/components/input/SearchField";
import { SectionTitle, StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { MergeSheet } from "@/components/moderation/MergeSheet";
import { TargetRows } from "@/components/moderation/TargetRows";
import { ProductRow } from "@/components/product/ProductRow";
import { StoreRow } from "@/components/store/StoreRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useMergeCandidates } from "@/hooks/queries/useModeration";
import { useDebouncedText } from "@/hooks/useDebouncedText";
import { useSheet } from "@/hooks/useSheet";
import { joinDetails } from "@/utils/formatting";

export function MergeScreen({ route, navigation }) {
  const { t, formatDistance } = useLocale();
  const { item } = route.params;
  const [text, setText] = useState("");
  const query = useMergeCandidates(item.id, useDebouncedText(text));
  const { sheet, openSheet } = useSheet();
  const { products = [], stores = [] } = query.data ?? {};
  const selectSurvivor = (survivor) =>
    openSheet(MergeSheet, { item, survivor, onMerged: () => navigation.goBack() });

  function renderCandidates() {
    if (!query.data) {
      return <QueryFallback isCompact query={query} skeleton={<SkeletonRows rowCount={3} />} />;
    }
    if (products.length + stores.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="call-merge"
          title={t("merge.emptyTitle")}
          message={t(`merge.empty.${item.targetType}`)}
        />
      );
    }
    return (
      <RowGroup>
        {products.map((product) => (
          <ProductRow key={product.id} product={product} onPress={() => selectSurvivor(product)} />
        ))}
        {stores.map((store) => (
          <StoreRow
            key={store.id}
            store={store}
            subtitle={joinDetails(store.addressText, formatDistance(store.distanceMeters))}
            trailing={<Chevron />}
            onPress={() => selectSurvivor(store)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen header={<StackHeader title={t("merge.title")} />}>
      <ScreenScroll>
        <Card>
          <TargetRows item={item} />
        </Card>
        <SearchField
          placeholder={t(item.store ? "storePicker.search" : "search.placeholder")}
          onChangeText={setText}
        />
        <SectionTitle title={t("merge.candidates")} />
        {renderCandidates()}
      </ScreenScroll>
      {sheet}
    </Screen>
  );
}

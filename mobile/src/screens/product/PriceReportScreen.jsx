import { CURRENT_PRICE_DAYS } from "@cartellino/domain/priceAge";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { DataCredit } from "@/components/common/DataCredit";
import { EmptyState } from "@/components/feedback/EmptyState";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonCard, SkeletonRows } from "@/components/feedback/Skeleton";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { CardList } from "@/components/layout/CardList";
import { SectionTitle, StackHeader } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { useFlagging } from "@/components/moderation/useFlagging";
import { ProductGate } from "@/components/product/ProductGate";
import { ProductRow } from "@/components/product/ProductRow";
import { StatisticsCard } from "@/components/report/StatisticsCard";
import { StorePriceRow } from "@/components/report/StorePriceRow";
import { useLocale } from "@/contexts/LocaleContext";
import { usePriceReport, usePriceSummaries, useStorePrices } from "@/hooks/queries/usePrices";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useSheet } from "@/hooks/useSheet";

const WINDOW_DAYS = [30, 90, 365];

function SortButton({ sort, onChange }) {
  const { t } = useLocale();
  return (
    <Button
      variant="text"
      icon="swap-vertical"
      label={t(`report.sort.${sort}`)}
      onPress={() => onChange(sort === "price" ? "distance" : "price")}
      style={styles.sortButton}
    />
  );
}

function PriceReport({ product }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { sheet, openSheet } = useSheet();
  const { openPriceMenu } = useFlagging(openSheet);
  const [days, setDays] = useState(CURRENT_PRICE_DAYS);
  const [sort, setSort] = useState("price");
  const productId = product.id;
  const summaries = usePriceSummaries(productId);
  const position = summaries.area?.center;
  const reportQuery = usePriceReport(productId, days);
  const storePrices = useStorePrices(
    productId,
    sort === "distance" && position ? { days, sort, position } : { days },
  );
  const report = reportQuery.data;

  function renderEmptyList() {
    if (!report) {
      return (
        <QueryFallback
          query={reportQuery}
          skeleton={
            <>
              <SkeletonCard bodyHeight={215} />
              <SkeletonRows rowCount={3} />
            </>
          }
        />
      );
    }
    if (report.reportCount > 0) return <QueryFallback isCompact query={storePrices.query} />;
    const addPrice = () => navigation.popTo("ProductDetail", { productId, priceEntry: "manual" });
    return (
      <EmptyState
        icon="chart-line"
        title={t("report.emptyTitle", { days })}
        message={t("report.emptyMessage")}
        action={{ label: t("priceSheet.title"), onPress: () => requireSignIn("price", addPrice) }}
      />
    );
  }

  const header = (
    <>
      <ProductRow product={product} thumbnailSize={44} trailing={null} style={styles.product} />
      <OfflineBanner />
      <SegmentedControl
        label={t("report.window")}
        options={WINDOW_DAYS.map((value) => ({ value, label: t("report.days", { days: value }) }))}
        value={days}
        onChange={setDays}
      />
      {report?.reportCount > 0 && (
        <>
          <StatisticsCard key={days} report={report} days={days} />
          <SectionTitle title={t("common.storeCount", { count: report.storeCount })}>
            {position && <SortButton sort={sort} onChange={setSort} />}
          </SectionTitle>
        </>
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title={t("report.title")} />}>
      <CardList
        header={header}
        items={report ? storePrices.items : []}
        renderRow={(price) => (
          <StorePriceRow
            product={product}
            price={price}
            summary={summaries.query.data}
            onPress={() => openPriceMenu(price)}
          />
        )}
        pagedQuery={storePrices.query}
        empty={renderEmptyList()}
        footer={storePrices.items.length > 0 && <DataCredit source="stores" />}
      />
      {sheet}
    </Screen>
  );
}

export function PriceReportScreen({ route }) {
  return (
    <ProductGate productId={route.params.productId}>
      {(product) => <PriceReport product={product} />}
    </ProductGate>
  );
}

const styles = StyleSheet.create({
  product: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  sortButton: { marginVertical: -10, marginRight: -8 },
});

import { Badge } from "@/components/common/Badge";
import { IconCircle } from "@/components/common/Icon";
import { EmptyState } from "@/components/feedback/EmptyState";
import { GuestState } from "@/components/feedback/GuestState";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { CardList } from "@/components/layout/CardList";
import { StackHeader } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import { PriceFigure } from "@/components/price/PriceFigure";
import { PriceMenuButton } from "@/components/price/PriceMenuButton";
import { QueuedEntryRow } from "@/components/price/QueuedEntryRow";
import { PriceSheet } from "@/components/priceSheet/PriceSheet";
import { ProductRow } from "@/components/product/ProductRow";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { useLocale } from "@/contexts/LocaleContext";
import { useOwnPrices } from "@/hooks/queries/usePrices";
import { useOpenProduct } from "@/hooks/queries/useProducts";
import { useOutboxEntries, useUnsentEntries } from "@/hooks/state/useOutbox";
import { useIsSignedIn } from "@/hooks/state/useSession";
import { usePriceActions } from "@/hooks/usePriceActions";
import { useSheet } from "@/hooks/useSheet";
import { isPriceQueued } from "@/outbox/overlays";
import { removeDuplicates } from "@/utils/collections";
import { joinDetails } from "@/utils/formatting";

function EntryRow({ entry }) {
  const { t } = useLocale();
  const { product, barcode, store, price } = entry.payload.undoneEntry?.payload ?? entry.payload;
  return (
    <QueuedEntryRow
      entry={entry}
      leading={
        product ? <ProductThumbnail product={product} size={44} /> : <IconCircle name="barcode" />
      }
      title={product?.name ?? barcode ?? price.store.name}
      details={entry.type === "price" ? store.name : t(`outbox.types.${entry.type}`)}
    />
  );
}

function OwnPriceRow({ report, onOpenMenu }) {
  const { t, formatRelativeDay } = useLocale();
  const openProduct = useOpenProduct();
  const { product, price, status } = report;
  return (
    <ProductRow
      product={product}
      thumbnailSize={44}
      badge={
        status === "flagged" && (
          <Badge label={t("myPrices.underReview")} color="error" background="errorContainer" />
        )
      }
      subtitle={joinDetails(price.store.name, formatRelativeDay(price.observedOn))}
      trailing={
        <PriceFigure
          priceCents={price.priceCents}
          caption={price.isPromo ? t("prices.promo") : undefined}
          captionColor="primary"
        />
      }
      action={<PriceMenuButton price={price} name={product.name} onPress={onOpenMenu} />}
      onPress={() => openProduct(product)}
    />
  );
}

export function MyPricesScreen({ navigation }) {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  const { sheet, openSheet } = useSheet();
  const { withdrawOwnPrice } = usePriceActions();
  const { query, items } = useOwnPrices();
  const priceEntries = useOutboxEntries("price");
  const withdrawals = useOutboxEntries("withdrawal");
  const entries = removeDuplicates([...useUnsentEntries(), ...priceEntries]);
  const reports = items.filter(
    ({ price }) => !isPriceQueued(price, [...priceEntries, ...withdrawals]),
  );

  function openMenu(report) {
    const actions = [
      {
        icon: "pencil-outline",
        label: t("priceSheet.correctTitle"),
        onPress: () => openSheet(PriceSheet, { product: report.product, correction: report }),
      },
      {
        icon: "delete-outline",
        label: t("prices.withdraw"),
        isDestructive: true,
        onPress: () => withdrawOwnPrice(report.price),
      },
    ];
    openSheet(ActionSheet, { title: report.product.name, actions });
  }

  function renderEmptyList() {
    if (!isSignedIn) return <GuestState icon="tag-multiple-outline" reason="account" />;
    if (!query.data) return <QueryFallback query={query} />;
    const action = {
      icon: "barcode-scan",
      label: t("myPrices.scan"),
      onPress: () => navigation.popTo("Tabs", { screen: "Scan" }),
    };
    return <EmptyState icon="tag-plus-outline" {...t("myPrices.empty")} action={action} />;
  }

  return (
    <Screen header={<StackHeader title={t("myPrices.title")} />}>
      <CardList
        header={<OfflineBanner />}
        items={[
          ...entries.map((entry) => ({ id: entry.id, entry })),
          ...reports.map((report) => ({ id: report.price.id, report })),
        ]}
        renderRow={({ entry, report }) =>
          entry ? (
            <EntryRow entry={entry} />
          ) : (
            <OwnPriceRow report={report} onOpenMenu={() => openMenu(report)} />
          )
        }
        pagedQuery={query}
        empty={renderEmptyList()}
      />
      {sheet}
    </Screen>
  );
}

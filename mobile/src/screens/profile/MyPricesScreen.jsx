import { EmptyState } from "@/components/feedback/EmptyState";
import { GuestState } from "@/components/feedback/GuestState";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { CardList } from "@/components/layout/CardList";
import { StackHeader } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import { OwnEntryRow, OwnPriceRow } from "@/components/price/OwnPriceRows";
import { PriceSheet } from "@/components/priceSheet/PriceSheet";
import { useLocale } from "@/contexts/LocaleContext";
import { useOwnPrices } from "@/hooks/queries/usePrices";
import { useOutboxEntries, useUnsentEntries } from "@/hooks/state/useOutbox";
import { useIsSignedIn } from "@/hooks/state/useSession";
import { usePriceActions } from "@/hooks/usePriceActions";
import { useSheet } from "@/hooks/useSheet";
import { isPriceQueued } from "@/outbox/overlays";
import { removeDuplicates } from "@/utils/collections";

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
            <OwnEntryRow entry={entry} />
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

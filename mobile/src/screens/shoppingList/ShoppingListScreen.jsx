import { Share } from "react-native";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { GuestState } from "@/components/feedback/GuestState";
import { Notice } from "@/components/feedback/Notice";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { UnsentNotice } from "@/components/feedback/UnsentNotice";
import { CardList } from "@/components/layout/CardList";
import { SectionTitle, StackHeader } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { ListItemRow } from "@/components/shoppingList/ListItemRow";
import { StoreRanking } from "@/components/shoppingList/StoreRanking";
import { useLocale } from "@/contexts/LocaleContext";
import { useListComparison, useShoppingList } from "@/hooks/queries/useShoppingList";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useIsOnline } from "@/hooks/state/useIsOnline";
import { useLocation } from "@/hooks/state/useLocation";
import { useOutboxEntries } from "@/hooks/state/useOutbox";
import { useIsSignedIn } from "@/hooks/state/useSession";

function buildShareText({ t, formatSize }, items) {
  const lines = items.map(
    ({ product, packCount }) =>
      `• ${packCount} × ${[product.name, product.brand, formatSize(product)].filter(Boolean).join(", ")}`,
  );
  return [t("list.title"), ...lines].join("\n");
}

export function ShoppingListScreen({ navigation }) {
  const locale = useLocale();
  const { t } = locale;
  const { showUndo, showError } = useFeedback();
  const isSignedIn = useIsSignedIn();
  const { query, items, queueChange } = useShoppingList();
  const ranking = useListComparison(items);
  const isOnline = useIsOnline();
  const hasQueuedChanges = useOutboxEntries("listItem").length > 0;
  const remainingItems = items.filter(({ isChecked }) => !isChecked);
  const checkedItems = items.filter(({ isChecked }) => isChecked);
  useLocation({ shouldRequest: items.length > 0 });

  function removeItems(removedItems) {
    for (const item of removedItems) queueChange({ ...item, isRemoved: true });
    const product = removedItems.length === 1 ? removedItems[0].product : undefined;
    showUndo(t(product ? "list.removed" : "list.cleared"), {
      product,
      onUndo: () => removedItems.forEach(queueChange),
    });
  }

  function renderEmptyList() {
    if (!isSignedIn) return <GuestState icon="cart-outline" reason="list" />;
    return query.data ? (
      <EmptyState icon="cart-plus" {...t("list.empty")} />
    ) : (
      <QueryFallback query={query} />
    );
  }

  const header = (
    <StackHeader title={t("list.title")}>
      {remainingItems.length > 0 && (
        <IconButton
          icon="share-variant-outline"
          label={t("list.share")}
          onPress={() =>
            Share.share({ message: buildShareText(locale, remainingItems) }).catch(showError)
          }
        />
      )}
    </StackHeader>
  );
  const listHeader = (
    <>
      {!isOnline && hasQueuedChanges ? (
        <Notice tone="inverse" message={t("list.outdatedTotals")} />
      ) : (
        <OfflineBanner />
      )}
      <UnsentNotice />
      {remainingItems.length > 0 && <StoreRanking items={items} {...ranking} />}
      {items.length > 0 && (
        <SectionTitle title={t("list.toBuy", { count: remainingItems.length })} />
      )}
    </>
  );
  return (
    <Screen
      header={header}
      footer={
        isSignedIn && (
          <Button
            icon="plus"
            label={t("product.add")}
            onPress={() => navigation.navigate("ListSearch")}
          />
        )
      }
    >
      <CardList
        header={listHeader}
        items={[...remainingItems, ...checkedItems]}
        getKey={({ product }) => product.id}
        renderRow={(item) => (
          <ListItemRow
            key={item.product.id}
            item={item}
            comparison={ranking.comparison}
            onChange={queueChange}
            onRemove={() => removeItems([item])}
          />
        )}
        empty={renderEmptyList()}
        footer={
          checkedItems.length > 0 && (
            <Button
              variant="text"
              label={t("list.clearChecked")}
              onPress={() => removeItems(checkedItems)}
            />
          )
        }
      />
    </Screen>
  );
}

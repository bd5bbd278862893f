import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Notice } from "@/components/feedback/Notice";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { PriceFigure } from "@/components/price/PriceFigure";
import { StoreRow } from "@/components/store/StoreRow";
import { RADII, SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { joinDetails } from "@/utils/formatting";
import { getStreet } from "@/utils/stores";

/** What to buy at each of the two stores of the best split. */
export function SplitSheet({ bestSplit, items, onClose }) {
  const { t, formatPrice } = useLocale();
  const { colors } = useTheme();
  const formatStoreDistance = useDistanceFormatter();
  const values = {
    total: formatPrice(bestSplit.totalCents),
    saving: formatPrice(bestSplit.savingCents),
  };

  function renderItem({ productId, priceCents }) {
    const item = items.find(({ product }) => product.id === productId);
    return (
      item && (
        <View key={productId} accessible style={styles.item}>
          <AppText style={styles.name}>{`${item.packCount} × ${item.product.name}`}</AppText>
          <AppText color="onSurfaceVariant" style={styles.amount}>
            {formatPrice(item.packCount * priceCents)}
          </AppText>
        </View>
      )
    );
  }

  return (
    <Sheet title={t("list.splitTitle")} onClose={onClose}>
      <SheetBody>
        <Notice
          icon="piggy-bank-outline"
          message={t(
            bestSplit.isSavingApproximate ? "list.splitApproximate" : "list.splitExact",
            values,
          )}
        />
        {bestSplit.baskets.map((basket) => (
          <View
            key={basket.store.id}
            style={[styles.basket, { backgroundColor: colors.background }]}
          >
            <StoreRow
              store={basket.store}
              subtitle={joinDetails(getStreet(basket.store), formatStoreDistance(basket.store))}
              trailing={<PriceFigure priceCents={basket.totalCents} />}
            />
            {basket.items.map(renderItem)}
          </View>
        ))}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  basket: { paddingTop: 4, paddingBottom: 10, borderRadius: RADII.card },
  item: {
    flexDirection: "row",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.side,
    paddingVertical: 3,
  },
  name: { flex: 1 },
  amount: { fontVariant: ["tabular-nums"] },
});

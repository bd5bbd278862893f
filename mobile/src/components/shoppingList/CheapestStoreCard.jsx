import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { BRAND_GRADIENT, WHITE } from "@/constants/colors";
import { RADII, SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { joinDetails } from "@/utils/formatting";
import { getStreet } from "@/utils/stores";

const LONG_NAME_LENGTH = 12;

export function CheapestStoreCard({ total, bestSplit, radiusKm, onPress, onOpenSplit }) {
  const { t, formatPrice } = useLocale();
  const formatStoreDistance = useDistanceFormatter();
  const { store, totalCents, pricedItemCount, estimatedItemCount } = total;
  const coverage =
    estimatedItemCount > 0
      ? t("list.estimated", { count: estimatedItemCount })
      : t("list.allPriced", { count: pricedItemCount });

  function describeSplit() {
    const saving = `${bestSplit.isSavingApproximate ? "≈\u00a0" : ""}${formatPrice(bestSplit.savingCents)}`;
    const [first, second] = bestSplit.baskets.filter((basket) => basket.store.id !== store.id);
    if (second) {
      return t("list.splitBetween", { first: first.store.name, second: second.store.name, saving });
    }
    return t("list.splitWith", { count: first.items.length, store: first.store.name, saving });
  }

  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Touchable onPress={onPress}>
        <SecondaryText color={WHITE}>
          {joinDetails(t("list.cheapestWithin", { radiusKm }), coverage)}
        </SecondaryText>
        <View style={styles.figures}>
          <AppText
            variant={store.name.length > LONG_NAME_LENGTH ? "title" : "pageTitle"}
            color={WHITE}
            numberOfLines={2}
            style={styles.shrinking}
          >
            {store.name}
          </AppText>
          <AppText
            variant="mainPrice"
            color={WHITE}
          >{`${estimatedItemCount > 0 ? "≈\u00a0" : ""}${formatPrice(totalCents)}`}</AppText>
        </View>
        <SecondaryText color={WHITE}>
          {joinDetails(getStreet(store), formatStoreDistance(store))}
        </SecondaryText>
      </Touchable>
      {bestSplit && (
        <Touchable onPress={onOpenSplit} style={styles.split}>
          <SecondaryText color={WHITE} style={styles.splitText}>
            {describeSplit()}
          </SecondaryText>
          <Icon name="chevron-right" color={WHITE} />
        </Touchable>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.side, borderRadius: RADII.card },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.gap,
  },
  shrinking: { flexShrink: 1 },
  split: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 6,
    borderRadius: RADII.thumbnail,
    backgroundColor: "rgba(0, 0, 0, 0.2)",
  },
  splitText: { flex: 1, fontSize: 14 },
});

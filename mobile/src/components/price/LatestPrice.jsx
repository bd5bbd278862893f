import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { joinDetails } from "@/utils/formatting";
import { describeGap } from "@/utils/verdicts";

/** From this amount on, the figure leaves no room for text beside it. */
const WIDE_PRICE_CENTS = 10_000;

export function LatestPrice({ product, price, verdict }) {
  const locale = useLocale();
  const { t, formatPrice, formatUnitPrice, formatRelativeDay } = locale;
  const isStacked = useIsLargeText() || price.priceCents >= WIDE_PRICE_CENTS;
  const align = isStacked ? "left" : "right";
  const day = formatRelativeDay(price.observedOn);
  return (
    <View>
      <View style={!isStacked && styles.figures}>
        <AppText variant="mainPrice">{formatPrice(price.priceCents)}</AppText>
        <View style={isStacked ? styles.sourceLine : styles.sourceColumn}>
          <SecondaryText align={align} numberOfLines={1} style={styles.store}>
            {t("verdict.latest", { store: price.store.name })}
          </SecondaryText>
          <SecondaryText align={align} style={styles.day}>
            {isStacked ? `· ${day}` : day}
          </SecondaryText>
        </View>
      </View>
      <SecondaryText>
        {joinDetails(formatUnitPrice(price.priceCents, product), describeGap(locale, verdict))}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", alignItems: "center", columnGap: SPACING.gap },
  sourceColumn: { flex: 1 },
  sourceLine: { flexDirection: "row", gap: 4 },
  store: { flexShrink: 1 },
  day: { flexShrink: 0 },
});

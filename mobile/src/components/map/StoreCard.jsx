import { Linking, StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Notice } from "@/components/feedback/Notice";
import { PriceFigure } from "@/components/price/PriceFigure";
import { StoreRow } from "@/components/store/StoreRow";
import { RADII, SPACING } from "@/constants/layout";
import { VERDICT_STYLES } from "@/constants/theme";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsStoreRemoved } from "@/hooks/queries/useStores";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { useColor } from "@/hooks/useColor";
import { joinDetails } from "@/utils/formatting";
import { buildDirectionsUrl, getStreet } from "@/utils/stores";

/** The card of the selected marker. */
export function StoreCard({ store, price, level, onFlag }) {
  const { t, formatRelativeDay } = useLocale();
  const { showError } = useFeedback();
  const formatStoreDistance = useDistanceFormatter();
  const flagBackground = useColor("surfaceVariant");
  if (useIsStoreRemoved(store)) {
    return <Notice tone="inverse" icon="eye-off-outline" message={t("errors.store_not_found")} />;
  }

  const [street, distance] = [getStreet(store), formatStoreDistance(store)];
  const subtitle = price
    ? `${street}\n${joinDetails(distance, formatRelativeDay(price.observedOn))}`.trim()
    : joinDetails(street, distance);
  const figure = price && (
    <PriceFigure
      priceCents={price.priceCents}
      color={VERDICT_STYLES[level].color}
      caption={level === "unknown" ? undefined : t(`verdict.${level}`)}
    />
  );
  return (
    <Card isFloating style={styles.card}>
      <StoreRow store={store} isPromo={price?.isPromo} subtitle={subtitle} trailing={figure} />
      <View style={styles.actions}>
        <Button
          icon="directions"
          label={t("map.directions")}
          onPress={() => Linking.openURL(buildDirectionsUrl(store)).catch(showError)}
          style={styles.directions}
        />
        <IconButton
          icon="flag-outline"
          label={t("flag.action")}
          onPress={onFlag}
          style={[styles.flag, { backgroundColor: flagBackground }]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  actions: { flexDirection: "row", gap: 8, padding: SPACING.side, paddingTop: 0 },
  directions: { flex: 1 },
  flag: { width: 48, height: 48, borderRadius: RADII.control },
});

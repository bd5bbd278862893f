import { previewVerdict } from "@cartellino/domain/convenience";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonCard } from "@/components/feedback/Skeleton";
import { ConvenienceBar } from "@/components/price/ConvenienceBar";
import { LatestPrice } from "@/components/price/LatestPrice";
import { NearbyTip } from "@/components/price/NearbyTip";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { VERDICT_STYLES } from "@/constants/theme";
import { useLocale } from "@/contexts/LocaleContext";
import { usePriceSummaries } from "@/hooks/queries/usePrices";
import { useColor } from "@/hooks/useColor";
import { useLatestPrice } from "@/hooks/useLatestPrice";
import { joinDetails } from "@/utils/formatting";

function VerdictBand({ level, scopeLabel, onChangeScope }) {
  const { t } = useLocale();
  const { color, container, icon } = VERDICT_STYLES[level];
  return (
    <View style={[styles.band, { backgroundColor: useColor(container) }]}>
      <View style={styles.verdict}>
        <Icon name={icon} size={21} color={color} />
        <AppText variant="rowTitle" color={color}>
          {t(`verdict.${level}`)}
        </AppText>
      </View>
      <Touchable accessibilityHint={t("scope.title")} onPress={onChangeScope} style={styles.scope}>
        <AppText variant="chip" color={color}>
          {scopeLabel}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
    </View>
  );
}

export function VerdictCard({ product, onChangeScope }) {
  const { t } = useLocale();
  const { query, isNearMe, nearby, area } = usePriceSummaries(product.id);
  const summary = query.data;
  const price = useLatestPrice(product, summary);
  if (!summary) {
    return (
      <Card>
        <QueryFallback isCompact query={query} skeleton={<SkeletonCard bodyHeight={130} />} />
      </Card>
    );
  }

  const verdict = price
    ? previewVerdict(
        { storeId: price.store.id, priceCents: price.priceCents },
        summary.boundaryPrices,
      )
    : { level: "unknown" };
  const storeCountText =
    verdict.level !== "unknown" && t("common.storeCount", { count: summary.storeCount });
  return (
    <Card>
      <VerdictBand
        level={verdict.level}
        scopeLabel={joinDetails(
          t(isNearMe ? "scope.nearShort" : "scope.italyShort"),
          storeCountText,
        )}
        onChangeScope={onChangeScope}
      />
      <View style={styles.body}>
        {price ? (
          <LatestPrice product={product} price={price} verdict={verdict} />
        ) : (
          <AppText variant="heading">{t(isNearMe ? "verdict.noneNearby" : "verdict.none")}</AppText>
        )}
        <ConvenienceBar
          verdict={verdict}
          emptyCaption={price ? undefined : t("verdict.addFirst")}
        />
      </View>
      {price && (
        <NearbyTip
          productId={product.id}
          price={price}
          nearby={nearby}
          area={area}
          onSetArea={onChangeScope}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    paddingLeft: SPACING.side,
    paddingRight: 12,
  },
  verdict: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 7 },
  scope: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 2 },
  body: { gap: 6, paddingHorizontal: SPACING.side, paddingVertical: 12 },
});

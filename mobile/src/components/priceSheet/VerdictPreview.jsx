import { previewVerdict } from "@cartellino/domain/convenience";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { ConvenienceBar } from "@/components/price/ConvenienceBar";
import { RADII } from "@/constants/layout";
import { VERDICT_STYLES } from "@/constants/theme";
import { useLocale } from "@/contexts/LocaleContext";
import { useColor } from "@/hooks/useColor";
import { describeVerdict } from "@/utils/verdicts";

/** Shows the verdict that will hold once the draft is saved. */
export function VerdictPreview({ draft, summaryQuery, isCompact }) {
  const locale = useLocale();
  const { t, formatPrice } = locale;
  const summary = summaryQuery.data;
  const { priceCents, store } = draft;
  const verdict =
    priceCents && summary
      ? previewVerdict({ storeId: store?.id, priceCents }, summary.boundaryPrices)
      : { level: "unknown" };
  const { color, container } = VERDICT_STYLES[verdict.level];

  function getTitle() {
    if (!priceCents) return t("priceSheet.previewHint");
    return summaryQuery.isLoading ? t("priceSheet.comparing") : describeVerdict(locale, verdict);
  }

  const hasRange = summary && summary.minCents !== summary.maxCents;
  const rangeCaption =
    hasRange && !priceCents
      ? t("priceSheet.range", {
          min: formatPrice(summary.minCents),
          max: formatPrice(summary.maxCents),
        })
      : undefined;
  return (
    <View
      style={[
        styles.preview,
        isCompact && styles.compact,
        { backgroundColor: useColor(container) },
      ]}
    >
      <AppText variant="chip" color={color} aria-live="polite" style={!isCompact && styles.title}>
        {getTitle()}
      </AppText>
      <ConvenienceBar verdict={verdict} emptyCaption={rangeCaption} hasCaption={!isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 6, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.control },
  compact: { gap: 0, paddingHorizontal: 12, paddingVertical: 6 },
  title: { fontSize: 14 },
});

import { computeVerdict } from "@cartellino/domain/convenience";
import { isCurrentPrice } from "@cartellino/domain/priceAge";
import { joinDetails } from "@/utils/formatting";

export function describeGap({ t, formatPrice }, { level, gapCents }) {
  if (level === "unknown") return undefined;
  return gapCents === 0
    ? t("verdict.isLowest")
    : t("verdict.aboveLowest", { gap: formatPrice(gapCents) });
}

export function describeVerdict(locale, verdict) {
  return joinDetails(locale.t(`verdict.${verdict.level}`), describeGap(locale, verdict));
}

/** Rates one store's price. A price that is no longer current has no verdict. */
export function getPriceLevel(price, summary) {
  return summary && isCurrentPrice(price)
    ? computeVerdict(price.priceCents, summary).level
    : "unknown";
}

import { isCurrentPrice } from "@cartellino/domain/priceAge";
import { SecondaryText } from "@/components/common/AppText";
import { StatusLine } from "@/components/common/StatusLine";
import { PriceFigure } from "@/components/price/PriceFigure";
import { StoreRow } from "@/components/store/StoreRow";
import { VERDICT_STYLES } from "@/constants/theme";
import { useLocale } from "@/contexts/LocaleContext";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { joinDetails } from "@/utils/formatting";
import { getPriceLevel } from "@/utils/verdicts";

export function StorePriceRow({ product, price, summary, onPress }) {
  const { t, formatUnitPrice, formatRelativeDay } = useLocale();
  const formatStoreDistance = useDistanceFormatter();
  const { store, priceCents } = price;
  const level = getPriceLevel(price, summary);
  const isCurrent = isCurrentPrice(price);
  const subtitle = (
    <>
      {store.addressText !== "" && (
        <SecondaryText numberOfLines={1}>{store.addressText}</SecondaryText>
      )}
      <SecondaryText>
        {joinDetails(formatStoreDistance(store), formatRelativeDay(price.observedOn))}
      </SecondaryText>
      {!isCurrent && <StatusLine icon="history" text={t("report.outdated")} />}
    </>
  );
  return (
    <StoreRow
      store={store}
      isPromo={price.isPromo}
      subtitle={subtitle}
      accessibilityHint={level === "unknown" ? undefined : t(`verdict.${level}`)}
      trailing={
        <PriceFigure
          priceCents={priceCents}
          color={VERDICT_STYLES[level].color}
          caption={formatUnitPrice(priceCents, product)}
        />
      }
      onPress={onPress}
    />
  );
}

import { View } from "react-native";
import { StatusLine } from "@/components/common/StatusLine";
import { ArrivalHighlight } from "@/components/price/ArrivalHighlight";
import { PriceByline } from "@/components/price/PriceByline";
import { PriceFigure } from "@/components/price/PriceFigure";
import { PriceMenuButton } from "@/components/price/PriceMenuButton";
import { StoreRow } from "@/components/store/StoreRow";
import { useLocale } from "@/contexts/LocaleContext";
import { joinDetails } from "@/utils/formatting";

export function RecentPriceRow({ price, isNew, onOpenMenu }) {
  const { t, formatRelativeDay } = useLocale();
  const day = formatRelativeDay(price.observedOn);
  const subtitle = price.localId ? (
    <StatusLine
      icon="check-circle"
      iconColor="primary"
      text={joinDetails(t("prices.saved"), day)}
    />
  ) : (
    <PriceByline price={price} />
  );
  return (
    <View>
      {isNew && <ArrivalHighlight />}
      <StoreRow
        store={price.store}
        isPromo={price.isPromo}
        subtitle={subtitle}
        trailing={<PriceFigure priceCents={price.priceCents} />}
        action={<PriceMenuButton price={price} name={price.store.name} onPress={onOpenMenu} />}
      />
    </View>
  );
}

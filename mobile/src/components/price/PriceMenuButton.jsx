import { IconButton } from "@/components/common/IconButton";
import { useLocale } from "@/contexts/LocaleContext";

/** @param {{ name: string }} props `name` is the row's title, which tells the buttons apart */
export function PriceMenuButton({ price, name, onPress }) {
  const { t, formatPrice } = useLocale();
  const label = t("prices.menu", { price: formatPrice(price.priceCents), name });
  return (
    <IconButton
      icon="dots-vertical"
      size={20}
      color="onSurfaceVariant"
      label={label}
      onPress={onPress}
    />
  );
}

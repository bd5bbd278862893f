import { ActionSheet } from "@/components/overlay/ActionSheet";
import { useLocale } from "@/contexts/LocaleContext";
import { usePriceActions } from "@/hooks/usePriceActions";
import { getStreet } from "@/utils/stores";

/** The actions on a row of Recent prices: its author withdraws it, and others flag it. */
export function PriceMenu({ price, onFlag, onClose }) {
  const { t, formatPrice } = useLocale();
  const { withdrawOwnPrice } = usePriceActions();
  const priceAction = price.localId
    ? {
        icon: "delete-outline",
        label: t("prices.withdraw"),
        isDestructive: true,
        onPress: () => withdrawOwnPrice(price),
      }
    : { icon: "flag-outline", label: t("flag.title.price"), onPress: () => onFlag("price", price) };
  return (
    <ActionSheet
      title={t("prices.atStore", { price: formatPrice(price.priceCents), store: price.store.name })}
      subtitle={getStreet(price.store) || undefined}
      actions={[
        priceAction,
        {
          icon: "store-alert-outline",
          label: t("flag.title.store"),
          onPress: () => onFlag("store", price.store),
        },
      ]}
      onClose={onClose}
    />
  );
}

import { isCurrentPrice } from "@cartellino/domain/priceAge";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import { useLocale } from "@/contexts/LocaleContext";
import { usePriceActions } from "@/hooks/usePriceActions";
import { useShowOnMap } from "@/hooks/useShowOnMap";
import { getStreet } from "@/utils/stores";

/** The actions on a price: its author withdraws it, and others flag it. */
export function PriceMenu({ price, isOnMap, onFlag, onClose }) {
  const { t, formatPrice } = useLocale();
  const { withdrawOwnPrice } = usePriceActions();
  const showOnMap = useShowOnMap();
  // A price that is no longer current has no pin, so the map shows its store among all stores.
  const productId = isCurrentPrice(price) ? price.productId : undefined;
  const mapAction = {
    icon: "map-marker-outline",
    label: t("product.showOnMap"),
    onPress: () => showOnMap({ productId, focusStore: price.store }),
  };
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
        !isOnMap && mapAction,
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

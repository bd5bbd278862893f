import { Hairline } from "@/components/common/Card";
import { IconCircle } from "@/components/common/Icon";
import { Chevron, Row } from "@/components/common/Row";
import { ChainAvatar } from "@/components/store/ChainAvatar";
import { useLocale } from "@/contexts/LocaleContext";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { useShowOnMap } from "@/hooks/useShowOnMap";

/** Says where the product is cheaper than `price` in the nearby area. */
export function NearbyTip({ productId, price, nearby, area, onSetArea }) {
  const { t, formatPrice, formatRelativeDay } = useLocale();
  const showOnMap = useShowOnMap();
  const formatStoreDistance = useDistanceFormatter();

  function buildRowProps() {
    if (!area) {
      return {
        leading: <IconCircle name="map-marker-radius-outline" size={40} />,
        ...t("nearby.prompt"),
        onPress: onSetArea,
      };
    }
    const cheapest = nearby.cheapestPrice;
    if (!cheapest) {
      const leading = <IconCircle name="map-marker-question-outline" size={40} />;
      return {
        leading,
        title: t("nearby.none", area),
        subtitle: t("nearby.widen"),
        onPress: onSetArea,
      };
    }
    const { store } = cheapest;
    const savingCents = price.priceCents - cheapest.priceCents;
    const titleKey = { 1: "nearby.cheaper", 0: "nearby.isBest", "-1": "nearby.bestNearby" }[
      Math.sign(savingCents)
    ];
    return {
      leading: <ChainAvatar store={store} />,
      title: t(titleKey, {
        saving: formatPrice(savingCents),
        price: formatPrice(cheapest.priceCents),
        store: store.name,
      }),
      subtitle: t("nearby.details", {
        distance: formatStoreDistance(store),
        day: formatRelativeDay(cheapest.observedOn),
      }),
      onPress: () => showOnMap({ productId, focusStore: store }),
    };
  }

  if (area && !nearby) return null;
  return (
    <>
      <Hairline inset={0} />
      <Row {...buildRowProps()} trailing={<Chevron />} />
    </>
  );
}

import { MAX_PRICE_CENTS } from "@cartellino/domain/money";
import { MapPin } from "@/components/map/MapPin";
import { getPriceLevel } from "@/utils/verdicts";

export const getMarkerStore = (marker) => marker.store ?? marker.price.store;

function describeMarker({ t, formatPrice }, marker, level) {
  const { price, storeCount } = marker;
  const name =
    storeCount > 1 ? t("common.storeCount", { count: storeCount }) : getMarkerStore(marker).name;
  if (!price) return name;
  const amount = formatPrice(price.priceCents);
  return [
    name,
    storeCount > 1 ? `${t("product.from")} ${amount}` : amount,
    t(`verdict.${level}`),
  ].join(", ");
}

/** Converts a `MapMarker` of the server to a marker of `MapCanvas`. */
export function buildCanvasMarker(marker, { locale, summary, selectedId, onPress }) {
  const level = marker.price && getPriceLevel(marker.price, summary);
  const isSelected = marker.id === selectedId;
  const label = describeMarker(locale, marker, level);
  return {
    key: `${marker.id} ${label} ${isSelected}`,
    position: { lat: marker.lat, lng: marker.lng },
    label,
    // Where pins overlap, the cheaper one is on top.
    zIndex: isSelected ? MAX_PRICE_CENTS + 1 : MAX_PRICE_CENTS - (marker.price?.priceCents ?? 0),
    content: <MapPin marker={marker} level={level} isSelected={isSelected} />,
    onPress: () => onPress(marker),
  };
}

import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { ChainAvatar } from "@/components/store/ChainAvatar";
import { LIGHT_TOKENS, PIN_COLORS, WHITE } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";

function PricePin({ marker, level, isSelected }) {
  const { formatPrice, formatNumber } = useLocale();
  const { background, text } = PIN_COLORS[level];
  return (
    <View
      testID="price-pin"
      style={[styles.pill, isSelected && styles.selectedPill, { backgroundColor: background }]}
    >
      <AppText variant={isSelected ? "rowPrice" : "chip"} color={text} allowFontScaling={false}>
        {formatPrice(marker.price.priceCents)}
      </AppText>
      {marker.storeCount > 1 && (
        <Badge
          label={formatNumber(marker.storeCount)}
          color={LIGHT_TOKENS.onSurface}
          background={WHITE}
        />
      )}
    </View>
  );
}

/** What the map draws for a marker: a price, a count of stores, or one store's initials. */
export function MapPin({ marker, level, isSelected }) {
  const { formatNumber } = useLocale();

  function renderPin() {
    if (marker.price) return <PricePin marker={marker} level={level} isSelected={isSelected} />;
    if (marker.store) {
      return (
        <View style={[styles.pill, styles.avatar]}>
          <ChainAvatar store={marker.store} size={isSelected ? 42 : 30} />
        </View>
      );
    }
    return (
      <View style={[styles.pill, styles.count]}>
        <AppText variant="chip" color={WHITE} allowFontScaling={false}>
          {formatNumber(marker.storeCount)}
        </AppText>
      </View>
    );
  }
  // Android draws the marker from this view's own bounds, which must hold the shadow too.
  return (
    <View collapsable={false} style={styles.bounds}>
      {renderPin()}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { padding: 6 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: WHITE,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.35)",
  },
  selectedPill: { paddingHorizontal: 13, paddingVertical: 7 },
  avatar: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: RADII.control,
    backgroundColor: WHITE,
  },
  count: { minWidth: 38, height: 38, backgroundColor: LIGHT_TOKENS.primary },
});

import { getBaseUnit } from "@cartellino/domain/quantity";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/common/AppText";
import { Chip } from "@/components/input/Chip";
import { PriceInput } from "@/components/priceSheet/PriceInput";
import { useLocale } from "@/contexts/LocaleContext";

/** The amount, the line under it and its two flags. */
export function AmountFields({ draft, product, replacedCents, hasSubmitted, isCompact, onSubmit }) {
  const { t, formatPrice, formatSize, formatUnitPrice } = useLocale();
  const { priceCents, isUnitPrice } = draft;
  const unit = product && t(`units.long.${getBaseUnit(product.unit)}`);
  // "" and "0" are also the start of a valid price, so they are errors only once Save is pressed.
  const isErrorShown = draft.error && (hasSubmitted || !["empty", "tooLow"].includes(draft.error));

  function getCaption() {
    if (isErrorShown) return t(`priceSheet.errors.${draft.error}`);
    if (!priceCents && replacedCents) {
      return t("priceSheet.replaces", { price: formatPrice(replacedCents) });
    }
    if (!priceCents || !product) return " ";
    if (!isUnitPrice) return formatUnitPrice(priceCents, product);
    return t("priceSheet.packPrice", {
      unit,
      price: formatPrice(priceCents),
      size: formatSize(product),
    });
  }

  return (
    <View>
      <PriceInput
        initialText={draft.text}
        onChangeText={draft.setText}
        onSubmit={onSubmit}
        isCompact={isCompact}
      />
      <SecondaryText
        align="center"
        aria-live="polite"
        color={isErrorShown ? "error" : "onSurfaceVariant"}
      >
        {getCaption()}
      </SecondaryText>
      <View style={styles.flags}>
        <Chip
          icon="sale"
          label={t("prices.promo")}
          isSelected={draft.isPromo}
          onPress={() => draft.setIsPromo(!draft.isPromo)}
        />
        {product && (
          <Chip
            icon="scale"
            label={t("priceSheet.perUnit", { unit })}
            isSelected={isUnitPrice}
            onPress={() => draft.setIsUnitPrice(!isUnitPrice)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 8 },
});

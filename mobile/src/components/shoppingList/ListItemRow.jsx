import { NUMBER_LIMITS } from "@cartellino/domain/limits";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { SwipeRow } from "@/components/common/SwipeRow";
import { Touchable } from "@/components/common/Touchable";
import { Stepper } from "@/components/input/Stepper";
import { useLocale } from "@/contexts/LocaleContext";
import { useOpenProduct } from "@/hooks/useOpenProduct";
import { joinDetails } from "@/utils/formatting";
import { playSelectionHaptic } from "@/utils/haptics";

export function ListItemRow({ item, comparison, onChange, onRemove }) {
  const { t, formatPrice, formatSize } = useLocale();
  const openProduct = useOpenProduct();
  const { product, packCount, isChecked } = item;
  const cheapest = comparison?.cheapestPrices.find(({ productId }) => productId === product.id);
  const priceText = cheapest
    ? t("prices.atStore", { price: formatPrice(cheapest.priceCents), store: cheapest.store.name })
    : comparison?.unpricedProductIds.includes(product.id) && t("list.noPrice");

  function toggleChecked() {
    playSelectionHaptic();
    onChange({ ...item, isChecked: !isChecked });
  }

  return (
    <SwipeRow onRemove={onRemove}>
      {(accessibilityProps) => (
        <View style={styles.row}>
          <IconButton
            role="checkbox"
            aria-checked={isChecked}
            icon={isChecked ? "check-circle" : "circle-outline"}
            color={isChecked ? "primary" : "onSurfaceVariant"}
            label={product.name}
            onPress={toggleChecked}
          />
          <Touchable
            {...accessibilityProps}
            onPress={() => openProduct(product)}
            style={styles.texts}
          >
            <AppText
              variant="rowTitle"
              numberOfLines={2}
              color={isChecked ? "onSurfaceVariant" : undefined}
              style={isChecked && styles.checked}
            >
              {product.name}
            </AppText>
            <SecondaryText numberOfLines={2}>
              {joinDetails(formatSize(product), !isChecked && priceText)}
            </SecondaryText>
          </Touchable>
          <Stepper
            label={product.name}
            value={packCount}
            limits={NUMBER_LIMITS.packCount}
            onChange={(count) => onChange({ ...item, packCount: count })}
            onRemove={onRemove}
          />
        </View>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 6 },
  texts: { flex: 1, paddingVertical: 10 },
  checked: { textDecorationLine: "line-through" },
});

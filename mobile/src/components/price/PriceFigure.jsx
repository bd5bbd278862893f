import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { useLocale } from "@/contexts/LocaleContext";

/** The right-aligned figures of a row: a price and one line under it. */
export function PriceFigure({
  priceCents,
  prefix,
  color,
  caption,
  captionColor = "onSurfaceVariant",
}) {
  const { formatPrice } = useLocale();
  return (
    <View style={styles.figure}>
      <AppText variant="rowPrice" color={color} align="right">
        {prefix && <SecondaryText>{`${prefix} `}</SecondaryText>}
        {formatPrice(priceCents)}
      </AppText>
      {caption && (
        <SecondaryText color={captionColor} align="right">
          {caption}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: "flex-end" } });

import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";

/** The figures of a row: a price over its caption or, with large text, a line under the row's texts. */
export function PriceFigure({
  priceCents,
  prefix,
  color,
  caption,
  captionColor = "onSurfaceVariant",
}) {
  const { formatPrice } = useLocale();
  return (
    <View style={useIsLargeText() && caption ? styles.line : styles.column}>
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

const styles = StyleSheet.create({
  column: { alignItems: "flex-end" },
  line: {
    width: "100%",
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
});

import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { FLOATING_SHADOW, RADII, SPACING } from "@/constants/layout";
import { useColor } from "@/hooks/useColor";

export function Card({ isPadded, isFloating, style, ...props }) {
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: useColor("surface") },
        isPadded && styles.padded,
        isFloating && styles.floating,
        style,
      ]}
      {...props}
    />
  );
}

export function Hairline({ inset = SPACING.side }) {
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginHorizontal: inset,
        backgroundColor: useColor("outlineVariant"),
      }}
    />
  );
}

/** A card whose children are rows, with a hairline between them. */
export function RowGroup({ children, ...props }) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    overflow: "hidden",
    boxShadow: "0 1px 2px rgba(17, 24, 28, 0.06)",
  },
  padded: { padding: SPACING.side, gap: SPACING.gap },
  floating: { boxShadow: FLOATING_SHADOW },
});

import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ isEqualWidth = true, children }) {
  const buttons = Children.toArray(children);
  const minWidth = isEqualWidth ? `${100 / buttons.length - 3}%` : 0;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.rowItem, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.gap, rowGap: 8 },
  rowItem: { flexGrow: 1, maxWidth: "100%" },
});

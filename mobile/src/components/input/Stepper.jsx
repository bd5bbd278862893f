import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { useLocale } from "@/contexts/LocaleContext";
import { useColor } from "@/hooks/useColor";

/** With `onRemove`, the minus button removes the item once `value` is at its minimum. */
export function Stepper({ label, value, valueText = value, limits, onChange, onRemove }) {
  const { t } = useLocale();
  const isAtMinimum = value <= limits.minimum;
  const isAtMaximum = value >= limits.maximum;
  return (
    <View style={styles.stepper}>
      <View style={[styles.pill, { backgroundColor: useColor("surfaceVariant") }]} />
      {isAtMinimum && onRemove ? (
        <IconButton
          icon="delete-outline"
          size={18}
          label={t("stepper.remove", { label })}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="minus"
          size={18}
          color={isAtMinimum ? "outline" : undefined}
          disabled={isAtMinimum}
          label={t("stepper.decrease", { label })}
          onPress={() => onChange(value - 1)}
        />
      )}
      <AppText variant="rowTitle" align="center" aria-live="polite" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="plus"
        size={18}
        color={isAtMaximum ? "outline" : undefined}
        disabled={isAtMaximum}
        label={t("stepper.increase", { label })}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: 10 },
  pill: { position: "absolute", top: 4, bottom: 4, left: 2, right: 2, borderRadius: 18 },
  value: {
    minWidth: 20,
    marginHorizontal: -6,
    fontVariant: ["tabular-nums"],
    pointerEvents: "none",
  },
});

import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { PRESSED_STYLE, RADII, TOUCH_TARGET } from "@/constants/layout";

/** @param {{ options: { value: unknown, label: string }[] }} props */
export function SegmentedControl({ label, options, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, disabled && PRESSED_STYLE]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <AppText
                variant="chip"
                color={isSelected ? "onSurface" : "onSurfaceVariant"}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.control },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, justifyContent: "center", borderRadius: RADII.control - 3 },
  label: { fontSize: 14 },
});

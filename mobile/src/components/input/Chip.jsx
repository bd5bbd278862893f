import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useColor } from "@/hooks/useColor";

export function Chip({ label, icon, isSelected = false, role = "checkbox", onPress }) {
  const color = isSelected ? "onPrimary" : "onSurface";
  const backgroundColor = useColor(isSelected ? "primary" : "surfaceVariant");
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={isSelected ? "check" : icon} size={17} color={color} />}
        <AppText variant="chip" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls under the side padding of its screen. */
export function ChipScroll({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, paddingVertical: 5, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: 24,
  },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.side },
  scrollContent: {
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SPACING.side,
    minHeight: TOUCH_TARGET,
  },
});

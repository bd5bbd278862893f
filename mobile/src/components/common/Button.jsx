import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Spinner } from "@/components/common/Spinner";
import { Touchable } from "@/components/common/Touchable";
import { RADII } from "@/constants/layout";
import { useColor } from "@/hooks/useColor";

const VARIANTS = {
  primary: { background: "primary", color: "onPrimary" },
  tonal: { background: "secondaryContainer", color: "onSecondaryContainer" },
  neutral: { background: "surfaceVariant", color: "onSurface" },
  danger: { background: "errorContainer", color: "error" },
  text: { background: "transparent", color: "primary" },
};

/** @param {{ variant?: keyof typeof VARIANTS | { background: string, color: string } }} props */
export function Button({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  disabled = false,
  onPress,
  style,
}) {
  const { background, color } = VARIANTS[variant] ?? variant;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: useColor(background) },
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <AppText
          variant={variant === "primary" ? "button" : "rowTitle"}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <Spinner color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45 },
});

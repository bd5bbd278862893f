import { Text } from "react-native";
import { useTheme } from "react-native-paper";
import { TEXT_VARIANTS } from "@/constants/typography";

/** Resolves the name of a theme colour, and passes a literal colour through. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}

export function AppText({ variant = "body", color = "onSurface", align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], { color: useColor(color), textAlign: align }, style]}
      {...props}
    />
  );
}

export function SecondaryText(props) {
  return <AppText variant="secondary" color="onSurfaceVariant" {...props} />;
}

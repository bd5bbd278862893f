import { Text } from "react-native";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useColor } from "@/hooks/useColor";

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

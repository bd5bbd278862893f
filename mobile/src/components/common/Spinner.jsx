import { ActivityIndicator } from "react-native";
import { useColor } from "@/hooks/useColor";

export function Spinner({ color = "primary", style }) {
  return <ActivityIndicator color={useColor(color)} style={style} />;
}

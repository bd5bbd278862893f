import { useTheme } from "react-native-paper";

/** Resolves the name of a theme colour, and passes a literal colour through. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}

import { Pressable } from "react-native";
import { PRESSED_STYLE } from "@/constants/layout";

/** The base of every control: it has a role and dims while pressed. */
export function Touchable({ role = "button", style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />
  );
}

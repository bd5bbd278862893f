import { StyleSheet } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { TOUCH_TARGET } from "@/constants/layout";

export function IconButton({
  icon,
  label,
  color = "onSurface",
  size = 24,
  onPress,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, View } from "react-native";
import { useColor } from "@/hooks/useColor";

export const ICON_FONT = MaterialCommunityIcons.font;

export function Icon({ name, size = 22, color = "onSurfaceVariant" }) {
  return <MaterialCommunityIcons name={name} size={size} color={useColor(color)} aria-hidden />;
}

export function IconCircle({
  name,
  size = 44,
  color = "primary",
  background = "secondaryContainer",
}) {
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: useColor(background),
        },
      ]}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: "center", justifyContent: "center" } });

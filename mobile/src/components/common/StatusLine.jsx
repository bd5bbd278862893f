import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";

export function StatusLine({ icon, text, color = "onSurfaceVariant", iconColor = color }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={iconColor} />
      <SecondaryText numberOfLines={2} color={color} style={styles.text}>
        {text}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 4 },
  text: { flexShrink: 1 },
});

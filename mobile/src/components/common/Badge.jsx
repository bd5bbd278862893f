import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { FONTS } from "@/constants/typography";
import { useColor } from "@/hooks/useColor";

export function Badge({
  label,
  color = "onSecondaryContainer",
  background = "secondaryContainer",
}) {
  return (
    <View style={[styles.badge, { backgroundColor: useColor(background) }]}>
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: 7 },
  label: { fontFamily: FONTS.semiBold },
});

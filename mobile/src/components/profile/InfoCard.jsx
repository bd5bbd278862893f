import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { IconCircle } from "@/components/common/Icon";
import { SPACING } from "@/constants/layout";

export function InfoCard({ icon, title, message, children }) {
  return (
    <Card isPadded>
      <View style={styles.heading}>
        <IconCircle name={icon} size={36} />
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  title: { flex: 1 },
});

import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { IconCircle } from "@/components/common/Icon";
import { SPACING } from "@/constants/layout";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

/** @param {{ action?: { label: string, icon?: string, onPress: Function } }} props */
export function EmptyState({ icon, title, message, action, isCompact }) {
  const isSmall = useIsShortScreen() || isCompact;
  return (
    <View style={[styles.state, { paddingVertical: isSmall ? 16 : 48 }]}>
      <IconCircle name={icon} size={isSmall ? 72 : 128} />
      <AppText
        role="heading"
        variant={isCompact ? "section" : "heading"}
        align="center"
        style={styles.spaced}
      >
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", gap: 6, paddingHorizontal: SPACING.side },
  spaced: { marginTop: 12 },
  message: { maxWidth: 320 },
  action: { minWidth: 240 },
});

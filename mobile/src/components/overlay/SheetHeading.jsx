import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { SPACING } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { capitalizeText } from "@/utils/formatting";

/** The subtitle follows the title on its line or, with large text, under it. */
export function SheetHeading({ title, subtitle }) {
  const isInline = !useIsLargeText();
  return (
    <View style={[styles.heading, isInline && styles.inlineHeading]}>
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {subtitle && (
        <SecondaryText numberOfLines={1} style={isInline && styles.inlineSubtitle}>
          {isInline ? `· ${subtitle}` : capitalizeText(subtitle)}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.side, paddingBottom: 10 },
  inlineHeading: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  title: { flexShrink: 1 },
  inlineSubtitle: { flex: 1 },
});

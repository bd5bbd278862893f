import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";

export function PageTitle({ title }) {
  return (
    <AppText
      role="heading"
      variant="pageTitle"
      maxFontSizeMultiplier={1.3}
      style={styles.pageTitle}
    >
      {title}
    </AppText>
  );
}

/** The header of a pushed screen. `children` are its icon buttons. */
export function StackHeader({ title, isModal, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon={isModal ? "close" : "chevron-left"}
        size={isModal ? 26 : 30}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={navigation.goBack}
      />
      <View style={styles.stackTitle}>
        {title && (
          <AppText role="heading" variant="section" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function SectionTitle({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" style={styles.sectionText}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pageTitle: { paddingHorizontal: SPACING.side, paddingTop: 8, paddingBottom: 6 },
  stackHeader: { flexDirection: "row", alignItems: "center", paddingHorizontal: 6, minHeight: 46 },
  stackTitle: { flex: 1 },
  actions: { flexDirection: "row", minWidth: TOUCH_TARGET },
  section: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    marginTop: 4,
    marginBottom: -4,
  },
  sectionText: { flexShrink: 1 },
});

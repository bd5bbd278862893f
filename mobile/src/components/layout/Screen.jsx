import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "@/constants/layout";

const ScrollInsetContext = createContext(0);

/** Returns the padding of a `Screen`'s scrolling content, whose end must clear the home bar. */
export function useScrollPadding() {
  const paddingBottom = SPACING.side + useContext(ScrollInsetContext);
  return { paddingTop: 4, paddingHorizontal: SPACING.side, paddingBottom };
}

/** The frame of a screen: a fixed header, the content, and a footer that stays above the keyboard. */
export function Screen({ header, footer, background = "background", children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: bottomInset + 10,
  };

  return (
    // The keyboard covers the bottom inset, so that much less padding is needed.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background], paddingTop: insets.top }]}
    >
      {header}
      <ScrollInsetContext value={footer ? 0 : bottomInset}>
        <View style={styles.fill}>{children}</View>
      </ScrollInsetContext>
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

export function ScreenScroll({ children, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, useScrollPadding()]}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.side,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  scrollContent: { flexGrow: 1, gap: SPACING.gap },
});

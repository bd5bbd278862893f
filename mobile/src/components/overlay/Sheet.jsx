import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { NavigationContext, useIsFocused, useNavigation } from "@react-navigation/native";
import { createContext, useContext, useState } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { Portal, useTheme } from "react-native-paper";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetHeading } from "@/components/overlay/SheetHeading";
import { RADII, SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useBackButton } from "@/hooks/useBackButton";
import { useColor } from "@/hooks/useColor";
import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";

const FooterContext = createContext(undefined);
const FULL_HEIGHT = ["100%"];
const FADE_MS = 150;

// A component that is defined once, so that the footer is not remounted on each keystroke.
function SheetFooter(props) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background, { backgroundColor: useColor("surface") }]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useColor("outline") }]} />;
}

function SheetPanel({ title, subtitle, footer, isTall, confirmClose, onClose, children }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = 10 + (useIsKeyboardOpen() ? 0 : insets.bottom);

  async function requestClose() {
    if (confirmClose && !(await confirmClose())) return;
    Keyboard.dismiss();
    onClose();
  }
  useBackButton(requestClose);

  const footerView = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { backgroundColor: colors.surface, paddingBottom }]}
    >
      {footer}
    </View>
  );

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={requestClose}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t("common.close")}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <FooterContext value={footerView}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + 4}
          snapPoints={isTall ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose={!confirmClose}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <SheetHeading title={title} subtitle={subtitle} />
            {children}
            <View style={{ height: footer ? footerHeight : paddingBottom }} />
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </Animated.View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. It hides while another screen has the focus, so
 * state that must survive Sign-in belongs in the component that renders it.
 * @param {{ confirmClose?: () => Promise<boolean> | boolean }} props
 */
export function Sheet(props) {
  const navigation = useNavigation();
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetPanel {...props} />
      </NavigationContext>
    </Portal>
  );
}

/** Gives the content of a sheet its side padding. Rows bring their own. */
export function SheetBody({ gap = SPACING.gap, children }) {
  return <View style={[styles.body, { gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: 2,
    opacity: 0.5,
  },
  body: { paddingHorizontal: SPACING.side },
  footer: { gap: 8, paddingHorizontal: SPACING.side, paddingTop: 10 },
});

import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Touchable } from "@/components/common/Touchable";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { UnsentNotice } from "@/components/feedback/UnsentNotice";
import { ScannerFrame } from "@/components/scanner/ScannerFrame";
import { SCANNER_COLORS, WHITE } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useConfirmedReads } from "@/hooks/useConfirmedReads";
import { useCurrentStore } from "@/hooks/useCurrentStore";
import { joinDetails } from "@/utils/formatting";
import { getStreet } from "@/utils/stores";

const OVERLAY_BUTTON = { background: SCANNER_COLORS.control, color: WHITE };

function StoreChip({ onPress }) {
  const { t } = useLocale();
  const store = useCurrentStore();
  return (
    <Touchable
      accessibilityHint={t("storePicker.title")}
      onPress={onPress}
      style={styles.storeChip}
    >
      <Icon name="storefront-outline" size={17} color={WHITE} />
      <AppText variant="chip" color={WHITE} numberOfLines={1} style={styles.storeName}>
        {store ? joinDetails(store.name, getStreet(store)) : t("storePicker.title")}
      </AppText>
      <Icon name="chevron-down" size={17} color={WHITE} />
    </Touchable>
  );
}

/** The camera with its overlay. `onBarcode` gets a valid code once two consecutive reads agree. */
export function Scanner({
  hasPermission,
  isPaused,
  isBusy,
  onBarcode,
  onError,
  onTypeBarcode,
  onPickStore,
}) {
  const { t } = useLocale();
  const { BarcodeCamera } = useServices().adapters.camera;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleRead = useConfirmedReads(onBarcode, isFocused && !isPaused);

  return (
    <View style={styles.scanner}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && hasPermission && (
        <BarcodeCamera isTorchOn={isTorchOn} onRead={handleRead} onError={onError} />
      )}
      <ScannerFrame isBusy={isBusy} />
      <AppText variant="section" color={WHITE} align="center" aria-live="polite">
        {t(isBusy ? "scan.searching" : "scan.hint")}
      </AppText>
      <Button
        variant={OVERLAY_BUTTON}
        icon="keyboard-outline"
        label={t("scan.typeBarcode")}
        onPress={onTypeBarcode}
        style={styles.typeButton}
      />
      <View style={[styles.top, { top: insets.top + 10 }]}>
        <View style={styles.controls}>
          <StoreChip onPress={onPickStore} />
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon="flashlight"
            label={t("scan.torch")}
            color={isTorchOn ? SCANNER_COLORS.background : WHITE}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={{ backgroundColor: isTorchOn ? WHITE : SCANNER_COLORS.control }}
          />
        </View>
        <OfflineBanner />
        <UnsentNotice />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingTop: 24,
    overflow: "hidden",
    backgroundColor: SCANNER_COLORS.background,
  },
  top: { position: "absolute", left: SPACING.side, right: SPACING.side, gap: 8 },
  controls: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.gap },
  storeChip: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: SCANNER_COLORS.control,
  },
  storeName: { flexShrink: 1 },
  typeButton: { paddingHorizontal: 20, borderRadius: 24 },
});

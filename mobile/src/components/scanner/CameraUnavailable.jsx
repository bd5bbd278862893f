import { Linking } from "react-native";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PageTitle } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { BarcodeForm } from "@/components/scanner/BarcodeForm";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";

/** Replaces the scanner when the camera is denied or fails to start. */
export function CameraUnavailable({ isDenied, isBusy, onBarcode, onRetry }) {
  const { t } = useLocale();
  const action = isDenied
    ? { label: t("scan.openSettings"), onPress: () => Linking.openSettings() }
    : { label: t("common.retry"), onPress: onRetry };
  return (
    <Screen header={<PageTitle title={t("tabs.Scan")} />}>
      <ScreenScroll>
        {!useIsKeyboardOpen() && (
          <EmptyState
            icon="camera-off-outline"
            {...t(isDenied ? "scan.denied" : "scan.failed")}
            action={{ ...action, variant: "tonal" }}
          />
        )}
        <Card isPadded>
          <BarcodeForm isBusy={isBusy} onBarcode={onBarcode} />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

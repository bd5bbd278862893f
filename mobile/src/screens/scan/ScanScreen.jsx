import { computeDistanceMeters } from "@cartellino/domain/geo";
import { REMEMBERED_RADIUS_METERS } from "@cartellino/domain/storeSelection";
import { useState } from "react";
import { PriceSheet } from "@/components/priceSheet/PriceSheet";
import { BarcodeSheet } from "@/components/scanner/BarcodeForm";
import { CameraUnavailable } from "@/components/scanner/CameraUnavailable";
import { Scanner } from "@/components/scanner/Scanner";
import { StorePickerSheet } from "@/components/store/StorePickerSheet";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useBarcodeResolution } from "@/hooks/useBarcodeResolution";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { useSheet } from "@/hooks/useSheet";

export function ScanScreen() {
  const { t } = useLocale();
  const { locationTracker } = useServices();
  const { showSnackbar } = useFeedback();
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { sheet, openSheet } = useSheet();
  const { openBarcode, isResolving } = useBarcodeResolution({
    onUnresolved: (barcode) => openSheet(PriceSheet, { barcode }),
  });
  const isDenied = permission !== undefined && permission !== "granted";

  function explainDistantStore(store) {
    const { position } = locationTracker.store.getState();
    if (position && computeDistanceMeters(position, store) >= REMEMBERED_RADIUS_METERS) {
      showSnackbar(t("scan.distantStore", { store: store.name }), { icon: "information" });
    }
  }

  return (
    <>
      {isDenied || hasCameraFailed ? (
        <CameraUnavailable
          isDenied={isDenied}
          isBusy={isResolving}
          onBarcode={openBarcode}
          onRetry={() => setHasCameraFailed(false)}
        />
      ) : (
        <Scanner
          hasPermission={permission === "granted"}
          isPaused={Boolean(sheet)}
          isBusy={isResolving}
          onBarcode={openBarcode}
          onError={() => setHasCameraFailed(true)}
          onTypeBarcode={() => openSheet(BarcodeSheet, { onBarcode: openBarcode })}
          onPickStore={() => openSheet(StorePickerSheet, { onSelect: explainDistantStore })}
        />
      )}
      {sheet}
    </>
  );
}

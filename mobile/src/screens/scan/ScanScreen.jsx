import { useState } from "react";
import { PriceSheet } from "@/components/priceSheet/PriceSheet";
import { BarcodeSheet } from "@/components/scanner/BarcodeForm";
import { CameraUnavailable } from "@/components/scanner/CameraUnavailable";
import { Scanner } from "@/components/scanner/Scanner";
import { StorePickerSheet } from "@/components/store/StorePickerSheet";
import { useBarcodeResolution } from "@/hooks/useBarcodeResolution";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { useSheet } from "@/hooks/useSheet";

export function ScanScreen() {
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { sheet, openSheet } = useSheet();
  const { openBarcode, isResolving } = useBarcodeResolution({
    onUnresolved: (barcode) => openSheet(PriceSheet, { barcode }),
  });
  const isDenied = permission !== undefined && permission !== "granted";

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
          onPickStore={() => openSheet(StorePickerSheet)}
        />
      )}
      {sheet}
    </>
  );
}

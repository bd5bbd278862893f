import { parseBarcode } from "@cartellino/domain/barcode";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { playSuccessHaptic } from "@/utils/haptics";

/**
 * Returns the handler of raw camera reads. A barcode counts once two consecutive valid reads agree,
 * and further reads are ignored until the promise of `onBarcode` settles.
 */
export function useConfirmedReads(onBarcode, isEnabled) {
  const navigation = useNavigation();
  const previousBarcodeRef = useRef(undefined);
  const isHandlingRef = useRef(false);

  useEffect(() => {
    previousBarcodeRef.current = undefined;
  }, [isEnabled]);

  return async function handleRead(text) {
    const { barcode } = parseBarcode(text);
    if (!barcode || !isEnabled || isHandlingRef.current || !navigation.isFocused()) return;
    const isConfirmed = barcode === previousBarcodeRef.current;
    previousBarcodeRef.current = isConfirmed ? undefined : barcode;
    if (!isConfirmed) return;

    isHandlingRef.current = true;
    playSuccessHaptic();
    await onBarcode(barcode);
    isHandlingRef.current = false;
  };
}

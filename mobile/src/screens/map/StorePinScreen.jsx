import { PositionPicker } from "@/components/map/PositionPicker";
import { useLocale } from "@/contexts/LocaleContext";
import { STREET_SPAN } from "@/utils/mapRegions";

const MAX_STORE_PIN_SPAN = 0.02;

export function StorePinScreen({ route, navigation }) {
  const { t } = useLocale();
  return (
    <PositionPicker
      {...t("addStore.picker")}
      initialPosition={route.params.initialPosition}
      initialSpan={STREET_SPAN}
      maxSpan={MAX_STORE_PIN_SPAN}
      onConfirm={(pin) => navigation.popTo("AddStore", { pin }, { merge: true })}
    />
  );
}

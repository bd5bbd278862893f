import { PositionPicker } from "@/components/map/PositionPicker";
import { useLocale } from "@/contexts/LocaleContext";
import { usePreference } from "@/hooks/state/usePreference";
import { STREET_SPAN } from "@/utils/mapRegions";

const MAX_STORE_PIN_SPAN = 0.02;
const MAX_AREA_SPAN = 2;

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

export function ChooseAreaScreen({ navigation }) {
  const { t } = useLocale();
  const [chosenPosition, setChosenPosition] = usePreference("chosenPosition");

  function saveArea(position) {
    setChosenPosition(position);
    navigation.goBack();
  }

  return (
    <PositionPicker
      {...t("area.picker")}
      initialPosition={chosenPosition}
      maxSpan={MAX_AREA_SPAN}
      onConfirm={saveArea}
    />
  );
}

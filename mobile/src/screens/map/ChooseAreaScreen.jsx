import { PositionPicker } from "@/components/map/PositionPicker";
import { useLocale } from "@/contexts/LocaleContext";
import { usePreference } from "@/hooks/state/usePreference";

const MAX_AREA_SPAN = 2;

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

import { NUMBER_LIMITS } from "@cartellino/domain/limits";
import { useNavigation } from "@react-navigation/native";
import { Hairline } from "@/components/common/Card";
import { Stepper } from "@/components/input/Stepper";
import { SettingRow } from "@/components/profile/SettingRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useLocation } from "@/hooks/state/useLocation";
import { usePreference } from "@/hooks/state/usePreference";

/** The radius and, while the phone gives no position, the ways to set one. */
export function AreaSettings() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [radiusKm, setRadiusKm] = usePreference("radiusKm");
  const [chosenPosition] = usePreference("chosenPosition");
  const { queryPosition, enableLocation } = useLocation();
  return (
    <>
      <SettingRow
        icon="radius-outline"
        title={t("area.radius")}
        action={
          <Stepper
            label={t("area.radius")}
            value={radiusKm}
            valueText={`${radiusKm} km`}
            limits={NUMBER_LIMITS.radiusKm}
            onChange={setRadiusKm}
          />
        }
      />
      {!queryPosition && (
        <>
          <Hairline />
          <SettingRow
            icon="crosshairs-gps"
            title={t("area.useLocation")}
            onPress={enableLocation}
          />
          <Hairline />
          <SettingRow
            icon="map-search-outline"
            title={t(chosenPosition ? "area.change" : "area.choose")}
            onPress={() => navigation.navigate("ChooseArea")}
          />
        </>
      )}
    </>
  );
}

import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Touchable } from "@/components/common/Touchable";
import { FieldMessage } from "@/components/input/FormField";
import { CenterPin } from "@/components/map/MapControls";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { ITALY_REGION, STREET_SPAN, buildRegion } from "@/utils/mapRegions";

/** Shows where the new store's pin is, and opens the map to move it. */
export function PinField({ position, error, onPress }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { MapCanvas } = useServices().adapters.map;
  const label = t(position ? "addStore.movePin" : "addStore.dropPin");
  return (
    <View>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.field, { borderColor: error ? colors.error : colors.outlineVariant }]}
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.map]}>
          <MapCanvas
            key={JSON.stringify(position)}
            isStatic
            initialRegion={position ? buildRegion(position, STREET_SPAN) : ITALY_REGION}
          />
          {position && <CenterPin />}
        </View>
        <Card isFloating style={styles.label}>
          <AppText variant="chip" color="primary">
            {label}
          </AppText>
        </Card>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    height: 160,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  map: { pointerEvents: "none" },
  label: { margin: 10, paddingHorizontal: 12, paddingVertical: 7 },
});

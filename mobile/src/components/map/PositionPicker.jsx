import { Button } from "@/components/common/Button";
import { Notice } from "@/components/feedback/Notice";
import { StackHeader } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { CenterPin, LocateButton, MapOverlay } from "@/components/map/MapControls";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useLocation } from "@/hooks/state/useLocation";
import { useMapRegion } from "@/hooks/useMapRegion";
import { buildRegion, getRegionCenter } from "@/utils/mapRegions";

/** A screen on which the user moves the map under a pin. It can be confirmed at `maxSpan` or closer. */
export function PositionPicker({
  title,
  hint,
  confirmLabel,
  initialPosition,
  initialSpan,
  maxSpan,
  onConfirm,
}) {
  const { t } = useLocale();
  const { MapCanvas } = useServices().adapters.map;
  const { position } = useLocation();
  const { region, canvasProps, moveMap } = useMapRegion(initialPosition, initialSpan);
  const isPrecise = region.longitudeDelta <= maxSpan;

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button
          label={confirmLabel}
          disabled={!isPrecise}
          onPress={() => onConfirm(getRegionCenter(region))}
        />
      }
    >
      <MapCanvas {...canvasProps} userPosition={position} />
      <CenterPin />
      <MapOverlay top={SPACING.gap}>
        <Notice
          tone="inverse"
          icon={isPrecise ? "gesture-swipe" : "magnify-plus-outline"}
          message={isPrecise ? hint : t("map.zoomIn")}
        />
      </MapOverlay>
      <MapOverlay bottom={SPACING.side}>
        <LocateButton
          onLocate={(userPosition) => moveMap(buildRegion(userPosition, initialSpan))}
        />
      </MapOverlay>
    </Screen>
  );
}

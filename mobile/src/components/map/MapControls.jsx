import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { FLOATING_SHADOW, SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useLocation } from "@/hooks/state/useLocation";
import { useColor } from "@/hooks/useColor";

export function MapButton({ icon, label, onPress }) {
  return (
    <IconButton
      icon={icon}
      label={label}
      color="primary"
      onPress={onPress}
      style={[styles.button, { backgroundColor: useColor("surface") }]}
    />
  );
}

export function LocateButton({ onLocate }) {
  const { t } = useLocale();
  const { position, enableLocation } = useLocation();
  return (
    <MapButton
      icon={position ? "crosshairs-gps" : "crosshairs-off"}
      label={t("area.useLocation")}
      onPress={() => (position ? onLocate(position) : enableLocation())}
    />
  );
}

/** Lays its children over the map, at the distance `top` or `bottom`, and lets other touches through. */
export function MapOverlay({ top, bottom, children }) {
  return <View style={[styles.overlay, { top, bottom }]}>{children}</View>;
}

/** A pin whose tip is at the centre of the map. */
export function CenterPin() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centerPin]}>
      <Icon name="map-marker" size={48} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-end",
    width: 48,
    height: 48,
    borderRadius: 24,
    boxShadow: FLOATING_SHADOW,
  },
  overlay: {
    position: "absolute",
    left: SPACING.side,
    right: SPACING.side,
    gap: 10,
    pointerEvents: "box-none",
  },
  centerPin: {
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 40,
    pointerEvents: "none",
  },
});

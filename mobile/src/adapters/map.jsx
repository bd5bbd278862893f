import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { useTheme } from "react-native-paper";

// Google's own shop labels would compete with the price pins.
const MAP_STYLE = [{ featureType: "poi.business", stylers: [{ visibility: "off" }] }];
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 400;

/** The map draws a bitmap of `content`. Tracking ends once it is laid out, as it costs every frame. */
function StaticMarker({ position, label, content, zIndex, onPress }) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      accessibilityRole="button"
      accessibilityLabel={label}
      stopPropagation
      onPress={onPress}
    >
      {content}
    </Marker>
  );
}

/** @param {"google" | undefined} provider undefined selects the platform's own map */
export function createMapAdapter(provider) {
  /** `ref` has `animateToRegion(region, durationMs)`. A marker is redrawn when its `key` changes. */
  function MapCanvas({
    ref,
    initialRegion,
    markers = [],
    userPosition,
    isStatic,
    onReady,
    onRegionChange,
    onPress,
  }) {
    const { dark } = useTheme();
    return (
      <MapView
        // Android reads the colour scheme only when it creates the map.
        key={dark}
        ref={ref}
        style={StyleSheet.absoluteFill}
        provider={provider}
        initialRegion={initialRegion}
        customMapStyle={dark ? undefined : MAP_STYLE}
        userInterfaceStyle={dark ? "dark" : "light"}
        showsUserLocation={Boolean(userPosition)}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        onMapReady={onReady}
        onRegionChangeComplete={(region) => onRegionChange?.(region)}
        onPress={onPress}
      >
        {markers.map(({ key, ...marker }) => (
          <StaticMarker key={key} {...marker} />
        ))}
      </MapView>
    );
  }
  return { MapCanvas };
}

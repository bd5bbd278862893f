import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

const SETTLE_DELAY_MS = 100;
const BACKDROPS = {
  light: { background: "#ecefe9", street: "#ffffff" },
  dark: { background: "#22272b", street: "#31383e" },
};
const USER_DOT = {
  width: 14,
  height: 14,
  borderRadius: "50%",
  background: "#1a73e8",
  border: "3px solid white",
  boxShadow: "0 0 0 14px #1a73e833",
  pointerEvents: "none",
};

function drawStreets({ background, street }) {
  const drawLines = (angle, width, gap) =>
    `repeating-linear-gradient(${angle}deg, ${street} 0 ${width}px, transparent ${width + 1}px ${gap}px)`;
  return [
    drawLines(75, 11, 215),
    drawLines(165, 11, 290),
    drawLines(75, 3, 72),
    drawLines(165, 3, 97),
    background,
  ].join();
}

/** Widens `region` to the shape of the canvas, as a real map does. */
function fitToCanvas(region, { width, height }) {
  const lngPerLat = width / height / Math.cos((region.latitude * Math.PI) / 180);
  const latitudeDelta = Math.max(region.latitudeDelta, region.longitudeDelta / lngPerLat);
  return { ...region, latitudeDelta, longitudeDelta: latitudeDelta * lngPerLat };
}

/** Places the app's markers on a plain street-like backdrop. Drag pans it and the wheel zooms. */
export function MapCanvas({
  ref,
  initialRegion,
  markers = [],
  userPosition,
  onReady,
  onRegionChange,
  onPress,
}) {
  const { dark } = useTheme();
  const [requestedRegion, setRegion] = useState(initialRegion);
  const [size, setSize] = useState({ width: 390, height: 750 });
  const hasDraggedRef = useRef(false);
  const region = fitToCanvas(requestedRegion, size);
  useImperativeHandle(ref, () => ({ animateToRegion: (target) => setRegion(target) }));

  const reportRegion = useEffectEvent(() => {
    onReady?.();
    onRegionChange?.(region);
  });
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [requestedRegion, size]);

  function panMap({ buttons, movementX, movementY }) {
    hasDraggedRef.current = buttons === 1;
    if (buttons !== 1) return;
    setRegion({
      ...region,
      latitude: region.latitude + (movementY / size.height) * region.latitudeDelta,
      longitude: region.longitude - (movementX / size.width) * region.longitudeDelta,
    });
  }

  function zoomMap({ deltaY }) {
    setRegion({
      ...region,
      latitudeDelta: Math.min(40, region.latitudeDelta * 2 ** (deltaY / 300)),
      longitudeDelta: 0,
    });
  }

  const positionAt = ({ lat, lng }) => ({
    position: "absolute",
    left: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
    transform: "translate(-50%, -50%)",
  });

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.canvas]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <div
        onPointerMove={panMap}
        onWheel={zoomMap}
        onClick={() => !hasDraggedRef.current && onPress?.()}
        style={{
          height: "100%",
          cursor: "grab",
          touchAction: "none",
          background: drawStreets(dark ? BACKDROPS.dark : BACKDROPS.light),
        }}
      />
      {userPosition && <div style={{ ...positionAt(userPosition), ...USER_DOT }} />}
      {markers.map((marker) => (
        <div
          key={marker.key}
          role="button"
          aria-label={marker.label}
          onClick={marker.onPress}
          style={{
            ...positionAt(marker.position),
            zIndex: marker.zIndex,
            width: "max-content",
            cursor: "pointer",
          }}
        >
          {marker.content}
        </div>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { overflow: "hidden", userSelect: "none" } });

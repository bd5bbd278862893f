import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ITALY_REGION, buildRegion } from "@/utils/mapRegions";

const MOVE_DURATION_MS = 400;

/**
 * Tracks the visible region of a `MapCanvas`, on which `canvasProps` are spread. The map opens around
 * `center`. Without one it shows Italy, and moves once when a `center` becomes known.
 */
export function useMapRegion(center, spanDegrees) {
  const mapRef = useRef(null);
  const [initialRegion] = useState(center ? buildRegion(center, spanDegrees) : ITALY_REGION);
  const [region, setRegion] = useState(initialRegion);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const moveMap = (target) =>
    mapRef.current?.animateToRegion(target, isMotionReduced ? 1 : MOVE_DURATION_MS);

  const moveToCenter = useEffectEvent(() => moveMap(buildRegion(center, spanDegrees)));
  // A native map ignores a move before it is ready.
  const hasLateCenter = isReady && Boolean(center) && initialRegion === ITALY_REGION;
  useEffect(() => {
    if (hasLateCenter) moveToCenter();
  }, [hasLateCenter]);

  return {
    region,
    moveMap,
    canvasProps: {
      ref: mapRef,
      initialRegion,
      onReady: () => setIsReady(true),
      onRegionChange: setRegion,
    },
  };
}

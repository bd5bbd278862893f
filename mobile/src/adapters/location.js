import * as Location from "expo-location";
import { convertPermission } from "@/adapters/permissions";

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 20,
  mayShowUserSettingsDialog: false,
};
const MAX_FIX_AGE_MS = 60_000;

/** @returns {() => void} stops watching */
function watchPosition(onPosition) {
  let isStopped = false;
  function reportFix(fix) {
    if (fix && !isStopped) onPosition({ lat: fix.coords.latitude, lng: fix.coords.longitude });
  }

  // Both calls reject while location services are off. The app then works without a position.
  const subscription = Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })
    .then(reportFix)
    .then(() => Location.watchPositionAsync(WATCH_OPTIONS, reportFix))
    .catch(() => undefined);

  return async function stopWatching() {
    isStopped = true;
    (await subscription)?.remove();
  };
}

export const locationAdapter = {
  watchPosition,
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
};

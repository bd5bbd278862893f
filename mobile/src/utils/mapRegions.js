/** @typedef {{ latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number }} Region */

export const ITALY_REGION = {
  latitude: 41.6,
  longitude: 12.6,
  latitudeDelta: 13,
  longitudeDelta: 13,
};
export const STREET_SPAN = 0.004;
export const NEIGHBOURHOOD_SPAN = 0.018;
const DISTRICT_SPAN = 0.04;

const FIT_MARGIN = 1.5;
const MIN_SPAN = 0.001;

/** @returns {Region} */
export function buildRegion({ lat, lng }, spanDegrees = DISTRICT_SPAN) {
  return { latitude: lat, longitude: lng, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

export function getRegionCenter({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

export function getRegionBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

/** @returns {Region} one that shows `bounds` with a margin */
export function fitRegion({ south, west, north, east }) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max(MIN_SPAN, (north - south) * FIT_MARGIN),
    longitudeDelta: Math.max(MIN_SPAN, (east - west) * FIT_MARGIN),
  };
}

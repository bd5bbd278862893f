/** @typedef {{ lat: number, lng: number }} Coordinates */

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Computes the great-circle distance with the haversine formula.
 * @param {Coordinates} origin
 * @param {Coordinates} destination
 * @returns {number} whole meters
 */
export function computeDistanceMeters(origin, destination) {
  const latDelta = (destination.lat - origin.lat) * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const latFactor =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = Math.sin(latDelta / 2) ** 2 + latFactor * Math.sin(lngDelta / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

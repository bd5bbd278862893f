const MAX_UNGROUPED_POINTS = 20;
// The bounds touch at most one more cell than this in each direction, so there are at most 77 groups.
const GRID = { rowCount: 10, columnCount: 6 };

/** A power of two keeps the cells in place while the map pans. */
function computeCellDegrees(spanDegrees, cellCount) {
  return 2 ** Math.ceil(Math.log2(spanDegrees / cellCount));
}

/**
 * Groups the `points` inside `bounds` by grid cell. When they are few, each is a group of its own.
 * @template {import("./geo.js").Coordinates} Point
 * @param {Point[]} points
 * @returns {Point[][]}
 */
export function groupPoints(points, { south, west, north, east }) {
  const visiblePoints = points.filter(
    ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
  if (visiblePoints.length <= MAX_UNGROUPED_POINTS) return visiblePoints.map((point) => [point]);

  const cellHeight = computeCellDegrees(north - south, GRID.rowCount);
  const cellWidth = computeCellDegrees(east - west, GRID.columnCount);
  const groupsByCell = new Map();
  for (const point of visiblePoints) {
    const cellIndex =
      Math.floor(point.lat / cellHeight) * (GRID.columnCount + 1) +
      Math.floor(point.lng / cellWidth);
    if (!groupsByCell.has(cellIndex)) groupsByCell.set(cellIndex, []);
    groupsByCell.get(cellIndex).push(point);
  }
  return [...groupsByCell.values()];
}

/** Returns the centroid of `points` and the box around them. */
export function summarizePoints(points) {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  let latSum = 0;
  let lngSum = 0;
  for (const { lat, lng } of points) {
    latSum += lat;
    lngSum += lng;
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return { lat: latSum / points.length, lng: lngSum / points.length, bounds };
}

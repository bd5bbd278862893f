const MAX_UNGROUPED_POINTS = 20;
// The bounds touch at most one more cell than this in each direction, so there are at most 77 groups.
const GRID = { rowCount: 10, columnCount: 6 };
const TILE = { height: 0.5, width: 0.5 };
/** More than the columns of any grid, so that every cell has its own index. */
const ROW_STRIDE = 1000;

/**
 * @typedef {{ south: number, west: number, north: number, east: number }} Bounds
 * @typedef {object} Point one position, or the summary of `count` positions inside `bounds`
 * @property {number} lat
 * @property {number} lng
 * @property {number} [count]
 * @property {Bounds} [bounds]
 */

/** Powers of two keep the cells in place while the map pans, and align them with the tiles. */
function computeCellSize({ south, west, north, east }) {
  const roundToPowerOfTwo = (degrees) => 2 ** Math.ceil(Math.log2(degrees));
  return {
    height: roundToPowerOfTwo((north - south) / GRID.rowCount),
    width: roundToPowerOfTwo((east - west) / GRID.columnCount),
  };
}

function groupByCell(points, { height, width }) {
  const groupsByCell = new Map();
  for (const point of points) {
    const cellIndex = Math.floor(point.lat / height) * ROW_STRIDE + Math.floor(point.lng / width);
    if (!groupsByCell.has(cellIndex)) groupsByCell.set(cellIndex, []);
    groupsByCell.get(cellIndex).push(point);
  }
  return [...groupsByCell.values()];
}

function containsPosition({ south, west, north, east }, lat, lng) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function containsBounds(outer, { south, west, north, east }) {
  return containsPosition(outer, south, west) && containsPosition(outer, north, east);
}

function intersectsBounds(first, { south, west, north, east }) {
  return first.south <= north && first.north >= south && first.west <= east && first.east >= west;
}

function countPositions(points) {
  return points.reduce((sum, { count = 1 }) => sum + count, 0);
}

/** @returns {Point} the centroid of `points`, their number and the box around them */
export function summarizePoints(points) {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  let latSum = 0;
  let lngSum = 0;
  for (const { lat, lng, count = 1, bounds } of points) {
    latSum += count * lat;
    lngSum += count * lng;
    box.south = Math.min(box.south, bounds?.south ?? lat);
    box.west = Math.min(box.west, bounds?.west ?? lng);
    box.north = Math.max(box.north, bounds?.north ?? lat);
    box.east = Math.max(box.east, bounds?.east ?? lng);
  }
  const count = countPositions(points);
  return { lat: latSum / count, lng: lngSum / count, count, bounds: box };
}

/** Summarises `points` once in fixed tiles. Each tile has its `points` and the `id` of the first. */
export function buildTiles(points) {
  return groupByCell(points, TILE).map((group) => ({
    id: group[0].id,
    ...summarizePoints(group),
    points: group,
  }));
}

/**
 * Returns an input for `groupPoints` that gives the same markers as all the points of `tiles`. A tile
 * that would be grouped whole stands for its points.
 * @returns {Point[]}
 */
export function selectTilePoints(tiles, bounds) {
  const cell = computeCellSize(bounds);
  const isGroupedWhole = (tile) =>
    cell.height >= TILE.height &&
    cell.width >= TILE.width &&
    tile.count > MAX_UNGROUPED_POINTS &&
    containsBounds(bounds, tile.bounds);
  return tiles
    .filter((tile) => intersectsBounds(tile.bounds, bounds))
    .flatMap((tile) => (isGroupedWhole(tile) ? tile : tile.points));
}

/**
 * Groups the `points` inside `bounds` by grid cell. When they are few, each is a group of its own.
 * @returns {Point[][]}
 */
export function groupPoints(points, bounds) {
  const visiblePoints = points.filter(({ lat, lng }) => containsPosition(bounds, lat, lng));
  return countPositions(visiblePoints) <= MAX_UNGROUPED_POINTS
    ? visiblePoints.map((point) => [point])
    : groupByCell(visiblePoints, computeCellSize(bounds));
}

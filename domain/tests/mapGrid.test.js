import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { buildTiles, groupPoints, selectTilePoints, summarizePoints } from "../src/mapGrid.js";

const generateDegrees = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((value) => value / 1000);

function describeGroups(groups) {
  return groups
    .map(summarizePoints)
    .map(({ lat, lng, count, bounds }) =>
      JSON.stringify([
        Math.round(1000 * count * lat),
        Math.round(1000 * count * lng),
        count,
        bounds,
      ]),
    )
    .sort();
}

test("tiles give the same groups as their points, at any zoom", () => {
  const position = fc.record({ lat: generateDegrees(42, 45), lng: generateDegrees(10, 13) });
  const points = fc.sample(position, { seed: 1, numRuns: 900 });
  const tiles = buildTiles(points);
  const property = fc.property(position, generateDegrees(0.05, 4), ({ lat, lng }, radius) => {
    const bounds = {
      south: lat - radius,
      west: lng - radius,
      north: lat + radius,
      east: lng + radius,
    };

    assert.deepEqual(
      describeGroups(groupPoints(selectTilePoints(tiles, bounds), bounds)),
      describeGroups(groupPoints(points, bounds)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

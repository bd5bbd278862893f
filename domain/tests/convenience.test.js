import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { computeVerdict, isOutlierPrice, previewVerdict } from "../src/convenience.js";

const RANGE = { storeCount: 2, minCents: 100, maxCents: 200 };
const TWO_STORES = [
  { storeId: "a", priceCents: 100 },
  { storeId: "b", priceCents: 200 },
];

for (const [priceCents, level] of [
  [133, "low"],
  [134, "medium"],
  [166, "medium"],
  [167, "high"],
]) {
  test(`${priceCents} cents in a range of 100 to 200 is ${level}`, () => {
    assert.equal(computeVerdict(priceCents, RANGE).level, level);
  });
}

test("one store gives no verdict", () => {
  assert.deepEqual(computeVerdict(100, { ...RANGE, storeCount: 1 }), { level: "unknown" });
});

test("equal prices give no verdict", () => {
  assert.deepEqual(computeVerdict(100, { ...RANGE, maxCents: 100 }), { level: "unknown" });
});

test("a previewed price below the range is low at position 0", () => {
  const { level, position } = previewVerdict({ storeId: "c", priceCents: 80 }, TWO_STORES);

  assert.deepEqual({ level, position }, { level: "low", position: 0 });
});

test("a previewed price replaces the current price of its store", () => {
  assert.equal(previewVerdict({ storeId: "b", priceCents: 120 }, TWO_STORES).maxCents, 120);
});

test("the four boundary prices preview the same verdict as all prices", () => {
  const cents = fc.integer({ min: 1, max: 300 });
  const property = fc.property(
    fc.array(cents),
    cents,
    fc.nat(10),
    (amounts, priceCents, storeId) => {
      const prices = amounts
        .toSorted((first, second) => first - second)
        .map((amount, index) => ({ storeId: index, priceCents: amount }));
      const boundaryPrices = [...new Set([...prices.slice(0, 2), ...prices.slice(-2)])];
      const draft = { storeId, priceCents };
      assert.deepEqual(previewVerdict(draft, boundaryPrices), previewVerdict(draft, prices));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

for (const [priceCents, medianCents, expected] of [
  [500, 100, false],
  [501, 100, true],
  [20, 100, false],
  [19, 100, true],
  [900, null, false],
]) {
  test(`${priceCents} cents against a median of ${medianCents} is ${expected ? "an" : "no"} outlier`, () => {
    assert.equal(isOutlierPrice(priceCents, medianCents), expected);
  });
}

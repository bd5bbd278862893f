import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { compareShoppingList } from "../src/listComparison.js";

const STORES = [0, 1, 2, 3, 4].map((id) => ({ id }));

/** @param {(number | null)[][]} table a row for each item, with its price at each store or null */
function compareTable(table, packCounts = []) {
  const items = table.map((row, index) => ({
    productId: `product-${index}`,
    packCount: packCounts[index] ?? 1,
    amounts: Int32Array.from(row),
  }));
  return compareShoppingList(items, STORES);
}

test("a missing price is estimated at the item's median", () => {
  const { stores } = compareTable([
    [100, 100, 100],
    [200, 400, null],
  ]);

  assert.deepEqual(stores[1], {
    store: STORES[2],
    totalCents: 400,
    pricedItemCount: 1,
    estimatedItemCount: 1,
  });
});

test("an item with no price is named and left out of the total", () => {
  const { stores, unpricedProductIds } = compareTable([[100], [null]]);

  assert.deepEqual([stores[0].totalCents, unpricedProductIds], [100, ["product-1"]]);
});

test("a store with prices for fewer than half of the items is not ranked", () => {
  const { stores } = compareTable([
    [100, 1],
    [100, null],
    [100, null],
  ]);

  assert.deepEqual(
    stores.map(({ store }) => store),
    [STORES[0]],
  );
});

test("a split that saves exactly one euro is offered with what to buy where", () => {
  assert.deepEqual(
    compareTable([
      [100, 300],
      [200, 100],
    ]).bestSplit,
    {
      totalCents: 200,
      savingCents: 100,
      isSavingApproximate: false,
      baskets: [
        { store: STORES[0], totalCents: 100, items: [{ productId: "product-0", priceCents: 100 }] },
        { store: STORES[1], totalCents: 100, items: [{ productId: "product-1", priceCents: 100 }] },
      ],
    },
  );
});

test("a split that saves 99 cents is not offered", () => {
  assert.equal(
    compareTable([
      [100, 300],
      [199, 100],
    ]).bestSplit,
    null,
  );
});

test("the saving is approximate when the top total has estimates", () => {
  assert.equal(
    compareTable([
      [100, 900, 900],
      [null, 100, 900],
    ]).bestSplit.isSavingApproximate,
    true,
  );
});

function compareByBruteForce(table, packCounts) {
  const rows = table
    .map((prices, index) => ({ prices, packCount: packCounts[index] }))
    .filter(({ prices }) => prices.some(Boolean));
  const sumRows = (getPrice) =>
    rows.reduce((sum, row) => sum + row.packCount * getPrice(row.prices), 0);
  const findMedian = (prices) => {
    let sorted = prices.filter(Boolean).sort((first, second) => first - second);
    while (sorted.length > 2) sorted = sorted.slice(1, -1);
    return Math.round((sorted[0] + sorted.at(-1)) / 2);
  };
  const indexes = [...STORES.keys()];
  const totals = indexes
    .filter(
      (store) =>
        rows.length > 0 && rows.filter(({ prices }) => prices[store]).length >= rows.length / 2,
    )
    .map((store) => sumRows((prices) => prices[store] ?? findMedian(prices)))
    .sort((first, second) => first - second);

  const sumPair = (first, second) =>
    sumRows((prices) => Math.min(prices[first] ?? Infinity, prices[second] ?? Infinity));
  const splitTotals = indexes.flatMap((first) =>
    indexes
      .filter(
        (second) =>
          sumPair(first, second) < Math.min(sumPair(first, first), sumPair(second, second)),
      )
      .map((second) => sumPair(first, second)),
  );
  const splitTotal = Math.min(...splitTotals);
  return { totals, splitTotal: splitTotal <= totals[0] - 100 ? splitTotal : undefined };
}

test("the ranking and the best split agree with brute force", () => {
  const price = fc.option(fc.integer({ min: 50, max: 400 }), { freq: 3 });
  const table = fc.array(fc.array(price, { minLength: STORES.length, maxLength: STORES.length }), {
    maxLength: 8,
  });
  const packCounts = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 8, maxLength: 8 });
  const property = fc.property(table, packCounts, (prices, counts) => {
    const { stores, bestSplit } = compareTable(prices, counts);
    assert.deepEqual(
      { totals: stores.map(({ totalCents }) => totalCents), splitTotal: bestSplit?.totalCents },
      compareByBruteForce(prices, counts),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

import { computeMedianCents } from "./statistics.js";

const MIN_SPLIT_SAVING_CENTS = 100;
/** Higher than any real total, and small enough for exact sums. */
const MISSING_COST = 2 ** 40;

/**
 * @typedef {object} ListItem
 * @property {string} productId
 * @property {number} packCount
 * @property {[storeId: string, priceCents: number][]} prices at most one for each store
 *
 * @typedef {object} Offer what the items cost at one store
 * @property {object} store
 * @property {Float64Array} costs cents for all packs of each item; `MISSING_COST` where it has no price
 */

const isPriced = (cost) => cost < MISSING_COST;
const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** @returns {Offer[]} one for each store that has at least one price */
function buildOffers(items, stores) {
  const offers = stores.map((store) => ({
    store,
    costs: new Float64Array(items.length).fill(MISSING_COST),
  }));
  const costsByStoreId = new Map(offers.map(({ store, costs }) => [store.id, costs]));
  items.forEach(({ packCount, prices }, itemIndex) => {
    for (const [storeId, priceCents] of prices) {
      costsByStoreId.get(storeId)[itemIndex] = packCount * priceCents;
    }
  });
  return offers.filter(({ costs }) => costs.some(isPriced));
}

function rankStores(items, offers) {
  const estimates = items.map(
    ({ packCount, prices }) =>
      packCount * computeMedianCents(prices.map(([, priceCents]) => priceCents)),
  );
  return offers
    .map(({ store, costs }) => {
      let totalCents = 0;
      let pricedItemCount = 0;
      for (let index = 0; index < costs.length; index += 1) {
        totalCents += isPriced(costs[index]) ? costs[index] : estimates[index];
        if (isPriced(costs[index])) pricedItemCount += 1;
      }
      return {
        store,
        totalCents,
        pricedItemCount,
        estimatedItemCount: items.length - pricedItemCount,
      };
    })
    .filter(({ pricedItemCount }) => 2 * pricedItemCount >= items.length)
    .sort(
      (first, second) =>
        first.totalCents - second.totalCents ||
        first.estimatedItemCount - second.estimatedItemCount,
    );
}

/** Sums min(a, b) as (a + b - |a - b|) / 2, which has no branch and is several times faster here. */
function sumLowerCosts(firstCosts, secondCosts) {
  let doubledCents = 0;
  for (let index = 0; index < firstCosts.length; index += 1) {
    const first = firstCosts[index];
    const second = secondCosts[index];
    doubledCents += first + second - Math.abs(first - second);
  }
  return doubledCents / 2;
}

function hasLowerCost(offer, otherOffer) {
  return offer.costs.some((cost, index) => cost < otherOffer.costs[index]);
}

/** Finds the cheapest two stores, at most `maxTotalCents`, of which each is cheaper for some item. */
function findCheapestPair(offers, maxTotalCents) {
  let cheapestPair;
  let limitCents = maxTotalCents;
  offers.forEach((first, firstIndex) => {
    for (const second of offers.slice(firstIndex + 1)) {
      const totalCents = sumLowerCosts(first.costs, second.costs);
      if (totalCents <= limitCents && hasLowerCost(first, second) && hasLowerCost(second, first)) {
        cheapestPair = [first, second];
        limitCents = totalCents - 1;
      }
    }
  });
  return cheapestPair;
}

function buildBaskets(items, pair) {
  const baskets = pair.map(({ store }) => ({ store, totalCents: 0, items: [] }));
  items.forEach(({ productId, packCount }, itemIndex) => {
    const [firstCost, secondCost] = pair.map(({ costs }) => costs[itemIndex]);
    const basket = baskets[firstCost <= secondCost ? 0 : 1];
    const cost = Math.min(firstCost, secondCost);
    basket.totalCents += cost;
    basket.items.push({ productId, priceCents: cost / packCount });
  });
  return baskets.sort((first, second) => second.items.length - first.items.length);
}

function findBestSplit(items, offers, topStore) {
  const pair = topStore && findCheapestPair(offers, topStore.totalCents - MIN_SPLIT_SAVING_CENTS);
  if (!pair) return null;
  const baskets = buildBaskets(items, pair);
  const totalCents = sumNumbers(baskets.map((basket) => basket.totalCents));
  return {
    totalCents,
    savingCents: topStore.totalCents - totalCents,
    isSavingApproximate: topStore.estimatedItemCount > 0,
    baskets,
  };
}

function findCheapestPrice({ productId, packCount }, itemIndex, offers) {
  const { store, costs } = offers.reduce((cheapest, offer) =>
    offer.costs[itemIndex] < cheapest.costs[itemIndex] ? offer : cheapest,
  );
  return { productId, priceCents: costs[itemIndex] / packCount, store };
}

/**
 * Ranks `stores` by their total for `listItems` and finds the best split across two of them.
 * @param {ListItem[]} listItems the unticked items
 * @param {{ id: string }[]} stores those of all the prices, nearest first, which decides a tie
 */
export function compareShoppingList(listItems, stores) {
  const items = listItems.filter(({ prices }) => prices.length > 0);
  const offers = buildOffers(items, stores);
  const ranking = rankStores(items, offers);
  return {
    stores: ranking,
    cheapestPrices: items.map((item, itemIndex) => findCheapestPrice(item, itemIndex, offers)),
    unpricedProductIds: listItems
      .filter(({ prices }) => prices.length === 0)
      .map(({ productId }) => productId),
    bestSplit: findBestSplit(items, offers, ranking[0]),
  };
}

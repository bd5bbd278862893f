import { findCheapestPair } from "./cheapestPair.js";
import { computeMedianCents } from "./statistics.js";

const MIN_SPLIT_SAVING_CENTS = 100;
/** Higher than any real total, and small enough for exact sums. */
const MISSING_COST = 2 ** 40;

/**
 * @typedef {object} ListItem
 * @property {string} productId
 * @property {number} packCount
 * @property {Int32Array} amounts the cents of one pack at each store, or 0 where it has no price
 *
 * @typedef {object} Offer what the items cost at one store
 * @property {object} store
 * @property {Float64Array} costs cents for all packs of each item; `MISSING_COST` where it has no price
 */

const isPriced = (cost) => cost < MISSING_COST;
const hasPrice = ({ amounts }) => amounts.some(Boolean);
const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** @returns {Offer[]} one for each store that has at least one price */
function buildOffers(items, stores) {
  return stores
    .map((store, storeIndex) => {
      const costs = new Float64Array(items.length);
      items.forEach(({ packCount, amounts }, itemIndex) => {
        costs[itemIndex] = packCount * amounts[storeIndex] || MISSING_COST;
      });
      return { store, costs };
    })
    .filter(({ costs }) => costs.some(isPriced));
}

function estimateCost({ packCount, amounts }) {
  return packCount * computeMedianCents(amounts.filter(Boolean));
}

function rankStores(offers, estimates) {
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
        estimatedItemCount: costs.length - pricedItemCount,
      };
    })
    .filter(({ pricedItemCount }) => 2 * pricedItemCount >= estimates.length)
    .sort(
      (first, second) =>
        first.totalCents - second.totalCents ||
        first.estimatedItemCount - second.estimatedItemCount,
    );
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

function findBestSplit({ items, offers, estimates }, topStore) {
  const pair = findCheapestPair(offers, estimates, topStore.totalCents - MIN_SPLIT_SAVING_CENTS);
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
 * @param {object[]} stores in the order of `amounts`: nearest first, which decides a tie
 */
export function compareShoppingList(listItems, stores) {
  const items = listItems.filter(hasPrice);
  const offers = buildOffers(items, stores);
  const estimates = Float64Array.from(items, estimateCost);
  const ranking = rankStores(offers, estimates);
  return {
    stores: ranking,
    cheapestPrices: items.map((item, itemIndex) => findCheapestPrice(item, itemIndex, offers)),
    unpricedProductIds: listItems
      .filter((item) => !hasPrice(item))
      .map(({ productId }) => productId),
    bestSplit: ranking.length > 0 ? findBestSplit({ items, offers, estimates }, ranking[0]) : null,
  };
}

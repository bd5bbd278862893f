/** @typedef {{ costs: Float64Array }} Offer the cost of each item at one store */

function sumLowerCosts(firstCosts, secondCosts) {
  let totalCents = 0;
  for (let index = 0; index < firstCosts.length; index += 1) {
    totalCents += Math.min(firstCosts[index], secondCosts[index]);
  }
  return totalCents;
}

function hasLowerCost(offer, otherOffer) {
  return offer.costs.some((cost, index) => cost < otherOffer.costs[index]);
}

/**
 * Finds the two `offers` with the lowest total, at most `maxTotalCents`, of which each is cheaper for
 * some item. The earlier pair wins a tie.
 * @param {Offer[]} offers
 * @param {Float64Array} typicalCosts any costs give the same result; typical ones give it fastest
 * @returns {[Offer, Offer] | undefined}
 */
export function findCheapestPair(offers, typicalCosts, maxTotalCents) {
  // Against the typical costs, a pair saves at most the sum of what its offers save alone. That bound
  // rules out most pairs without a pass over their items.
  const typicalCents = sumLowerCosts(typicalCosts, typicalCosts);
  const savings = offers.map(({ costs }) => typicalCents - sumLowerCosts(typicalCosts, costs));

  let cheapestPair;
  let limitCents = maxTotalCents;
  offers.forEach((first, firstIndex) => {
    for (let secondIndex = firstIndex + 1; secondIndex < offers.length; secondIndex += 1) {
      if (typicalCents - savings[firstIndex] - savings[secondIndex] > limitCents) continue;
      const second = offers[secondIndex];
      const totalCents = sumLowerCosts(first.costs, second.costs);
      if (totalCents <= limitCents && hasLowerCost(first, second) && hasLowerCost(second, first)) {
        cheapestPair = [first, second];
        limitCents = totalCents - 1;
      }
    }
  });
  return cheapestPair;
}

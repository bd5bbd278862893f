const LOW_PERCENT = 33;
const MEDIUM_PERCENT = 66;
const OUTLIER_FACTOR = 5;

/**
 * @typedef {object} Verdict
 * @property {"low" | "medium" | "high" | "unknown"} level
 * @property {number} [position] 0 at `minCents` and 1 at `maxCents`
 * @property {number} [gapCents] distance from `minCents`
 * @property {number} [minCents]
 * @property {number} [maxCents]
 */

function classifyGap(gapCents, rangeCents) {
  if (100 * gapCents <= LOW_PERCENT * rangeCents) return "low";
  if (100 * gapCents <= MEDIUM_PERCENT * rangeCents) return "medium";
  return "high";
}

/**
 * Rates one store's current price against the range of all current prices.
 * @param {number} priceCents
 * @param {{ storeCount: number, minCents: number | null, maxCents: number | null }} range
 * @returns {Verdict}
 */
export function computeVerdict(priceCents, { storeCount, minCents, maxCents }) {
  if (storeCount < 2 || minCents === maxCents) return { level: "unknown" };
  const gapCents = priceCents - minCents;
  const rangeCents = maxCents - minCents;
  const position = Math.min(1, Math.max(0, gapCents / rangeCents));
  return { level: classifyGap(gapCents, rangeCents), position, gapCents, minCents, maxCents };
}

/**
 * Computes the verdict that holds after `draft` replaces the current price of its store.
 * @param {{ storeId?: string, priceCents: number }} draft
 * @param {{ storeId: string, priceCents: number }[]} boundaryPrices the current prices of at least
 *   the two cheapest and the two most expensive stores
 * @returns {Verdict}
 */
export function previewVerdict(draft, boundaryPrices) {
  const otherPrices = boundaryPrices.filter(({ storeId }) => storeId !== draft.storeId);
  const amounts = [draft, ...otherPrices].map(({ priceCents }) => priceCents);
  return computeVerdict(draft.priceCents, {
    storeCount: amounts.length,
    minCents: Math.min(...amounts),
    maxCents: Math.max(...amounts),
  });
}

/** Tests whether `priceCents` is above 5 times or below a fifth of `medianCents`. */
export function isOutlierPrice(priceCents, medianCents) {
  if (!medianCents) return false;
  return priceCents > OUTLIER_FACTOR * medianCents || OUTLIER_FACTOR * priceCents < medianCents;
}

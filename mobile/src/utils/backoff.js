/** Doubles `baseMs` for each failure up to `maxMs`, then takes a random 50% to 100% of that. */
export function computeBackoffMs(failureCount, { baseMs, maxMs }) {
  return Math.min(maxMs, baseMs * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
}

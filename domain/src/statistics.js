/**
 * @param {number[]} amounts integer cents, in any order
 * @returns {number | null} the median, with half a cent rounded up; null for an empty array
 */
export function computeMedianCents(amounts) {
  if (amounts.length === 0) return null;
  const sorted = Int32Array.from(amounts).sort();
  const lowerIndex = Math.floor((sorted.length - 1) / 2);
  const upperIndex = Math.floor(sorted.length / 2);
  return Math.round((sorted[lowerIndex] + sorted[upperIndex]) / 2);
}

const TICK_STEPS = [1, 2, 5, 10];

/** Returns the bottom, middle and top of a price axis in round cents that holds all of `amounts`. */
export function computePriceTicks(amounts) {
  const [minCents, maxCents] = [Math.min(...amounts), Math.max(...amounts)];
  const roughStep = Math.max(maxCents - minCents, maxCents / 5, 8) / 8;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * TICK_STEPS.find((factor) => factor * magnitude >= roughStep);
  const bottom = Math.max(0, (Math.ceil(minCents / step) - 1) * step);
  const halfRange = Math.ceil((maxCents + 1 - bottom) / (2 * step)) * step;
  return [bottom, bottom + halfRange, bottom + 2 * halfRange];
}

/** Returns the indexes of the labelled days of a window: weeks for 30 days, else starts of months. */
export function computeDayTicks(days) {
  const indexes = days.map((_day, index) => index);
  if (days.length <= 31) return indexes.filter((index) => index % 7 === 4);
  const monthStarts = indexes.filter((index) => days[index].endsWith("-01"));
  return monthStarts.length > 4
    ? monthStarts.filter((_index, position) => position % 2 === 1)
    : monthStarts;
}

import { getRomeDay, subtractDays } from "./day.js";

export const CURRENT_PRICE_DAYS = 90;
/** Recommendations ignore a promo price that is older than this. */
export const PROMO_DAYS = 14;

const MILLISECONDS_PER_HOUR = 3_600_000;
const startDaysByDayCount = new Map();

/** Returns the first day of a window that ends today: a report exactly `dayCount` days old is in it. */
export function getWindowStartDay(dayCount) {
  // Time zone conversion is slow, and Rome's day changes only on a full hour.
  const hour = Math.floor(Date.now() / MILLISECONDS_PER_HOUR);
  if (startDaysByDayCount.get(dayCount)?.hour !== hour) {
    startDaysByDayCount.set(dayCount, { hour, day: subtractDays(getRomeDay(), dayCount) });
  }
  return startDaysByDayCount.get(dayCount).day;
}

/** @param {{ observedOn: string }} price */
export function isCurrentPrice(price) {
  return price.observedOn >= getWindowStartDay(CURRENT_PRICE_DAYS);
}

import { getRomeDay, subtractDays } from "./day.js";

export const CURRENT_PRICE_DAYS = 90;
/** Recommendations ignore a promo price that is older than this. */
export const PROMO_DAYS = 14;

/** Returns the first day of a window: a report exactly `dayCount` days old is inside it. */
export function getWindowStartDay(dayCount, today = getRomeDay()) {
  return subtractDays(today, dayCount);
}

/** @param {{ observedOn: string }} price */
export function isCurrentPrice(price, today = getRomeDay()) {
  return price.observedOn >= getWindowStartDay(CURRENT_PRICE_DAYS, today);
}

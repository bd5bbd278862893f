import { cleanText } from "./text.js";

const MIN_PRICE_CENTS = 1;
export const MAX_PRICE_CENTS = 999_999;

const CURRENCY = /^(?:€|euro?) ?| ?(?:€|euro?)$/gi;
// A space beside the separator or before thousands. Removing that of "1 29" would read 129 euros.
const IGNORED_SPACE = /(?<=[.,]) | (?=[.,]|\d{3}(?:[.,]|$))/g;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_AMOUNT = /^(\d{1,3}(?:\.\d{3})+),(\d*)$|^(\d{1,3}(?:,\d{3})+)\.(\d*)$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * @typedef {object} ParsedPrice
 * @property {number} [cents]
 * @property {"empty" | "notNumber" | "ambiguous" | "tooManyDecimals" | "tooLow" | "tooHigh"} [error]
 */

/** @returns {ParsedPrice} */
export function validatePriceCents(cents) {
  if (cents < MIN_PRICE_CENTS) return { error: "tooLow" };
  if (cents > MAX_PRICE_CENTS) return { error: "tooHigh" };
  return { cents };
}

/**
 * Converts a typed euro amount to integer cents. Both decimal separators are accepted.
 * @param {string} text
 * @returns {ParsedPrice}
 */
export function parsePrice(text) {
  const amount = cleanText(text.normalize("NFKC")).replace(CURRENCY, "").replace(IGNORED_SPACE, "");
  if (/^[.,]?$/.test(amount)) return { error: "empty" };
  if (AMBIGUOUS_AMOUNT.test(amount)) return { error: "ambiguous" };

  const match = PLAIN_AMOUNT.exec(amount) ?? GROUPED_AMOUNT.exec(amount);
  if (!match) return { error: "notNumber" };
  const [integerPart, fraction = ""] = match.slice(1).filter((group) => group !== undefined);
  if (fraction.length > 2) return { error: "tooManyDecimals" };

  const euros = Number(integerPart.replace(/\D/g, ""));
  return validatePriceCents(euros * 100 + Number(fraction.padEnd(2, "0")));
}

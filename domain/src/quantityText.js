import { NUMBER_LIMITS } from "./limits.js";

const MEASURES = [
  { spelling: "kgs?|(?:chilo|kilo)(?:gram[a-z]*)?|chili", unit: "kg", factor: 1 },
  { spelling: "gr?s?|gram[a-z]*", unit: "g", factor: 1 },
  { spelling: "ml|cc|millilit[a-z]+", unit: "ml", factor: 1 },
  { spelling: "cl", unit: "ml", factor: 10 },
  { spelling: "dl", unit: "ml", factor: 100 },
  { spelling: "l|ltr?|litr[oi]|litres?|liters?", unit: "l", factor: 1 },
];
const PIECE_WORDS =
  "pcs?|pz|pezz[oi]|pieces?|uova|eggs|oeufs|capsules?|cialde|filtri|bustine|rotoli|compresse";
// A larger amount in a label is a typing error, such as "500 L" for 500 ml.
const MAX_LABEL_AMOUNTS = { g: 50_000, kg: 50, ml: 50_000, l: 50, pcs: 2000 };

const START = String.raw`(?<![\d/]|\d[.,])`;
const NUMBER = String.raw`\d{1,2} 000|\d+(?:[.,]\d+)?|(?<![a-z])[.,]\d+`;
const MEASURE = MEASURES.map(({ spelling }) => spelling).join("|");
const TIMES = String.raw`\s*[x×*]\s*`;
// "6 x", "6 pz x" or "3 lattine da", before the size of one item.
const LEADING_COUNT = String.raw`(?<![°º]\s?|\bn\.?\s?)(?<leadingCount>\d+)(?:\s*[a-z]+\.?\s+da\s+|(?:\s*[a-z]+\.?\s)?${TIMES})`;
// A trailing "e" is the estimated sign.
const MEASURED_SIZE = new RegExp(
  String.raw`${START}(?:(?!\d+\s*(?:${MEASURE})\b)${LEADING_COUNT})?(?<amount>${NUMBER})\.?\s*(?<measure>${MEASURE})e?(?:\.?${TIMES}(?<trailingCount>\d+)|(?![a-zà-ù'’]))`,
);
const UNIT_FIRST_SIZE = new RegExp(
  String.raw`(?:^|[\s(])(?:${LEADING_COUNT})?(?<measure>kg|gr?|ml|cl|lt)\.?\s*(?<amount>\d+(?:[.,]\d+)?)(?:${TIMES}(?<trailingCount>\d+))?(?![\d%])`,
);
const PIECE_COUNT = new RegExp(
  String.raw`${START}(?:(?<leadingCount>\d+)${TIMES})?(?<amount>\d+)\s*(?:${PIECE_WORDS})\b(?!\s*(?:per|al|/)\s*(?:kg|chilo))`,
);
// "500+100 g" may or may not include its second part.
const SUM_OF_AMOUNTS = /\d\s*[a-z]{0,2}\s*\+\s*\d/;
const THOUSANDS = /^[1-9]\d{0,2}[., ]\d{3}$/;

function roundQuantity(amount) {
  return Math.round(amount * 1000) / 1000;
}

/** No pack is measured in thousandths of a gram, so "1.000 g" has a thousands separator. */
function parseAmount(text, isSmallUnit) {
  const hasThousands = THOUSANDS.test(text) && isSmallUnit;
  return Number(hasThousands ? text.replace(/\D/, "") : text.replace(",", "."));
}

function findMeasure(spellingText) {
  if (!spellingText) return { unit: "pcs", factor: 1 };
  return MEASURES.find(({ spelling }) => new RegExp(`^(?:${spelling})$`).test(spellingText));
}

/**
 * Finds the pack size in a label such as "6 x 1,5 l" or "Passata 700 gr". The first size wins.
 * @param {string} text
 * @returns {import("./quantity.js").Size | undefined} undefined when `text` names no unit
 */
export function parseQuantityText(text) {
  const label = text.toLowerCase().replace(/\s+/g, " ");
  const match = MEASURED_SIZE.exec(label) ?? UNIT_FIRST_SIZE.exec(label) ?? PIECE_COUNT.exec(label);
  if (!match || SUM_OF_AMOUNTS.test(label.split("(")[0])) return undefined;

  const { amount, measure, leadingCount, trailingCount } = match.groups;
  const { unit, factor } = findMeasure(measure);
  const isSmallUnit = factor === 1 && (unit === "g" || unit === "ml");
  const itemCount = Number(leadingCount ?? trailingCount ?? 1);
  const netQuantity = roundQuantity(itemCount * factor * parseAmount(amount, isSmallUnit));
  return netQuantity > 0 && netQuantity <= MAX_LABEL_AMOUNTS[unit]
    ? { unit, netQuantity }
    : undefined;
}

/**
 * Converts the quantity field of the product form to the net quantity of the whole pack.
 * @param {string} text the amount of one item, with either decimal separator
 * @returns {{ netQuantity?: number, error?: "empty" | "notNumber" | "outOfRange" }}
 */
export function parseNetQuantity(text, { unit, itemCount = 1 }) {
  const amount = text.normalize("NFKC").trim();
  if (!amount) return { error: "empty" };
  const isSmallUnit = unit !== "kg" && unit !== "l";
  const netQuantity = roundQuantity(itemCount * parseAmount(amount, isSmallUnit));
  if (!/^[\d., ]+$/.test(amount) || Number.isNaN(netQuantity)) return { error: "notNumber" };
  const { minimum, maximum } = NUMBER_LIMITS.netQuantity;
  return netQuantity >= minimum && netQuantity <= maximum
    ? { netQuantity }
    : { error: "outOfRange" };
}

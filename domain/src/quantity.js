/**
 * @typedef {"g" | "kg" | "ml" | "l" | "pcs"} Unit
 * @typedef {{ unit: Unit, netQuantity: number }} Size
 */

const UNIT_DEFINITIONS = {
  g: { baseUnit: "kg", unitsPerBaseUnit: 1000 },
  kg: { baseUnit: "kg", unitsPerBaseUnit: 1 },
  ml: { baseUnit: "l", unitsPerBaseUnit: 1000 },
  l: { baseUnit: "l", unitsPerBaseUnit: 1 },
  pcs: { baseUnit: "pcs", unitsPerBaseUnit: 1 },
};
const MILLIONTHS_PER_BASE_UNIT = 1_000_000;

export const UNITS = Object.keys(UNIT_DEFINITIONS);

/** @returns {"kg" | "l" | "pcs"} the unit that the unit price of `unit` is expressed in */
export function getBaseUnit(unit) {
  return UNIT_DEFINITIONS[unit].baseUnit;
}

/** Converts a size to an integer, so that rounding a price is exact at half a cent. */
function convertToMillionths({ unit, netQuantity }) {
  const { unitsPerBaseUnit } = UNIT_DEFINITIONS[unit];
  return Math.round((netQuantity * MILLIONTHS_PER_BASE_UNIT) / unitsPerBaseUnit);
}

/**
 * @param {number} priceCents price of one pack
 * @param {Size} size
 * @returns {number} cents per kg, l or piece
 */
export function computeUnitPriceCents(priceCents, size) {
  return Math.round((priceCents * MILLIONTHS_PER_BASE_UNIT) / convertToMillionths(size));
}

/**
 * @param {number} unitPriceCents cents per kg, l or piece
 * @param {Size} size
 * @returns {number} price of one pack in cents
 */
export function computePackPriceCents(unitPriceCents, size) {
  return Math.round((unitPriceCents * convertToMillionths(size)) / MILLIONTHS_PER_BASE_UNIT);
}

/** Tests two sizes for equality after unit conversion: 500 g equals 0.5 kg. */
export function isSameSize(first, second) {
  return (
    getBaseUnit(first.unit) === getBaseUnit(second.unit) &&
    convertToMillionths(first) === convertToMillionths(second)
  );
}

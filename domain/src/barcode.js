const UPC_A_LENGTH = 12;
const BARCODE_LENGTHS = [8, UPC_A_LENGTH, 13];

/**
 * Computes the GS1 check digit.
 * @param {string} payload every digit of a barcode except the last
 */
export function computeCheckDigit(payload) {
  const weightedSum = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

/** Removes the spaces and hyphens that group the digits of a typed or pasted barcode. */
export function removeBarcodeSeparators(text) {
  return text.normalize("NFKC").replace(/[\s\u200b-\u2015-]/g, "");
}

/**
 * Converts a scanned or typed EAN-13, EAN-8 or UPC-A code to its canonical 8 or 13 digits.
 * @param {string} text
 * @returns {{ barcode?: string, error?: "notDigits" | "wrongLength" | "wrongCheckDigit" }}
 */
export function parseBarcode(text) {
  const digits = removeBarcodeSeparators(text);
  if (/\D/.test(digits)) return { error: "notDigits" };
  if (!BARCODE_LENGTHS.includes(digits.length)) return { error: "wrongLength" };
  if (computeCheckDigit(digits.slice(0, -1)) !== Number(digits.slice(-1))) {
    return { error: "wrongCheckDigit" };
  }
  return { barcode: digits.length === UPC_A_LENGTH ? `0${digits}` : digits };
}

/** Tests whether a canonical `barcode` is in the GS1 range that stores print for each pack. */
export function isScaleLabel(barcode) {
  return barcode.length === 13 && barcode.startsWith("2");
}

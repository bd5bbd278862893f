/** Prepares typed text for storage: composed accents, single spaces, no control characters. */
export function cleanText(text) {
  return text
    .normalize("NFC")
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Reduces text to lower-case words without accents or punctuation, for comparison. */
export function normalizeText(text) {
  return text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** Counts Unicode code points, as PostgreSQL and JSON Schema do. */
export function countCharacters(text) {
  return [...text].length;
}

import { parseBarcode } from "@cartellino/domain/barcode";
import { ApiError } from "../errors/apiError.js";

const MESSAGES = {
  notDigits: "barcode must hold only digits",
  wrongLength: "barcode must have 8, 12 or 13 digits",
  wrongCheckDigit: "barcode has a wrong check digit",
};

/** Returns the canonical form of a request's barcode. */
export function requireBarcode(text) {
  const { barcode, error } = parseBarcode(text);
  if (error) throw new ApiError("invalid_barcode", MESSAGES[error], { field: "barcode" });
  return barcode;
}

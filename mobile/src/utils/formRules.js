import { parseBarcode } from "@cartellino/domain/barcode";
import { cleanText, countCharacters } from "@cartellino/domain/text";

/** Builds the react-hook-form rules of a text field from its entry in `TEXT_LIMITS`. */
export function buildLengthRules(t, { minLength, maxLength }) {
  function validateLength(text) {
    const length = countCharacters(cleanText(text));
    if (length > maxLength) return t("form.tooLong", { maxLength });
    if (length >= minLength) return true;
    return length === 0 ? t("form.required") : t("form.tooShort", { minLength });
  }
  return { validate: validateLength };
}

export function buildBarcodeRules(t, { isRequired }) {
  function validateBarcode(text) {
    const { error } = parseBarcode(text);
    return !error || (!isRequired && text.trim() === "") || t(`form.barcode.${error}`);
  }
  return { validate: validateBarcode };
}

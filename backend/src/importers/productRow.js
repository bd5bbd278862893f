import { isScaleLabel, parseBarcode } from "@cartellino/domain/barcode";
import { TEXT_LIMITS } from "@cartellino/domain/limits";
import { parseNetQuantity, parseQuantityText } from "@cartellino/domain/quantityText";
import { mapCategoryTags } from "./categoryTags.js";
import { convertSourceText } from "./sourceText.js";

// An amount in a name that is not the pack size: "20 g di proteine".
const NUTRIENT = "(?:protein|zuccher|sugar|fibr|grass|carb)";
const NUTRIENT_AMOUNT = new RegExp(
  String.raw`\d\s*gr?\.?\s*(?:di |de |of )?${NUTRIENT}|${NUTRIENT}\w*\s+\d\d\s*gr?\b`,
  "i",
);

function parseTags(text = "") {
  return new Set(
    text
      .toLowerCase()
      .split(",")
      .map((tag) => tag.trim()),
  );
}

/** Open Food Facts treats codes that differ only in leading zeros as one; spreadsheets drop them. */
function restoreLeadingZeros(code) {
  return /^\d{9,11}$/.test(code) ? code.padStart(13, "0") : code.replace(/^0(?=\d{13}$)/, "");
}

function findSize(row, name) {
  return (
    parseQuantityText(row.quantity ?? "") ??
    (NUTRIENT_AMOUNT.test(name) ? undefined : parseQuantityText(name))
  );
}

/** The export's unitless amounts are grams or millilitres, which are written alike. */
function parseUnitlessQuantity(text = "") {
  return parseNetQuantity(text, { unit: "g" }).netQuantity;
}

/**
 * Converts a row of an Open Food Facts export. The entry of a row without a size has no `unit`.
 * @returns {{ entry?: object, skipReason?: string }}
 */
export function convertProductRow(row) {
  if (row.countries_tags !== undefined && !parseTags(row.countries_tags).has("en:italy")) {
    return { skipReason: "not sold in Italy" };
  }
  const { barcode } = parseBarcode(restoreLeadingZeros(row.code.trim().replace(/\.0$/, "")));
  if (!barcode) return { skipReason: "invalid barcode" };
  if (isScaleLabel(barcode)) return { skipReason: "scale label" };
  const name = convertSourceText(row.product_name, TEXT_LIMITS.productName);
  if (!name) return { skipReason: "no name" };

  const unitlessQuantity =
    parseUnitlessQuantity(row.product_quantity) ?? parseUnitlessQuantity(row.quantity);
  return {
    entry: {
      barcode,
      name,
      brand: convertSourceText(row.brands?.split(",")[0], TEXT_LIMITS.brand),
      categoryId: mapCategoryTags(parseTags(row.categories_tags)),
      ...(findSize(row, name) ?? { netQuantity: unitlessQuantity }),
    },
  };
}

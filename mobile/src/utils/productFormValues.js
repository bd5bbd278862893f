import { parseBarcode } from "@cartellino/domain/barcode";
import { parseNetQuantity } from "@cartellino/domain/quantityText";

/** Converts a product, a reference or a partial draft to the values of the product form. */
export function buildFormValues(source, language) {
  return {
    barcode: source.barcode ?? "",
    name: source.name ?? "",
    brand: source.brand ?? "",
    categoryId: source.categoryId ?? null,
    unit: source.unit ?? null,
    quantity: source.netQuantity?.toLocaleString(language, { useGrouping: false }) ?? "",
    itemCount: "1",
    isPersonal: source.visibility === "personal",
    photoKey: source.photoKey ?? null,
    /** A newly picked photo, not uploaded yet. */
    photo: null,
  };
}

export function parseItemCount(text) {
  return /^([1-9]\d{0,2})?$/.test(text.trim()) ? Number(text.trim() || 1) : undefined;
}

export function parseFormQuantity({ quantity, unit, itemCount }) {
  return parseNetQuantity(quantity, { unit, itemCount: parseItemCount(itemCount) });
}

/** Converts valid form values to a `ProductInput`. */
export function buildProductInput(values) {
  const { name, brand, categoryId, unit, photoKey, isPersonal } = values;
  return {
    barcode: parseBarcode(values.barcode).barcode ?? null,
    name,
    brand,
    categoryId,
    unit,
    netQuantity: parseFormQuantity(values).netQuantity,
    photoKey,
    visibility: isPersonal ? "personal" : "public",
  };
}

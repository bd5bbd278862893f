export const OTHER_CATEGORY_ID = "other";

const DESCRIPTIVE_FIELDS = ["name", "brand", "categoryId", "photoKey"];
/** The fields that say which pack the recorded prices are for. */
const IDENTIFYING_FIELDS = ["barcode", "unit", "netQuantity"];
const MISSING_VALUES = { brand: null, categoryId: OTHER_CATEGORY_ID, photoKey: null };

export const PRODUCT_FIELDS = [...DESCRIPTIVE_FIELDS, ...IDENTIFYING_FIELDS, "visibility"];

/**
 * Lists the fields of `product` that a signed-in user who can see it may change.
 * @param {{ isOwner: boolean, isModerator: boolean, isPricedByOthers: boolean }} editor
 */
export function listEditableFields(product, { isOwner, isModerator, isPricedByOthers }) {
  if (product.visibility === "personal") return PRODUCT_FIELDS;
  if (isModerator || (isOwner && !isPricedByOthers)) {
    return [...DESCRIPTIVE_FIELDS, ...IDENTIFYING_FIELDS];
  }
  if (isOwner) return DESCRIPTIVE_FIELDS;
  return Object.keys(MISSING_VALUES).filter((field) => product[field] === MISSING_VALUES[field]);
}

import { CURRENT_PRICE_DAYS, getWindowStartDay } from "@cartellino/domain/priceAge";
import sql from "sql-template-tag";
import { selectStorePrices } from "./priceFragments.js";

export const IS_LISTED = sql`(products.visibility = 'public' AND products.status = 'active')`;

/** Selects the current prices of the enclosing query's `products` row, as its audience sees them. */
export function selectCurrentProductPrices() {
  return selectStorePrices({
    productId: sql`products.id`,
    viewerId: sql`CASE WHEN products.visibility = 'personal' THEN products.owner_id END`,
  });
}

/** The stored lowest price is recomputed here when it has left the window since the last write. */
export function selectProductColumns() {
  return sql`
    products.id AS product_id, products.barcode, products.name, products.brand,
    products.category_id, products.unit, products.net_quantity, products.photo_key,
    products.visibility, products.source_barcode IS NOT NULL AS is_imported,
    (
      SELECT CASE
        WHEN lowest_observed_on < ${getWindowStartDay(CURRENT_PRICE_DAYS)}
        THEN (SELECT min(price_cents) FROM (${selectCurrentProductPrices()}) AS current_prices)
        ELSE lowest_price_cents
      END
      FROM product_price_statistics WHERE product_id = products.id
    ) AS lowest_price_cents`;
}

/** Converts a row of `selectProductColumns` to the `Product` schema. */
export function mapProductRow(row) {
  return {
    id: row.product_id,
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    categoryId: row.category_id,
    unit: row.unit,
    netQuantity: row.net_quantity,
    photoKey: row.photo_key,
    visibility: row.visibility,
    lowestPriceCents: row.lowest_price_cents,
    isImported: row.is_imported,
  };
}

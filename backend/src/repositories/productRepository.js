import sql from "sql-template-tag";
import { IS_LISTED, mapProductRow, selectProductColumns } from "./productFragments.js";
import { includeIf, inlineInteger, selectMicroseconds } from "./sqlFragments.js";

/**
 * @typedef {object} ProductState the columns that decide who may see and change a product
 * @property {string} id
 * @property {"public" | "personal"} visibility
 * @property {"active" | "hidden" | "merged" | "deleted"} status
 * @property {string | null} ownerId
 * @property {string | null} mergedInto
 */

const STATE_COLUMNS = sql`id, visibility, status, owner_id AS "ownerId", merged_into AS "mergedInto"`;

/** @returns {Promise<ProductState | undefined>} */
export function findProductState(database, productId) {
  return database.queryRow(sql`SELECT ${STATE_COLUMNS} FROM products WHERE id = ${productId}`);
}

/**
 * Takes the lock that serialises every write to a product, its prices and its flags.
 * @returns {Promise<(ProductState & { updatedAt: Date }) | undefined>}
 */
export function lockProductState(transaction, productId) {
  return transaction.queryRow(sql`
    SELECT ${STATE_COLUMNS}, updated_at AS "updatedAt" FROM products
    WHERE id = ${productId} FOR NO KEY UPDATE`);
}

/** Locks in id order, so that two transactions cannot deadlock. */
export async function lockProducts(transaction, productIds) {
  await transaction.query(sql`
    SELECT FROM products WHERE id = ANY(${productIds}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Serialises the transactions that claim `key`, an id or a barcode that may have no row yet. */
export async function lockProductKey(transaction, key) {
  await transaction.query(
    sql`SELECT pg_advisory_xact_lock(hashtext('product_key'), hashtext(lower(${key})))`,
  );
}

export async function findProduct(database, productId) {
  const row = await database.queryRow(sql`
    SELECT ${selectProductColumns()} FROM products WHERE id = ${productId}`);
  return row && mapProductRow(row);
}

/** Lists the public product with `barcode`, or its survivor, and then the viewer's personal one. */
export async function listBarcodeHolders(database, { barcode, viewerId }) {
  const rows = await database.query(sql`
    SELECT ${selectProductColumns()}, status = 'hidden' AS is_hidden
    FROM (
      SELECT coalesce(merged_into, id) AS id FROM products
      WHERE barcode = ${barcode} AND visibility = 'public'
      ${includeIf(
        viewerId,
        () => sql`
          UNION ALL
          SELECT id FROM products
          WHERE barcode = ${barcode} AND owner_id = ${viewerId}
            AND visibility = 'personal' AND status = 'active'`,
      )}
    ) AS holders
    JOIN products USING (id)
    ORDER BY visibility = 'personal'`);
  return rows.map((row) => ({ product: mapProductRow(row), isHidden: row.is_hidden }));
}

export async function listPersonalProducts(database, { ownerId, after, rowCount }) {
  const createdAt = selectMicroseconds(sql`created_at`);
  const rows = await database.query(sql`
    SELECT ${selectProductColumns()}, ${createdAt} AS sort_value FROM products
    WHERE owner_id = ${ownerId} AND visibility = 'personal' AND status = 'active'
      ${includeIf(after, () => sql`AND (${createdAt}, id) < (${after.value}, ${after.id})`)}
    ORDER BY created_at DESC, id DESC LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => ({
    item: mapProductRow(row),
    sortKey: { value: row.sort_value, id: row.product_id },
  }));
}

/** Lists the public products of a category that are priced in the most stores. */
export async function listMostPricedProducts(database, { categoryId, units, rowCount }) {
  const rows = await database.query(sql`
    SELECT ${selectProductColumns()} FROM products
    WHERE category_id = ${categoryId} AND popularity > 0 AND ${IS_LISTED} AND unit = ANY(${units})
    ORDER BY popularity DESC LIMIT ${inlineInteger(rowCount)}`);
  return rows.map(mapProductRow);
}

export async function insertProduct(database, product) {
  await database.query(sql`
    INSERT INTO products (
      id, barcode, name, brand, category_id, unit, net_quantity, photo_key, visibility, owner_id,
      updated_at
    ) VALUES (
      ${product.id}, ${product.barcode}, ${product.name}, ${product.brand}, ${product.categoryId},
      ${product.unit}, ${product.netQuantity}, ${product.photoKey}, ${product.visibility},
      ${product.ownerId}, ${product.updatedAt}
    )`);
}

export async function updateProduct(database, product) {
  await database.query(sql`
    UPDATE products SET
      barcode = ${product.barcode}, name = ${product.name}, brand = ${product.brand},
      category_id = ${product.categoryId}, unit = ${product.unit},
      net_quantity = ${product.netQuantity}, photo_key = ${product.photoKey},
      visibility = ${product.visibility}, updated_at = ${product.updatedAt},
      status = 'active', is_user_edited = true
    WHERE id = ${product.id}`);
}

export async function markProductDeleted(database, { productId, updatedAt }) {
  await database.query(sql`
    UPDATE products SET status = 'deleted', updated_at = ${updatedAt} WHERE id = ${productId}`);
}

export async function updateProductStatus(database, productId, status) {
  await database.query(sql`UPDATE products SET status = ${status} WHERE id = ${productId}`);
}

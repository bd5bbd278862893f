import sql from "sql-template-tag";
import { mapProductRow, selectProductColumns } from "./productFragments.js";
import { includeIf, inlineInteger, selectMicroseconds } from "./sqlFragments.js";

export async function listFavourites(database, { userId, after, rowCount }) {
  const updatedAt = selectMicroseconds(sql`favourites.updated_at`);
  const rows = await database.query(sql`
    SELECT ${selectProductColumns()}, ${updatedAt} AS sort_value
    FROM favourites JOIN products ON products.id = favourites.product_id
    WHERE user_id = ${userId} AND NOT is_deleted AND products.status = 'active'
      ${includeIf(after, () => sql`AND (${updatedAt}, products.id) < (${after.value}, ${after.id})`)}
    ORDER BY favourites.updated_at DESC, products.id DESC LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => ({
    item: mapProductRow(row),
    sortKey: { value: row.sort_value, id: row.product_id },
  }));
}

/** Writes the favourite or its tombstone, unless the stored row is newer than `updatedAt`. */
export async function upsertFavourite(database, { userId, productId, isDeleted, updatedAt }) {
  await database.query(sql`
    INSERT INTO favourites (user_id, product_id, is_deleted, updated_at)
    VALUES (${userId}, ${productId}, ${isDeleted}, ${updatedAt})
    ON CONFLICT (user_id, product_id)
    DO UPDATE SET is_deleted = excluded.is_deleted, updated_at = excluded.updated_at
    WHERE favourites.updated_at <= excluded.updated_at`);
}

import sql from "sql-template-tag";
import { mapProductRow, selectProductColumns } from "./productFragments.js";

const IN_LIST_ORDER = sql`ORDER BY shopping_list_items.created_at, products.id`;

function selectVisibleItems(columns, userId) {
  return sql`
    SELECT ${columns}
    FROM shopping_list_items JOIN products ON products.id = shopping_list_items.product_id
    WHERE user_id = ${userId} AND NOT is_deleted AND products.status = 'active'`;
}

export async function listItems(database, userId) {
  const rows = await database.query(sql`
    ${selectVisibleItems(sql`${selectProductColumns()}, pack_count, is_checked`, userId)}
    ${IN_LIST_ORDER}`);
  return rows.map((row) => ({
    product: mapProductRow(row),
    packCount: row.pack_count,
    isChecked: row.is_checked,
  }));
}

export function listUncheckedItems(database, userId) {
  const columns = sql`product_id AS "productId", pack_count AS "packCount"`;
  return database.query(
    sql`${selectVisibleItems(columns, userId)} AND NOT is_checked ${IN_LIST_ORDER}`,
  );
}

/** Counts the user's items under a lock, so that concurrent additions cannot pass the limit. */
export async function lockAndCountItems(transaction, userId) {
  await transaction.query(
    sql`SELECT pg_advisory_xact_lock(hashtext('shopping_list'), hashtext(${userId}))`,
  );
  const { count } = await transaction.queryRow(selectVisibleItems(sql`count(*)`, userId));
  return count;
}

/** Writes the item or its tombstone, unless the stored row is newer than `item.updatedAt`. */
export async function upsertItem(database, item) {
  await database.query(sql`
    INSERT INTO shopping_list_items AS stored (
      user_id, product_id, pack_count, is_checked, is_deleted, updated_at
    ) VALUES (
      ${item.userId}, ${item.productId}, ${item.packCount}, ${item.isChecked}, ${item.isDeleted},
      ${item.updatedAt}
    )
    ON CONFLICT (user_id, product_id) DO UPDATE SET
      pack_count = excluded.pack_count, is_checked = excluded.is_checked,
      is_deleted = excluded.is_deleted, updated_at = excluded.updated_at,
      created_at = CASE WHEN stored.is_deleted THEN now() ELSE stored.created_at END
    WHERE stored.updated_at <= excluded.updated_at`);
}

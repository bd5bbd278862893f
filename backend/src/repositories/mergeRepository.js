import sql from "sql-template-tag";

/**
 * Moves the reports from one product or store to another. Where a user would have two active reports
 * for one day, the older is superseded first.
 */
async function moveReports(transaction, { movedColumn, otherColumn, sourceId, survivorId }) {
  await transaction.query(sql`
    UPDATE price_reports SET status = 'superseded'
    WHERE id = ANY(ARRAY(
      SELECT (array_agg(id ORDER BY observed_at, created_at))[1] FROM price_reports
      WHERE ${movedColumn} IN (${sourceId}, ${survivorId}) AND status = 'active' AND user_id IS NOT NULL
      GROUP BY user_id, ${otherColumn}, observed_on HAVING count(*) > 1
    ))`);
  await transaction.query(sql`
    UPDATE price_reports SET ${movedColumn} = ${survivorId} WHERE ${movedColumn} = ${sourceId}`);
}

async function markMerged(transaction, { table, sourceId, survivorId }) {
  await transaction.query(sql`
    UPDATE ${table} SET status = 'merged', merged_into = ${survivorId}
    WHERE id = ${sourceId} OR merged_into = ${sourceId}`);
}

/** A user who had starred either product keeps the star. */
async function moveFavourites(transaction, { sourceId, survivorId }) {
  await transaction.query(sql`
    WITH moved AS (DELETE FROM favourites WHERE product_id = ${sourceId} RETURNING *)
    INSERT INTO favourites AS stored (user_id, product_id, is_deleted, created_at, updated_at)
    SELECT user_id, ${survivorId}, is_deleted, created_at, updated_at FROM moved
    ON CONFLICT (user_id, product_id) DO UPDATE SET
      is_deleted = stored.is_deleted AND excluded.is_deleted,
      updated_at = greatest(stored.updated_at, excluded.updated_at)`);
}

/** Of two items, the one still to buy wins. Two items in the same state add their packs. */
async function moveListItems(transaction, { sourceId, survivorId, maxPackCount }) {
  await transaction.query(sql`
    WITH moved AS (DELETE FROM shopping_list_items WHERE product_id = ${sourceId} RETURNING *)
    INSERT INTO shopping_list_items AS stored (
      user_id, product_id, pack_count, is_checked, is_deleted, created_at, updated_at
    )
    SELECT user_id, ${survivorId}, pack_count, is_checked, is_deleted, created_at, updated_at FROM moved
    ON CONFLICT (user_id, product_id) DO UPDATE SET
      pack_count = CASE
        WHEN (excluded.is_deleted, excluded.is_checked) = (stored.is_deleted, stored.is_checked)
        THEN least(stored.pack_count + excluded.pack_count, ${maxPackCount})
        ELSE excluded.pack_count
      END,
      is_checked = excluded.is_checked,
      is_deleted = excluded.is_deleted,
      updated_at = greatest(stored.updated_at, excluded.updated_at)
    WHERE (excluded.is_deleted, excluded.is_checked) <= (stored.is_deleted, stored.is_checked)`);
}

export async function mergeProducts(transaction, merge) {
  await moveReports(transaction, {
    ...merge,
    movedColumn: sql`product_id`,
    otherColumn: sql`store_id`,
  });
  await moveFavourites(transaction, merge);
  await moveListItems(transaction, merge);
  await markMerged(transaction, { ...merge, table: sql`products` });
}

export async function mergeStores(transaction, merge) {
  await moveReports(transaction, {
    ...merge,
    movedColumn: sql`store_id`,
    otherColumn: sql`product_id`,
  });
  await markMerged(transaction, { ...merge, table: sql`stores` });
}

import sql from "sql-template-tag";
import {
  IS_AT_ACTIVE_STORE,
  PRICE_COLUMNS,
  PRICE_TABLES,
  joinPriceTables,
  mapPriceRow,
  selectStorePrices,
  selectVisibleReports,
} from "./priceFragments.js";
import { mapProductRow, selectProductColumns } from "./productFragments.js";
import { includeIf, inlineInteger, joinById } from "./sqlFragments.js";
import { selectDistanceTo } from "./storeFragments.js";

export async function listPricesByIds(database, priceIds, viewerId) {
  const rows = await database.query(sql`
    SELECT ${PRICE_COLUMNS} FROM ${PRICE_TABLES} WHERE price_reports.id = ANY(${priceIds})`);
  return rows.map((row) => mapPriceRow(row, { viewerId }));
}

export async function findPriceByLocalId(database, { userId, localId }) {
  const row = await database.queryRow(sql`
    SELECT ${PRICE_COLUMNS} FROM ${PRICE_TABLES} WHERE user_id = ${userId} AND local_id = ${localId}`);
  return row && mapPriceRow(row, { viewerId: userId });
}

/** The sort key is the report id alone: a public cursor must not reveal the time of day. */
export async function listRecentPrices(database, { scope, afterId, rowCount }) {
  const page = sql`
      ${selectVisibleReports(scope)}
      ${includeIf(
        afterId,
        () => sql`
          AND (observed_on, observed_at, id)
            < (SELECT observed_on, observed_at, id FROM price_reports WHERE id = ${afterId})`,
      )}
      ORDER BY observed_on DESC, observed_at DESC, id DESC LIMIT ${inlineInteger(rowCount)}`;
  const rows = await database.query(sql`
    SELECT ${PRICE_COLUMNS} FROM ${joinPriceTables(page)}
    ORDER BY page.observed_on DESC, page.observed_at DESC, page.id DESC`);
  return rows.map((row) => ({ item: mapPriceRow(row, scope), sortKey: row.id }));
}

export async function listStorePrices(database, { scope, near, sort, storeId, after, rowCount }) {
  const sortValue =
    sort === "distance"
      ? sql`(SELECT ${selectDistanceTo(near)} FROM stores WHERE stores.id = store_id)`
      : sql`price_cents::double precision`;
  const page = sql`
      SELECT id, ${sortValue} AS sort_value FROM (${selectStorePrices(scope)}) AS prices
      WHERE true
        ${includeIf(
          storeId,
          () =>
            sql`AND store_id = (SELECT coalesce(merged_into, id) FROM stores WHERE id = ${storeId})`,
        )}
        ${includeIf(after, () => sql`AND (${sortValue}, store_id) > (${after.value}, ${after.id})`)}
      ORDER BY sort_value, store_id LIMIT ${inlineInteger(rowCount)}`;
  const rows = await database.query(sql`
    SELECT ${PRICE_COLUMNS}, sort_value FROM ${joinPriceTables(page)} ORDER BY sort_value, store_id`);
  return rows.map((row) => ({
    item: mapPriceRow(row, { viewerId: scope.viewerId, near }),
    sortKey: { value: row.sort_value, id: row.store_id },
  }));
}

export async function listOwnPrices(database, { userId, afterId, rowCount }) {
  const rows = await database.query(sql`
    SELECT ${PRICE_COLUMNS}, ${selectProductColumns()}, observed_at, price_reports.status
    FROM ${PRICE_TABLES} ${joinById(sql`products`, sql`price_reports.product_id`)}
    WHERE user_id = ${userId} AND price_reports.status IN ('active', 'flagged')
      AND products.status = 'active' AND ${IS_AT_ACTIVE_STORE}
      ${includeIf(
        afterId,
        () => sql`
          AND (observed_at, price_reports.id)
            < (SELECT observed_at, id FROM price_reports WHERE id = ${afterId} AND user_id = ${userId})`,
      )}
    ORDER BY observed_at DESC, price_reports.id DESC LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => ({
    item: {
      price: mapPriceRow(row, { viewerId: userId }),
      product: mapProductRow(row),
      observedAt: row.observed_at,
      status: row.status,
    },
    sortKey: row.id,
  }));
}

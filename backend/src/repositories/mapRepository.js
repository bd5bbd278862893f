import sql from "sql-template-tag";
import { selectStorePrices } from "./priceFragments.js";
import { includeIf, joinById } from "./sqlFragments.js";
import { STORE_COLUMNS, mapStoreRow } from "./storeFragments.js";

/**
 * Groups the stores inside `bounds` by grid cell. With `scope`, only those with a current price.
 * `memberIds` are the first `memberLimit` store ids of a cell or, with `scope`, its report ids from
 * the lowest price up.
 */
export function listMapCells(database, { bounds, cellSize, memberLimit, scope }) {
  const points = scope
    ? sql`
      SELECT prices.id, price_cents, lat, lng
      FROM (${selectStorePrices(scope)}) AS prices ${joinById(sql`stores`, sql`prices.store_id`)}`
    : sql`SELECT id, lat, lng FROM stores WHERE status = 'active'`;
  return database.query(sql`
    SELECT floor(lat / ${cellSize.lat}) AS "rowIndex", floor(lng / ${cellSize.lng}) AS "columnIndex",
      count(*) AS "storeCount", sum(lat) / count(*) AS lat, sum(lng) / count(*) AS lng,
      min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east,
      to_json(
        (array_agg(id ${includeIf(scope, () => sql`ORDER BY price_cents, id`)}))[1:${memberLimit}]
      ) AS "memberIds"
    FROM (${points}) AS points
    WHERE lat BETWEEN ${bounds.south} AND ${bounds.north}
      AND lng BETWEEN ${bounds.west} AND ${bounds.east}
    GROUP BY 1, 2`);
}

export async function listStoresByIds(database, storeIds) {
  const rows = await database.query(
    sql`SELECT ${STORE_COLUMNS} FROM stores WHERE id = ANY(${storeIds})`,
  );
  return rows.map((row) => mapStoreRow(row));
}

import { buildTiles } from "@cartellino/domain/mapGrid";
import sql from "sql-template-tag";
import {
  PRICE_COLUMNS,
  joinPriceTables,
  mapPriceRow,
  matchStoreIds,
  selectLatestPerStore,
  selectStorePrices,
  selectVisibleReports,
} from "./priceFragments.js";
import { createSnapshotLoader } from "./storeSnapshot.js";

/** Loads the position of every active store, which a map of the whole country needs. */
export const loadStorePoints = createSnapshotLoader(async (database) => {
  const points = await database.query(sql`SELECT id, lat, lng FROM stores WHERE status = 'active'`);
  return {
    tiles: buildTiles(points),
    pointsById: new Map(points.map((point) => [point.id, point])),
  };
});

/** Returns the current prices as two parallel arrays, which parse faster than thousands of rows. */
export function listCurrentAmounts(database, scope) {
  return database.queryRow(sql`
    SELECT coalesce(json_agg(store_id), '[]') AS "storeIds", json_agg(price_cents) AS amounts
    FROM (${selectStorePrices(scope)}) AS prices`);
}

export async function listCurrentPrices(database, scope, storeIds) {
  const prices = selectLatestPerStore(sql`
    ${selectVisibleReports(scope)} AND ${matchStoreIds(sql`SELECT unnest(${storeIds}::uuid[])`)}`);
  const rows = await database.query(sql`SELECT ${PRICE_COLUMNS} FROM ${joinPriceTables(prices)}`);
  return rows.map((row) => mapPriceRow(row, scope));
}

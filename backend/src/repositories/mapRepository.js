import sql from "sql-template-tag";
import { selectStorePrices } from "./priceFragments.js";

const snapshotsByDatabase = new WeakMap();

async function readStorePoints(database) {
  const points = await database.query(sql`SELECT id, lat, lng FROM stores WHERE status = 'active'`);
  return { points, pointsById: new Map(points.map((point) => [point.id, point])) };
}

/**
 * Returns the position of every active store, which a map of the whole country needs. They are read
 * again only when `store_revision` has changed, so the copy in memory is never stale.
 */
export async function loadStorePoints(database) {
  const { revision } = await database.queryRow(sql`SELECT revision FROM store_revision`);
  if (snapshotsByDatabase.get(database)?.revision !== revision) {
    const result = readStorePoints(database);
    snapshotsByDatabase.set(database, { revision, result });
    result.catch(() => snapshotsByDatabase.delete(database));
  }
  return snapshotsByDatabase.get(database).result;
}

export function listCurrentAmounts(database, scope) {
  return database.query(sql`
    SELECT id, store_id AS "storeId", price_cents AS "priceCents" FROM (${selectStorePrices(scope)}) AS prices`);
}

import sql from "sql-template-tag";
import { STORE_COLUMNS, mapStoreRow, matchArea, selectDistanceTo } from "./storeFragments.js";

const STATE_COLUMNS = sql`id, status, created_by AS "createdBy", merged_into AS "mergedInto"`;

export function findStoreState(database, storeId) {
  return database.queryRow(sql`SELECT ${STATE_COLUMNS} FROM stores WHERE id = ${storeId}`);
}

/** Keeps the store from being hidden or merged. Stores are always locked before products. */
export function lockStoreState(transaction, storeId) {
  return transaction.queryRow(
    sql`SELECT ${STATE_COLUMNS} FROM stores WHERE id = ${storeId} FOR SHARE`,
  );
}

/** Takes the exclusive lock for hiding or merging, in id order. */
export async function lockStores(transaction, storeIds) {
  await transaction.query(sql`
    SELECT FROM stores WHERE id = ANY(${storeIds}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Serialises store creation, so that the duplicate check sees a concurrent insert. */
export async function lockStoreCreation(transaction) {
  await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtext('store_creation'), 0)`);
}

export async function listStoresByIds(database, storeIds) {
  const rows = await database.query(
    sql`SELECT ${STORE_COLUMNS} FROM stores WHERE id = ANY(${storeIds})`,
  );
  return rows.map((row) => mapStoreRow(row));
}

export async function findStore(database, storeId) {
  const [store] = await listStoresByIds(database, [storeId]);
  return store;
}

/** Lists every active store in `area`, nearest to its center first. */
export async function listStoresInArea(database, area) {
  const rows = await database.query(sql`
    SELECT ${STORE_COLUMNS} FROM stores WHERE ${matchArea(area)}
    ORDER BY ${selectDistanceTo(area.center)}, id`);
  return rows.map((row) => mapStoreRow(row, area.center));
}

export async function insertStore(database, store) {
  await database.query(sql`
    INSERT INTO stores (id, chain, name, address_text, lat, lng, created_by)
    VALUES (
      ${store.id}, ${store.chain}, ${store.name}, ${store.addressText}, ${store.lat}, ${store.lng},
      ${store.createdBy}
    )`);
}

export async function updateStoreStatus(database, storeId, status) {
  await database.query(sql`UPDATE stores SET status = ${status} WHERE id = ${storeId}`);
}

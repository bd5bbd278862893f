import sql from "sql-template-tag";
import { includeIf, inlineInteger } from "./sqlFragments.js";
import { STORE_COLUMNS, mapStoreRow, matchArea, selectDistanceTo } from "./storeFragments.js";

const STATE_COLUMNS = sql`id, status, created_by AS "createdBy", merged_into AS "mergedInto"`;

/** OFFSET 0 keeps the text match on its index, whatever the order of the enclosing query. */
function selectActiveStores(text) {
  return sql`
    SELECT * FROM stores WHERE status = 'active'
    ${includeIf(text, () => sql`AND list_search_keys('', search_words) @> split_words(${text}) OFFSET 0`)}`;
}

function mapPageRow(row, near) {
  return { item: mapStoreRow(row, near), sortKey: { value: row.sort_value, id: row.store_id } };
}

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

export async function findStore(database, storeId) {
  const row = await database.queryRow(
    sql`SELECT ${STORE_COLUMNS} FROM stores WHERE id = ${storeId}`,
  );
  return row && mapStoreRow(row);
}

export async function listNearestStores(database, { near, text, after, rowCount }) {
  const distance = selectDistanceTo(near);
  const limit = inlineInteger(rowCount);
  // The index orders by distance alone, so ties are fetched whole and ordered by id afterwards.
  const rows = await database.query(sql`
    SELECT * FROM (
      SELECT ${STORE_COLUMNS}, ${distance} AS sort_value FROM (${selectActiveStores(text)}) AS stores
      ${includeIf(after, () => sql`WHERE (${distance}, id) > (${after.value}, ${after.id})`)}
      ORDER BY sort_value FETCH FIRST ${limit} ROWS WITH TIES
    ) AS nearest
    ORDER BY sort_value, store_id LIMIT ${limit}`);
  return rows.map((row) => mapPageRow(row, near));
}

export async function listStoresByName(database, { text, after, rowCount }) {
  const rows = await database.query(sql`
    SELECT ${STORE_COLUMNS}, name AS sort_value FROM (${selectActiveStores(text)}) AS stores
    ${includeIf(after, () => sql`WHERE (name, id) > (${after.value}, ${after.id})`)}
    ORDER BY name, id LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => mapPageRow(row));
}

/** Lists every active store in `area`, nearest to its center first. */
export async function listStoresInArea(database, area) {
  const rows = await database.query(sql`
    SELECT ${STORE_COLUMNS} FROM stores WHERE ${matchArea(area)}
    ORDER BY ${selectDistanceTo(area.center)}, id`);
  return rows.map((row) => mapStoreRow(row, area.center));
}

/** Lists the chains that match `text`, each in its most common spelling. */
export async function listChains(database, { text, rowCount }) {
  const rows = await database.query(sql`
    SELECT (array_agg(chain ORDER BY store_count DESC, chain))[1] AS name
    FROM (
      SELECT chain, count(*) AS store_count FROM (${selectActiveStores(text)}) AS stores
      GROUP BY chain ORDER BY store_count DESC LIMIT 100
    ) AS spellings
    WHERE list_search_keys('', list_search_words(chain)) @> (SELECT split_words(${text}))
    GROUP BY split_words(chain)
    ORDER BY sum(store_count) DESC, name LIMIT ${inlineInteger(rowCount)}`);
  return rows.map(({ name }) => name);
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

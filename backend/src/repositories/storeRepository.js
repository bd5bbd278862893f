import sql from "sql-template-tag";
import { includeIf, inlineInteger } from "./sqlFragments.js";
import { STORE_COLUMNS, mapStoreRow, matchArea, selectDistanceTo } from "./storeFragments.js";

const NEARBY_CANDIDATES_PER_ROW = 16;

const STATE_COLUMNS = sql`id, status, created_by AS "createdBy", merged_into AS "mergedInto"`;

/** Callers follow a text match with OFFSET 0, which keeps it on its index whatever the sort order. */
function matchActiveStores(text) {
  return sql`
    status = 'active'
    ${includeIf(text, () => sql`AND list_search_keys('', search_words) @> split_words(${text})`)}`;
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

/** Orders the rows of `candidates`, which have their distance as `sort_value`. */
async function listByDistance(database, candidates, { near, rowCount }) {
  const rows = await database.query(sql`
    SELECT ${STORE_COLUMNS}, sort_value FROM (${candidates}) AS stores
    ORDER BY sort_value, store_id LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => mapPageRow(row, near));
}

/** Common text, such as "via", fills its page from the nearest stores. Rare text uses its own index. */
export async function listNearestStores(database, page) {
  const { near, text, after, rowCount } = page;
  const distance = selectDistanceTo(near);
  const selectStores = (condition) => sql`
    SELECT *, ${distance} AS sort_value FROM stores WHERE ${condition}
    ${includeIf(after, () => sql`AND (${distance}, id) > (${after.value}, ${after.id})`)}`;
  // The index orders by distance alone, so ties are fetched whole and ordered by id afterwards.
  const selectNearest = (stores, count) =>
    sql`${stores} ORDER BY sort_value FETCH FIRST ${inlineInteger(count)} ROWS WITH TIES`;

  const activeStores = selectStores(matchActiveStores());
  if (!text) return listByDistance(database, selectNearest(activeStores, rowCount), page);

  // LIKE tests the same prefixes as the index, and much faster than building a row's keys.
  const nearbyMatches = sql`
    SELECT * FROM (${selectNearest(activeStores, NEARBY_CANDIDATES_PER_ROW * rowCount)}) AS nearby
    WHERE ' ' || array_to_string(search_words, ' ')
      LIKE ALL (ARRAY(SELECT '% ' || unnest(split_words(${text})) || '%'))`;
  const rows = await listByDistance(database, selectNearest(nearbyMatches, rowCount), page);
  if (rows.length === rowCount) return rows;
  return listByDistance(database, sql`${selectStores(matchActiveStores(text))} OFFSET 0`, page);
}

export async function listStoresByName(database, { text, after, rowCount }) {
  const rows = await database.query(sql`
    SELECT * FROM (
      SELECT ${STORE_COLUMNS}, name AS sort_value FROM stores WHERE ${matchActiveStores(text)}
      ${includeIf(after, () => sql`AND (name, id) > (${after.value}, ${after.id})`)}
      ${includeIf(text, () => sql`OFFSET 0`)}
    ) AS candidates
    ORDER BY sort_value, store_id LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => mapPageRow(row));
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

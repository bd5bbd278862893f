import sql from "sql-template-tag";
import { includeIf, inlineInteger } from "./sqlFragments.js";
import { STORE_COLUMNS, mapStoreRow, matchArea, selectDistanceTo } from "./storeFragments.js";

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

/** Common text, such as "via", fills its page from the nearest stores. Rare text uses its own index. */
export async function listNearestStores(database, { near, text, after, rowCount }) {
  const distance = selectDistanceTo(near);

  async function listMatches({ candidateCondition, candidateLimit, condition }) {
    const rows = await database.query(sql`
      SELECT ${STORE_COLUMNS}, sort_value FROM (
        SELECT *, ${distance} AS sort_value FROM stores WHERE ${candidateCondition}
        ${includeIf(after, () => sql`AND (${distance}, id) > (${after.value}, ${after.id})`)}
        ${candidateLimit}
      ) AS stores
      ${includeIf(condition, () => sql`WHERE ${condition}`)}
      ORDER BY sort_value, store_id LIMIT ${inlineInteger(rowCount)}`);
    return rows.map((row) => mapPageRow(row, near));
  }

  const nearestMatches = await listMatches({
    candidateCondition: matchActiveStores(),
    // The index orders by distance alone, so ties are fetched whole and ordered by id afterwards.
    candidateLimit: sql`ORDER BY sort_value FETCH FIRST ${inlineInteger(text ? 4 * rowCount : rowCount)} ROWS WITH TIES`,
    condition: text && matchActiveStores(text),
  });
  if (!text || nearestMatches.length === rowCount) return nearestMatches;
  return listMatches({
    candidateCondition: matchActiveStores(text),
    candidateLimit: sql`OFFSET 0`,
  });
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

/** Lists those of the largest chains that match `text`, each in its most common spelling. */
export async function listChains(database, { text, rowCount }) {
  const rows = await database.query(sql`
    SELECT (array_agg(chain ORDER BY store_count DESC, chain))[1] AS name
    FROM (
      SELECT chain, count(*) AS store_count FROM stores WHERE status = 'active'
      GROUP BY chain ORDER BY store_count DESC LIMIT 200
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

import sql from "sql-template-tag";
import { includeIf, inlineInteger, matchWordPrefixes } from "./sqlFragments.js";
import { STORE_COLUMNS, mapStoreRow, selectDistanceTo } from "./storeFragments.js";

const CANDIDATES_PER_ROW = 16;

/**
 * Lists a page of the active stores that match `page.text`. Common text, such as "via", fills the page
 * from the first stores in `order`. Rare text uses the search index.
 * @param {object} order `sortValue` is the sorted expression, and `selectFirst(stores, count)` reads
 *   at least `count` of `stores` from its index
 */
async function listMatchingStores(database, { sortValue, selectFirst }, page) {
  const { near, text, after, rowCount } = page;
  async function readPage(candidates) {
    const rows = await database.query(sql`
      SELECT ${STORE_COLUMNS}, sort_value FROM (${candidates}) AS stores
      ORDER BY sort_value, store_id LIMIT ${inlineInteger(rowCount)}`);
    return rows.map((row) => ({
      item: mapStoreRow(row, near),
      sortKey: { value: row.sort_value, id: row.store_id },
    }));
  }

  const stores = sql`
    SELECT *, ${sortValue} AS sort_value FROM stores WHERE status = 'active'
    ${includeIf(after, () => sql`AND (${sortValue}, id) > (${after.value}, ${after.id})`)}`;
  if (!text) return readPage(selectFirst(stores, rowCount));

  const firstMatches = sql`
    SELECT * FROM (${selectFirst(stores, CANDIDATES_PER_ROW * rowCount)}) AS candidates
    WHERE ${matchWordPrefixes(sql`split_words(${text})`)}`;
  const rows = await readPage(selectFirst(firstMatches, rowCount));
  if (rows.length === rowCount) return rows;
  // OFFSET 0 keeps the match on the search index, whatever the order.
  return readPage(
    sql`${stores} AND list_search_keys('', search_words) @> split_words(${text}) OFFSET 0`,
  );
}

export function listNearestStores(database, page) {
  // The index orders by distance alone, so ties are fetched whole and ordered by id afterwards.
  const selectFirst = (stores, count) =>
    sql`${stores} ORDER BY sort_value FETCH FIRST ${inlineInteger(count)} ROWS WITH TIES`;
  return listMatchingStores(
    database,
    { sortValue: selectDistanceTo(page.near), selectFirst },
    page,
  );
}

/** The alphabetical order starts at `page.text` and wraps around, so names that start with it lead. */
export function listStoresByName(database, page) {
  const lowerName = sql`(lower(name) COLLATE "C")`;
  const isBeforeText = sql`(${lowerName} < lower(${page.text}))`;
  const sortValue = sql`(${isBeforeText}::integer || ${lowerName})`;
  const selectFirst = (stores, count) => sql`
    ${stores} AND NOT ${isBeforeText} ORDER BY ${lowerName}, id LIMIT ${inlineInteger(count)}`;
  return listMatchingStores(database, { sortValue, selectFirst }, page);
}

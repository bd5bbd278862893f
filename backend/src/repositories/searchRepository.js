import sql from "sql-template-tag";
import { IS_LISTED, mapProductRow, selectProductColumns } from "./productFragments.js";
import { REFERENCE_COLUMNS, mapReferenceRow } from "./referenceRepository.js";
import { includeIf, inlineInteger, matchWordPrefixes } from "./sqlFragments.js";
import { matchKnownPrefixes } from "./vocabularyRepository.js";

// The tiers and the key format are defined in the search migration.
const PRICED_TIERS = ["0", "1", "2", "3"];
const UNPRICED_TIERS = ["4", "5", "6", "7"];

// Their long index entries double a search's time. Beside enough other words, they only filter the rows.
const STOP_WORDS = ["di", "d", "e", "al", "con"];
const MIN_KEY_WORD_COUNT = 3;

/** A pass reads one tier. The whole-word passes of a group of tiers precede its prefix passes. */
function listPasses(tiers) {
  return [".", ""].flatMap((keySuffix) => tiers.map((tier) => ({ tier, keySuffix })));
}

export const PRODUCT_SOURCE = {
  table: sql`products`,
  idColumn: sql`id`,
  isSearchable: IS_LISTED,
  popularity: sql`popularity`,
  passes: [...listPasses(PRICED_TIERS), ...listPasses(UNPRICED_TIERS)],
  selectColumns: selectProductColumns,
  mapRow: mapProductRow,
};

export const REFERENCE_SOURCE = {
  table: sql`barcode_references`,
  idColumn: sql`barcode`,
  isSearchable: sql`NOT EXISTS (
    SELECT FROM products WHERE products.barcode = barcode_references.barcode AND visibility = 'public'
    OFFSET 0
  )`,
  popularity: sql`0`,
  passes: listPasses(UNPRICED_TIERS),
  selectColumns: () => REFERENCE_COLUMNS,
  mapRow: mapReferenceRow,
};

function selectCategoryIds(categoryId) {
  return sql`ARRAY(SELECT id FROM categories WHERE ${categoryId} IN (id, parent_id))`;
}

/** Selects the `words` of `text`, and the `key_words` among them that are looked up in the index. */
function selectSearchWords(text) {
  return sql`
    SELECT words, words <> '{}' AND ${matchKnownPrefixes(sql`words`)} AS can_match,
      CASE WHEN cardinality(other_words) >= ${MIN_KEY_WORD_COUNT} THEN other_words ELSE words END AS key_words
    FROM split_words(${text}) AS words,
      LATERAL (SELECT ARRAY(SELECT word FROM unnest(words) AS word WHERE word <> ALL(${STOP_WORDS}))) AS others (other_words)`;
}

/**
 * Finds the rows of `source` that have a word starting with each word of `text`, in `categoryId`.
 * The lateral join runs the passes in order, and LIMIT ends it when the page is full.
 */
export async function searchByWords(database, source, { text, categoryId, after, rowCount }) {
  const { table, idColumn } = source;
  const passes = source.passes.filter(({ keySuffix }) => text || keySuffix);
  const keys = sql`list_catalog_keys(search_tier, search_words, category_id)`;
  const rank = sql`(length(name || coalesce(brand, '')) - 1000 * ${source.popularity})`;
  const categoryIds = categoryId
    ? selectCategoryIds(categoryId)
    : sql`ARRAY(SELECT id FROM categories)`;
  const limit = inlineInteger(rowCount);

  const rows = await database.query(sql`
    WITH search AS MATERIALIZED (${selectSearchWords(text)})
    SELECT ${source.selectColumns()}, pass.index AS pass_index, rank, ${idColumn} AS row_id
    FROM unnest(
      ${passes.map(({ tier }) => tier)}::text[], ${passes.map(({ keySuffix }) => keySuffix)}::text[]
    ) WITH ORDINALITY AS pass (tier, key_suffix, index)
    CROSS JOIN LATERAL (
      SELECT *, ${rank} AS rank FROM ${table}
      WHERE ${source.isSearchable}
        ${includeIf(
          text,
          () => sql`
            AND (SELECT can_match FROM search)
            AND ${keys} @> ARRAY(SELECT pass.tier || unnest(key_words) || pass.key_suffix FROM search)
            AND (pass.key_suffix = '.') = (search_words @> (SELECT words FROM search))
            AND ((SELECT key_words = words FROM search) OR ${matchWordPrefixes(sql`(SELECT words FROM search)`)})`,
        )}
        ${includeIf(
          categoryId || !text,
          () => sql`AND ${keys} && ARRAY(SELECT pass.tier || '#' || unnest(${categoryIds}))`,
        )}
        ${includeIf(
          after,
          () => sql`
            AND pass.index >= ${after.passIndex}
            AND (pass.index, ${rank}, ${idColumn})
              > (${after.passIndex}, ${after.rank}::bigint, ${after.id})`,
        )}
      ORDER BY rank, ${idColumn} LIMIT ${limit}
    ) AS ${table}
    ORDER BY pass.index LIMIT ${limit}`);
  return rows.map((row) => ({
    item: source.mapRow(row),
    sortKey: { text, passIndex: row.pass_index, rank: row.rank, id: row.row_id },
  }));
}

/** Finds the rows whose barcode starts with `digits`, except those that `searchByWords` finds. */
export async function searchByBarcode(database, source, search) {
  const { text, digits, categoryId, afterBarcode = "", rowCount } = search;
  // ':' is the character after '9'.
  const rows = await database.query(sql`
    SELECT ${source.selectColumns()} FROM ${source.table}
    WHERE ${source.isSearchable}
      AND barcode >= ${digits} AND barcode < ${`${digits}:`} AND barcode > ${afterBarcode}
      AND NOT list_search_keys('', search_words) @> (SELECT split_words(${text}))
      ${includeIf(categoryId, () => sql`AND category_id = ANY(${selectCategoryIds(categoryId)})`)}
    ORDER BY barcode LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => ({ item: source.mapRow(row), sortKey: { text, barcode: row.barcode } }));
}

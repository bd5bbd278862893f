import sql, { empty, raw } from "sql-template-tag";

/** Returns the fragment that `buildFragment` makes when `value` is given, else nothing. */
export function includeIf(value, buildFragment) {
  return value ? buildFragment(value) : empty;
}

/** Writes an integer into the statement: a generic plan cannot estimate a parameter in LIMIT. */
export function inlineInteger(value) {
  return raw(String(Math.trunc(value)));
}

/**
 * Joins the row of `table` with the given id. OFFSET 0 fixes the plan as one index lookup for each
 * outer row: a generic plan knows no row counts, and could otherwise rerun a large subquery per row.
 */
export function joinById(table, id) {
  return sql`CROSS JOIN LATERAL (SELECT * FROM ${table} WHERE id = ${id} OFFSET 0) AS ${table}`;
}

/** Converts a timestamp column to an integer sort key, since a JavaScript Date drops microseconds. */
export function selectMicroseconds(column) {
  return sql`(extract(epoch FROM ${column}) * 1000000)::bigint`;
}

/** Tests without an index that each of `prefixes`, a text array, starts one of `search_words`. */
export function matchWordPrefixes(prefixes) {
  return sql`
    ' ' || array_to_string(search_words, ' ') LIKE ALL (ARRAY(SELECT '% ' || unnest(${prefixes}) || '%'))`;
}

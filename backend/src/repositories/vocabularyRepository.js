import sql from "sql-template-tag";

/** A condition: each of `words` starts a word of the catalog. It costs far less than a failed search. */
export function matchKnownPrefixes(words) {
  return sql`NOT EXISTS (
    SELECT FROM unnest(${words}) AS prefix
    WHERE (SELECT starts_with(min(word), prefix) FROM vocabulary WHERE word >= prefix) IS NOT TRUE
  )`;
}

/** @returns {Promise<Map<string, number>>} the use count of each of `words` that the catalog has */
export async function findUseCounts(database, words) {
  const rows = await database.query(sql`
    SELECT word, use_count FROM vocabulary WHERE word = ANY(string_to_array(${words.join(" ")}, ' '))`);
  return new Map(rows.map((row) => [row.word, row.use_count]));
}

/** @returns {Promise<Map<string, number>>} the most used words that start with one of `prefixes` */
export async function findCompletions(database, prefixes) {
  const rows = await database.query(sql`
    SELECT DISTINCT word, use_count
    FROM string_to_table(${prefixes.join(" ")}, ' ') AS prefix,
      LATERAL (SELECT * FROM vocabulary WHERE word > prefix AND word < prefix || '~' LIMIT 200) AS words
    ORDER BY use_count DESC LIMIT 3`);
  return new Map(rows.map((row) => [row.word, row.use_count]));
}

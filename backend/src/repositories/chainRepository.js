import sql from "sql-template-tag";
import { createSnapshotLoader } from "./storeSnapshot.js";

/** Loads every chain in its most common spelling, the largest first. */
export const loadChains = createSnapshotLoader((database) =>
  database.query(sql`
    SELECT name, list_search_words(name) AS words FROM (
      SELECT (array_agg(chain ORDER BY store_count DESC, chain))[1] AS name, sum(store_count) AS store_count
      FROM (
        SELECT chain, count(*) AS store_count FROM stores WHERE status = 'active' GROUP BY chain
      ) AS spellings
      GROUP BY split_words(chain)
    ) AS chains
    ORDER BY store_count DESC, name`),
);

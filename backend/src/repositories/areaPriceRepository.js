import sql from "sql-template-tag";
import {
  mapPriceRow,
  matchRecommendable,
  selectCheapestPrice,
  selectStorePrices,
} from "./priceFragments.js";

const PARALLEL_QUERY_COUNT = 3;

/**
 * Runs `selectRows(currentPrices)` for each of `productIds`. The products are divided between several
 * connections, since one query uses one core.
 */
async function queryEachProduct(database, { productIds, viewerId, area }, selectRows) {
  const currentPrices = selectStorePrices({ productId: sql`listed.id`, viewerId, area });
  const queryCount = Math.min(PARALLEL_QUERY_COUNT, productIds.length);
  const queries = Array.from({ length: queryCount }, (_, queryIndex) => {
    const queryIds = productIds.filter((_id, index) => index % queryCount === queryIndex);
    return database.query(sql`
      SELECT listed.id AS listed_id, selected.* FROM unnest(${queryIds}::uuid[]) AS listed (id)
      CROSS JOIN LATERAL (${selectRows(currentPrices)}) AS selected`);
  });
  return (await Promise.all(queries)).flat();
}

/**
 * Lists the recommendable current prices of `scope.productIds` at `stores`, those of `scope.area`.
 * @returns {Promise<Map<string, Int32Array>>} by product id, the cents at each of `stores`, or 0
 */
export async function listAreaAmounts(database, scope, stores) {
  // Thousands of rows or UUIDs take longer to parse than to select. So each product is one row, and
  // each store is its position in the sorted ids, which width_bucket finds by binary search.
  const indexesById = new Map(stores.map(({ id }, index) => [id, index]));
  const sortedIds = [...indexesById.keys()].sort();
  const storeIndexes = sortedIds.map((id) => indexesById.get(id));
  const rows = await queryEachProduct(
    database,
    scope,
    (currentPrices) => sql`
      SELECT to_json(array_agg(position)) AS positions, to_json(array_agg(price_cents)) AS amounts
      FROM (
        SELECT store_id, price_cents, sorted_ids, width_bucket(store_id, sorted_ids) AS position
        FROM (${currentPrices}) AS prices, (SELECT ${sortedIds}::uuid[] AS sorted_ids) AS area
        WHERE ${matchRecommendable()} OFFSET 0
      ) AS prices
      WHERE store_id = sorted_ids[position]`,
  );

  function alignAmounts({ positions, amounts }) {
    const storeAmounts = new Int32Array(stores.length);
    positions?.forEach((position, index) => {
      storeAmounts[storeIndexes[position - 1]] = amounts[index];
    });
    return storeAmounts;
  }
  return new Map(rows.map((row) => [row.listed_id, alignAmounts(row)]));
}

/** Lists the cheapest recommendable price in `scope.area` of each of `scope.productIds` that has one. */
export async function listCheapestAreaPrices(database, scope) {
  const near = scope.area.center;
  const rows = await queryEachProduct(database, scope, (currentPrices) =>
    selectCheapestPrice(currentPrices, near),
  );
  return rows.map((row) => mapPriceRow(row, { viewerId: scope.viewerId, near }));
}

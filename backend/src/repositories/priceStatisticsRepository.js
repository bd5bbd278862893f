import { CURRENT_PRICE_DAYS, getWindowStartDay } from "@cartellino/domain/priceAge";
import sql from "sql-template-tag";
import {
  PRICE_COLUMNS,
  PRICE_TABLES,
  mapPriceRow,
  selectCheapestPrice,
  selectLatestPerStore,
  selectVisibleReports,
} from "./priceFragments.js";
import { selectCurrentProductPrices } from "./productFragments.js";
import { inlineInteger } from "./sqlFragments.js";

// Rounded as numeric: double precision would round half a cent to even.
export const MEDIAN_CENTS = sql`round((percentile_cont(0.5) WITHIN GROUP (ORDER BY price_cents))::numeric)`;

export async function computePriceSummary(database, scope) {
  const row = await database.queryRow(sql`
    WITH reports AS MATERIALIZED (${selectVisibleReports(scope)}),
      current_prices AS MATERIALIZED (${selectLatestPerStore(sql`TABLE reports`)})
    SELECT count(*) AS store_count, min(price_cents) AS min_cents, max(price_cents) AS max_cents,
      (SELECT ${MEDIAN_CENTS} FROM reports) AS median_cents,
      (
        SELECT json_agg(
          json_build_object('storeId', store_id, 'priceCents', price_cents) ORDER BY price_cents
        )
        FROM (
          (SELECT store_id, price_cents FROM current_prices ORDER BY price_cents LIMIT 2)
          UNION
          (SELECT store_id, price_cents FROM current_prices ORDER BY price_cents DESC LIMIT 2)
        ) AS boundaries
      ) AS boundary_prices,
      (
        SELECT to_json(latest) FROM (
          SELECT ${PRICE_COLUMNS} FROM ${PRICE_TABLES}
          WHERE price_reports.id = (SELECT id FROM current_prices ORDER BY observed_at DESC, id DESC LIMIT 1)
        ) AS latest
      ) AS latest_price,
      (
        SELECT to_json(cheapest)
        FROM (${selectCheapestPrice(sql`TABLE current_prices`, scope.area?.center)}) AS cheapest
      ) AS cheapest_price
    FROM current_prices`);
  const viewer = { viewerId: scope.viewerId, near: scope.area?.center };
  return {
    storeCount: row.store_count,
    minCents: row.min_cents,
    maxCents: row.max_cents,
    medianCents: row.median_cents,
    boundaryPrices: row.boundary_prices ?? [],
    ...(row.latest_price && { latestPrice: mapPriceRow(row.latest_price, viewer) }),
    ...(row.cheapest_price && { cheapestPrice: mapPriceRow(row.cheapest_price, viewer) }),
  };
}

export function computePriceReport(database, scope) {
  return database.queryRow(sql`
    WITH reports AS MATERIALIZED (
      SELECT store_id, price_cents, observed_on FROM (${selectVisibleReports(scope)}) AS reports
    )
    SELECT count(*) AS "reportCount", count(DISTINCT store_id) AS "storeCount",
      min(price_cents) AS "minCents", max(price_cents) AS "maxCents",
      round(avg(price_cents)) AS "averageCents", ${MEDIAN_CENTS} AS "medianCents",
      (
        SELECT coalesce(json_agg(days ORDER BY day), '[]') FROM (
          SELECT observed_on AS day, ${MEDIAN_CENTS} AS "medianCents" FROM reports GROUP BY observed_on
        ) AS days
      ) AS "dailyMedians"
    FROM reports`);
}

/** Recomputes the stored lowest price and popularity. The caller holds the lock of each product. */
export async function refreshPriceStatistics(transaction, productIds) {
  await transaction.query(sql`
    WITH computed AS MATERIALIZED (
      SELECT products.id, lowest.price_cents, lowest.observed_on,
        floor(log(2, 1 + coalesce(lowest.store_count, 0)::numeric)) AS popularity
      FROM products LEFT JOIN LATERAL (
        SELECT price_cents, observed_on, count(*) OVER () AS store_count
        FROM (${selectCurrentProductPrices()}) AS current_prices
        ORDER BY price_cents, observed_on DESC LIMIT 1
      ) AS lowest ON true
      WHERE products.id = ANY(${productIds})
    ), updated_products AS (
      UPDATE products SET popularity = computed.popularity FROM computed
      WHERE products.id = computed.id AND products.popularity <> computed.popularity
    )
    INSERT INTO product_price_statistics (product_id, lowest_price_cents, lowest_observed_on)
    SELECT id, price_cents, observed_on FROM computed
    ON CONFLICT (product_id) DO UPDATE SET
      lowest_price_cents = excluded.lowest_price_cents,
      lowest_observed_on = excluded.lowest_observed_on`);
}

export async function listExpiredStatisticsProductIds(database, rowCount) {
  const rows = await database.query(sql`
    SELECT product_id FROM product_price_statistics
    WHERE lowest_observed_on < ${getWindowStartDay(CURRENT_PRICE_DAYS)} LIMIT ${inlineInteger(rowCount)}`);
  return rows.map((row) => row.product_id);
}

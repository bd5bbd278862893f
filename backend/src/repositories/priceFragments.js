import { CURRENT_PRICE_DAYS, PROMO_DAYS, getWindowStartDay } from "@cartellino/domain/priceAge";
import sql from "sql-template-tag";
import { includeIf, joinById } from "./sqlFragments.js";
import { mapStoreRow, selectDistanceTo, selectStoreIdsInArea } from "./storeFragments.js";

export const IS_AT_ACTIVE_STORE = sql`
  store_id NOT IN (SELECT id FROM stores WHERE status = 'hidden')`;

/** IS TRUE makes `storeIds` a hashed filter on a product's reports, never the driver of a join. */
export function matchStoreIds(storeIds) {
  return sql`(store_id IN (${storeIds})) IS TRUE`;
}

/**
 * Selects the reports that count for one viewer. Every list and statistic reads through it.
 * @param {object} scope
 * @param {string | import("sql-template-tag").Sql} scope.productId
 * @param {string | import("sql-template-tag").Sql} [scope.viewerId]
 * @param {number} [scope.days]
 * @param {{ center: { lat: number, lng: number }, radiusMeters: number }} [scope.area]
 */
export function selectVisibleReports({ productId, viewerId, days = CURRENT_PRICE_DAYS, area }) {
  return sql`
    SELECT id, store_id, price_cents, is_promo, observed_on, observed_at
    FROM price_reports
    WHERE product_id = ${productId}
      AND status = 'active'
      AND observed_on >= ${getWindowStartDay(days)}
      AND (NOT is_private OR user_id = ${viewerId})
      AND ${area ? matchStoreIds(selectStoreIdsInArea(area)) : IS_AT_ACTIVE_STORE}`;
}

/** Keeps the latest of `reports` for each store. */
export function selectLatestPerStore(reports) {
  return sql`
    SELECT DISTINCT ON (store_id) * FROM (${reports}) AS reports
    ORDER BY store_id, observed_at DESC, id DESC`;
}

/** Selects each store's latest report: with the default `scope.days`, its current price. */
export function selectStorePrices(scope) {
  return selectLatestPerStore(selectVisibleReports(scope));
}

/** A condition on a current price: recommendations ignore a promo that has probably ended. */
export function matchRecommendable() {
  return sql`(NOT is_promo OR observed_on >= ${getWindowStartDay(PROMO_DAYS)})`;
}

export const PRICE_COLUMNS = sql`
  price_reports.id, price_reports.product_id, price_reports.price_cents, price_reports.is_promo,
  price_reports.observed_on, price_reports.user_id, price_reports.local_id, price_reports.store_id,
  stores.chain, stores.name AS store_name, stores.address_text, stores.lat, stores.lng,
  (SELECT nickname FROM users WHERE users.id = price_reports.user_id) AS nickname`;

const JOIN_STORE = joinById(sql`stores`, sql`price_reports.store_id`);

export const PRICE_TABLES = sql`price_reports ${JOIN_STORE}`;

/** Names the query `reports` `page`, and joins the tables that `PRICE_COLUMNS` reads. */
export function joinPriceTables(reports) {
  return sql`(${reports}) AS page ${joinById(sql`price_reports`, sql`page.id`)} ${JOIN_STORE}`;
}

/** Selects `PRICE_COLUMNS` of the lowest recommendable of `currentPrices`; on a tie, the nearest. */
export function selectCheapestPrice(currentPrices, near) {
  const lowestPrices = sql`
    SELECT id FROM (${currentPrices}) AS prices WHERE ${matchRecommendable()}
    ORDER BY price_cents FETCH FIRST 1 ROW WITH TIES`;
  return sql`
    SELECT ${PRICE_COLUMNS} FROM ${joinPriceTables(lowestPrices)}
    ORDER BY ${includeIf(near, () => sql`${selectDistanceTo(near)},`)} observed_at DESC LIMIT 1`;
}

/** Converts a row of `PRICE_COLUMNS` to the `Price` schema. */
export function mapPriceRow(row, { viewerId, near } = {}) {
  return {
    id: row.id,
    productId: row.product_id,
    store: mapStoreRow(row, near),
    priceCents: row.price_cents,
    isPromo: row.is_promo,
    observedOn: row.observed_on,
    reporterNickname: row.nickname,
    localId: row.user_id === viewerId ? row.local_id : null,
  };
}

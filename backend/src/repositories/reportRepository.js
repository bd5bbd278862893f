import sql from "sql-template-tag";
import { PRICE_COLUMNS, PRICE_TABLES, mapPriceRow } from "./priceFragments.js";

/**
 * @typedef {object} Report a `price_reports` row as the write rules see it; never sent to a client
 * @property {string} id
 * @property {string} productId
 * @property {string} storeId
 * @property {string | null} userId
 * @property {string | null} localId
 * @property {number} priceCents
 * @property {boolean} isPrivate
 * @property {boolean} isDisputed
 * @property {Date} observedAt
 * @property {string} observedOn
 * @property {"active" | "flagged" | "hidden" | "superseded" | "withdrawn"} status
 */

const REPORT_COLUMNS = sql`
  id, product_id AS "productId", store_id AS "storeId", user_id AS "userId", local_id AS "localId",
  price_cents AS "priceCents", is_private AS "isPrivate", is_disputed AS "isDisputed",
  observed_at AS "observedAt", observed_on AS "observedOn", status`;

/** @returns {Promise<Report | undefined>} */
export function findReport(database, reportId) {
  return database.queryRow(sql`SELECT ${REPORT_COLUMNS} FROM price_reports WHERE id = ${reportId}`);
}

/** @returns {Promise<Report[]>} one user's reports for a product, store and day, newest first */
export function listDailyReports(database, { userId, productId, storeId, observedOn }) {
  return database.query(sql`
    SELECT ${REPORT_COLUMNS} FROM price_reports
    WHERE store_id = ${storeId} AND product_id = ${productId} AND observed_on = ${observedOn}
      AND user_id = ${userId}
    ORDER BY observed_at DESC, created_at DESC`);
}

export async function isPricedByOtherUser(database, { productId, userId }) {
  const { exists } = await database.queryRow(sql`
    SELECT EXISTS (
      SELECT FROM price_reports
      WHERE product_id = ${productId} AND status <> 'withdrawn' AND user_id IS DISTINCT FROM ${userId}
    )`);
  return exists;
}

export async function listStoreProductIds(database, storeId) {
  const rows = await database.query(sql`
    SELECT DISTINCT product_id FROM price_reports WHERE store_id = ${storeId}`);
  return rows.map((row) => row.product_id);
}

/** @returns the new report as a `Price` */
export async function insertReport(database, report) {
  const row = await database.queryRow(sql`
    WITH price_reports AS (
      INSERT INTO price_reports (
        product_id, store_id, user_id, local_id, price_cents, is_promo, is_private, observed_at, status
      ) VALUES (
        ${report.productId}, ${report.storeId}, ${report.userId}, ${report.localId},
        ${report.priceCents}, ${report.isPromo}, ${report.isPrivate}, ${report.observedAt},
        ${report.status}
      )
      RETURNING *
    )
    SELECT ${PRICE_COLUMNS} FROM ${PRICE_TABLES}`);
  return mapPriceRow(row, { viewerId: report.userId });
}

export async function updateReportStatus(database, reportId, status) {
  await database.query(sql`
    UPDATE price_reports SET
      status = ${status},
      is_disputed = ${status} IN ('flagged', 'hidden') OR (${status} = 'withdrawn' AND is_disputed)
    WHERE id = ${reportId}`);
}

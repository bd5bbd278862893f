import { getRomeDay } from "@cartellino/domain/day";
import sql from "sql-template-tag";
import {
  PRICE_COLUMNS,
  PRICE_TABLES,
  mapPriceRow,
  selectVisibleReports,
} from "./priceFragments.js";
import { MEDIAN_CENTS } from "./priceStatisticsRepository.js";
import { mapProductRow, selectProductColumns } from "./productFragments.js";
import { includeIf, inlineInteger, selectMicroseconds } from "./sqlFragments.js";
import { STORE_COLUMNS, mapStoreRow } from "./storeFragments.js";

// Each list has one row per target and is ordered by (priority, sort_value, target_id).
const TARGETS_BY_STATE = {
  open: sql`
    SELECT target_type, target_id, ${selectMicroseconds(sql`min(created_at)`)} AS sort_value,
      CASE
        WHEN target_type = 'price' AND (SELECT status FROM price_reports WHERE id = target_id) = 'flagged'
        THEN 0 ELSE 1
      END AS priority
    FROM flags WHERE state = 'open' GROUP BY target_type, target_id`,
  hidden: sql`
    SELECT target_type, target_id, -id AS sort_value, 0 AS priority
    FROM (
      SELECT DISTINCT ON (target_id, target_type) * FROM moderation_actions
      ORDER BY target_id, target_type, id DESC
    ) AS last_actions
    WHERE action = 'hide'
      AND NOT EXISTS (SELECT FROM price_reports WHERE id = target_id AND status = 'withdrawn')`,
};

const IS_SAME_TARGET = sql`(target_type, target_id) = (page.target_type, page.target_id)`;

function mapQueueRow(row) {
  const { price, product, store, last_action: lastAction } = row;
  return {
    id: row.flag_id,
    targetType: row.target_type,
    targetId: row.target_id,
    targetStatus: row[row.target_type].status,
    flagCount: row.reasons.length,
    reasons: [...new Set(row.reasons)].map((reason) => ({
      reason,
      flagCount: row.reasons.filter((otherReason) => otherReason === reason).length,
    })),
    notes: row.notes ?? [],
    flaggedOn: getRomeDay(row.flagged_at),
    ...(price && { price: mapPriceRow(price), medianCents: price.median_cents }),
    ...(product && { product: mapProductRow(product) }),
    ...(store && { store: mapStoreRow(store) }),
    ...(lastAction && { lastAction }),
  };
}

export async function listQueue(database, { state, after, rowCount }) {
  const productReports = selectVisibleReports({ productId: sql`target.product_id` });
  const rows = await database.query(sql`
    SELECT page.*, flag_summary.*, to_json(price) AS price,
      (
        SELECT to_json(product) FROM (
          SELECT ${selectProductColumns()}, status FROM products
          WHERE page.target_type <> 'store' AND id = coalesce(price.product_id, page.target_id)
        ) AS product
      ) AS product,
      (
        SELECT to_json(store) FROM (
          SELECT ${STORE_COLUMNS}, status FROM stores WHERE page.target_type = 'store' AND id = page.target_id
        ) AS store
      ) AS store,
      (
        SELECT json_build_object(
          'action', action, 'createdAt', created_at,
          'moderatorNickname', (SELECT nickname FROM users WHERE id = moderator_id)
        )
        FROM moderation_actions WHERE ${IS_SAME_TARGET} ORDER BY id DESC LIMIT 1
      ) AS last_action
    FROM (
      SELECT * FROM (${TARGETS_BY_STATE[state]}) AS targets
      ${includeIf(
        after,
        () => sql`
          WHERE (priority, sort_value, target_id) > (${after.priority}::bigint, ${after.value}, ${after.id})`,
      )}
      ORDER BY priority, sort_value, target_id LIMIT ${inlineInteger(rowCount)}
    ) AS page
    CROSS JOIN LATERAL (
      SELECT (array_agg(id ORDER BY created_at))[1] AS flag_id, min(created_at) AS flagged_at,
        array_agg(reason ORDER BY created_at) AS reasons,
        (array_agg(note ORDER BY created_at DESC) FILTER (WHERE note IS NOT NULL))[1:5] AS notes
      FROM flags WHERE ${IS_SAME_TARGET} AND (state = 'open' OR ${state} = 'hidden')
    ) AS flag_summary
    LEFT JOIN LATERAL (
      SELECT *, (SELECT ${MEDIAN_CENTS} FROM (${productReports}) AS reports) AS median_cents
      FROM (
        SELECT ${PRICE_COLUMNS}, price_reports.status FROM ${PRICE_TABLES}
        WHERE page.target_type = 'price' AND price_reports.id = page.target_id
      ) AS target
    ) AS price ON true
    ORDER BY priority, sort_value, target_id`);
  return rows.map((row) => ({
    item: mapQueueRow(row),
    sortKey: { priority: row.priority, value: row.sort_value, id: row.target_id },
  }));
}

export async function countOpenTargets(database) {
  const { count } = await database.queryRow(sql`
    SELECT count(DISTINCT target_id) FROM flags WHERE state = 'open'`);
  return count;
}

export async function insertAction(database, { moderatorId, action, target, mergedInto }) {
  await database.query(sql`
    INSERT INTO moderation_actions (moderator_id, action, target_type, target_id, merged_into)
    VALUES (${moderatorId}, ${action}, ${target.targetType}, ${target.targetId}, ${mergedInto})`);
}

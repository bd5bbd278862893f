import sql from "sql-template-tag";
import { IS_AT_ACTIVE_STORE } from "./priceFragments.js";
import { IS_LISTED } from "./productFragments.js";

/** @returns {Promise<string>} the id of the new or existing user; `nickname` is for a new one */
export async function upsertUser(database, { provider, subject, nickname }) {
  const { id } = await database.queryRow(sql`
    INSERT INTO users (auth_provider, auth_subject, nickname)
    VALUES (${provider}, ${subject}, ${nickname})
    ON CONFLICT (auth_provider, auth_subject) DO UPDATE SET nickname = users.nickname
    RETURNING id`);
  return id;
}

export function findProfile(database, userId) {
  return database.queryRow(sql`
    SELECT id, nickname, role,
      price_count AS "priceCount", product_count AS "productCount", store_count AS "storeCount",
      price_count + product_count + store_count AS "contributionCount"
    FROM users,
      LATERAL (
        SELECT count(*) AS price_count FROM price_reports
        WHERE user_id = users.id AND status = 'active' AND NOT is_private AND ${IS_AT_ACTIVE_STORE}
          AND product_id NOT IN (SELECT id FROM products WHERE status = 'hidden')
      ) AS own_prices,
      LATERAL (
        SELECT count(*) AS product_count FROM products WHERE owner_id = users.id AND ${IS_LISTED}
      ) AS own_products,
      LATERAL (
        SELECT count(*) AS store_count FROM stores WHERE created_by = users.id AND status = 'active'
      ) AS own_stores
    WHERE id = ${userId}`);
}

export function listUsersByIdOrNickname(database, identifier) {
  return database.query(sql`
    SELECT id, nickname, created_at AS "createdAt" FROM users
    WHERE id::text = lower(${identifier}) OR nickname = ${identifier} ORDER BY created_at`);
}

export async function updateNickname(database, userId, nickname) {
  await database.query(sql`UPDATE users SET nickname = ${nickname} WHERE id = ${userId}`);
}

export async function updateRole(database, userId, role) {
  await database.query(sql`UPDATE users SET role = ${role} WHERE id = ${userId}`);
}

/** Blocks every insert that references the user until the transaction ends. */
export async function lockUser(transaction, userId) {
  await transaction.query(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
}

/** Deletes the user and their private rows. The foreign keys delete or anonymise the rest. */
export async function deleteUser(transaction, userId) {
  await transaction.query(sql`DELETE FROM price_reports WHERE user_id = ${userId} AND is_private`);
  await transaction.query(sql`
    DELETE FROM products WHERE owner_id = ${userId} AND visibility = 'personal'`);
  await transaction.query(sql`
    UPDATE price_reports SET user_id = NULL, local_id = NULL WHERE user_id = ${userId}`);
  await transaction.query(
    sql`UPDATE flags SET user_id = NULL, note = NULL WHERE user_id = ${userId}`,
  );
  await transaction.query(sql`DELETE FROM users WHERE id = ${userId}`);
}

import sql from "sql-template-tag";
import { includeIf } from "./sqlFragments.js";

/** @returns {Promise<boolean>} false when the nonce has been used before */
export async function consumeNonce(database, { nonceHash, expiresAt }) {
  const rows = await database.query(sql`
    INSERT INTO used_nonces (nonce_hash, expires_at) VALUES (${nonceHash}, ${expiresAt})
    ON CONFLICT DO NOTHING RETURNING 1`);
  return rows.length > 0;
}

export async function deleteExpiredNonces(database) {
  await database.query(sql`DELETE FROM used_nonces WHERE expires_at < now() - interval '1 hour'`);
}

export async function insertSession(transaction, { tokenHash, userId, device }) {
  await transaction.query(sql`
    INSERT INTO devices (user_id, id, platform, name)
    VALUES (${userId}, ${device.id}, ${device.platform}, ${device.name})
    ON CONFLICT (user_id, id)
    DO UPDATE SET platform = excluded.platform, name = excluded.name, last_seen_at = now()`);
  await transaction.query(sql`
    INSERT INTO sessions (token_hash, user_id, device_id) VALUES (${tokenHash}, ${userId}, ${device.id})`);
}

export function findSessionUser(database, tokenHash) {
  return database.queryRow(sql`
    SELECT users.id, users.role, devices.id AS "deviceId",
      devices.last_seen_at < now() - interval '1 hour' AS "isLastSeenStale"
    FROM sessions
    JOIN devices ON (devices.user_id, devices.id) = (sessions.user_id, sessions.device_id)
    JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ${tokenHash}`);
}

export async function updateLastSeen(database, { userId, deviceId }) {
  await database.query(sql`
    UPDATE devices SET last_seen_at = now() WHERE user_id = ${userId} AND id = ${deviceId}`);
}

export function listDevices(database, { userId, currentDeviceId }) {
  return database.query(sql`
    SELECT id, platform, name, last_seen_at AS "lastSeenAt", id = ${currentDeviceId} AS "isCurrent"
    FROM devices WHERE user_id = ${userId} ORDER BY "isCurrent" DESC, last_seen_at DESC`);
}

/**
 * Deletes one device of the user, or all of them when `deviceId` is undefined.
 * @returns {Promise<Buffer[]>} the token hashes of the sessions that ended
 */
export async function deleteDevices(transaction, { userId, deviceId }) {
  const rows = await transaction.query(sql`
    WITH deleted_devices AS (
      DELETE FROM devices
      WHERE user_id = ${userId} ${includeIf(deviceId, () => sql`AND id = ${deviceId}`)}
      RETURNING user_id, id AS device_id
    )
    SELECT token_hash FROM sessions JOIN deleted_devices USING (user_id, device_id)`);
  return rows.map((row) => row.token_hash);
}

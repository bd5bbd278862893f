import sql from "sql-template-tag";

const FLAG_COLUMNS = sql`id, target_type AS "targetType", target_id AS "targetId", reason, note, state`;

function matchOpenFlags({ targetType, targetId }) {
  return sql`target_type = ${targetType} AND target_id = ${targetId} AND state = 'open'`;
}

export function findFlag(database, flagId) {
  return database.queryRow(sql`SELECT ${FLAG_COLUMNS} FROM flags WHERE id = ${flagId}`);
}

export function findOpenFlag(database, target, userId) {
  return database.queryRow(sql`
    SELECT ${FLAG_COLUMNS} FROM flags WHERE ${matchOpenFlags(target)} AND user_id = ${userId}`);
}

/** @returns the new flag, or undefined when the user has an open flag on the target */
export function insertFlag(database, { targetType, targetId, userId, reason, note }) {
  return database.queryRow(sql`
    INSERT INTO flags (target_type, target_id, user_id, reason, note)
    VALUES (${targetType}, ${targetId}, ${userId}, ${reason}, ${note})
    ON CONFLICT DO NOTHING RETURNING ${FLAG_COLUMNS}`);
}

/** Deleted accounts do not count, so signing up again gives nobody a second flag. */
export async function countFlaggingUsers(database, target) {
  const { count } = await database.queryRow(sql`
    SELECT count(user_id) FROM flags WHERE ${matchOpenFlags(target)}`);
  return count;
}

export async function resolveFlags(database, target) {
  await database.query(sql`UPDATE flags SET state = 'resolved' WHERE ${matchOpenFlags(target)}`);
}

/**
 * Limits a client's timestamp to the present, so that a fast clock cannot win later conflicts.
 * @param {string} [timestamp] ISO 8601; defaults to `now`
 * @returns {Date}
 */
export function clampToNow(timestamp, now = new Date()) {
  const instant = new Date(timestamp ?? now);
  return instant < now ? instant : now;
}

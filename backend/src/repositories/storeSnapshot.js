import sql from "sql-template-tag";

/**
 * Returns a loader that keeps the result of `readSnapshot(database)`, a query over all stores, in
 * memory. It reads again whenever `store_revision` has changed, so the result is never stale.
 */
export function createSnapshotLoader(readSnapshot) {
  const snapshotsByDatabase = new WeakMap();
  return async function loadSnapshot(database) {
    const { revision } = await database.queryRow(sql`SELECT revision FROM store_revision`);
    if (snapshotsByDatabase.get(database)?.revision !== revision) {
      const result = readSnapshot(database);
      snapshotsByDatabase.set(database, { revision, result });
      result.catch(() => snapshotsByDatabase.delete(database));
    }
    return snapshotsByDatabase.get(database).result;
  };
}

import path from "node:path";
import { runner } from "node-pg-migrate";
import { runWithClient } from "./directClient.js";

/** @returns {Promise<string[]>} the names of the migrations that were applied */
export async function applyMigrations(databaseUrl, maxCount = Infinity) {
  const migrations = await runWithClient(databaseUrl, (client) =>
    runner({
      dbClient: client,
      dir: path.join(import.meta.dirname, "../../migrations"),
      direction: "up",
      count: maxCount,
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      log: () => {},
    }),
  );
  return migrations.map(({ name }) => name);
}

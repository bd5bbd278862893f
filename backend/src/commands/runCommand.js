import path from "node:path";
import { createDatabase } from "../database/database.js";
import { applyMigrations } from "../database/migrations.js";
import { UsageError } from "../errors/usageError.js";
import { createLogger } from "../logger.js";
import { loadEnvironment, parseSettings } from "../settings.js";

const COMMAND_QUERY_TIMEOUT_MS = 10 * 60 * 1000;

/** Runs an entry point. A mistake in its use is printed as one message, with exit code 1. */
export async function runCommand(runMain) {
  try {
    await runMain();
  } catch (error) {
    const isUsageError =
      error instanceof UsageError || /^(ERR_PARSE_ARGS|EADDRINUSE)/.test(error.code);
    console.error(isUsageError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `runStatements` with the settings and the migrated database of `DATABASE_URL`. */
export async function runWithDatabase(runStatements) {
  const settings = parseSettings(loadEnvironment());
  await applyMigrations(settings.databaseUrl);
  const database = createDatabase(
    { ...settings, queryTimeoutMs: COMMAND_QUERY_TIMEOUT_MS },
    createLogger("warn"),
  );
  try {
    await runStatements({ settings, database });
  } finally {
    await database.close();
  }
}

/** Resolves a path argument from where the user typed it: `npm --prefix` changes the directory. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

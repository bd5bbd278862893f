import pg from "pg";
import { runWithClient } from "./directClient.js";

const UNKNOWN_DATABASE = "3D000";

export function replaceDatabaseName(databaseUrl, databaseName) {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)(\/[^?]*)?/, `$1/${databaseName}`);
}

function runOnServer(databaseUrl, buildStatement) {
  const name = pg.escapeIdentifier(new pg.Client(databaseUrl).database);
  return runWithClient(replaceDatabaseName(databaseUrl, "postgres"), (client) =>
    client.query(buildStatement(name)),
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, () => {});
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE) throw error;
    await runOnServer(
      databaseUrl,
      (name) => `CREATE DATABASE ${name} ENCODING UTF8 TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseUrl) {
  await runOnServer(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

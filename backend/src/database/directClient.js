import pg from "pg";
import { UsageError } from "../errors/usageError.js";

/** Calls `runStatements` with a connection of its own, outside the pool and its timeouts. */
export async function runWithClient(databaseUrl, runStatements) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error) => {
    throw new UsageError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        "Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/cartellino.",
      { cause: error },
    );
  });
  try {
    return await runStatements(client);
  } finally {
    await client.end();
  }
}

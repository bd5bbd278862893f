import sql from "sql-template-tag";

const CHANNEL = "cartellino_events";

/** Sends `events` to every instance when the transaction commits. */
export async function publishEvents(transaction, events) {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await transaction.query(sql`
    SELECT count(pg_notify(${CHANNEL}, payload)) FROM unnest(${payloads}::text[]) AS payload`);
}

/**
 * Starts listening, or does nothing on a `client` that already listens.
 * @param {import("pg").Client} client a connection outside the pool
 */
export async function listenForEvents(client) {
  await client.query(`LISTEN ${CHANNEL}`);
}

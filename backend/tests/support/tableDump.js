import sql, { raw } from "sql-template-tag";
import { database } from "./testServer.js";

export async function dumpAllTables() {
  const tables = await database.query(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const dumps = await Promise.all(
    tables.map(({ tablename }) =>
      database.query(sql`SELECT to_json(stored_row) FROM ${raw(tablename)} AS stored_row`),
    ),
  );
  return JSON.stringify(dumps);
}

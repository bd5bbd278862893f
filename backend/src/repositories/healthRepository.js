import sql from "sql-template-tag";

export async function pingDatabase(database) {
  await database.query(sql`SELECT 1`);
}

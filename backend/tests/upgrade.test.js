import assert from "node:assert/strict";
import { test } from "node:test";
import { runWithClient } from "../src/database/directClient.js";
import { applyMigrations } from "../src/database/migrations.js";
import { createTemporaryDatabase } from "./support/temporaryResources.js";

const RELEASE_1_0_MIGRATION_COUNT = 10;

test("a price stored by release 1.0.0 is unchanged after the later migrations", async () => {
  const databaseUrl = await createTemporaryDatabase();
  const queryRows = async (text) =>
    (await runWithClient(databaseUrl, (client) => client.query(text))).rows;
  await applyMigrations(databaseUrl, RELEASE_1_0_MIGRATION_COUNT);
  const storedRows = await queryRows(`
    WITH product AS (
      INSERT INTO products (name, category_id, unit, net_quantity)
      VALUES ('Spaghetti', 'dry-pasta', 'g', 500) RETURNING id
    ), store AS (
      INSERT INTO stores (chain, name, address_text, lat, lng)
      VALUES ('Coop', 'Coop', 'Via Roma 1', 45, 9) RETURNING id
    )
    INSERT INTO price_reports (product_id, store_id, price_cents, observed_at)
    SELECT product.id, store.id, 129, now() FROM product, store RETURNING *`);

  await applyMigrations(databaseUrl);

  assert.deepEqual(await queryRows("TABLE price_reports"), storedRows);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import sql from "sql-template-tag";
import {
  assertError,
  createPrice,
  createPriceFixtures,
  createProduct,
  createStore,
  getPastTimestamp,
  hideTarget,
  listIds,
  moveNorth,
} from "./support/fixtures.js";
import { database, guest, signIn } from "./support/testServer.js";

const ITALY = "35,6,48,19";
const user = await signIn();
const popularProduct = await createProduct(user);
await database.query(sql`
  INSERT INTO stores (chain, name, address_text, lat, lng)
  SELECT 'Coop', 'Coop', '', 37 + index % 140 * 0.05, 10 + index / 140 * 0.05 FROM generate_series(1, 19000) AS index`);
await database.query(sql`
  INSERT INTO price_reports (product_id, store_id, price_cents, observed_at)
  SELECT ${popularProduct.id}, id, 99 + row_number() OVER (ORDER BY id), now() FROM stores ORDER BY id LIMIT 5000`);
await database.query(sql`ANALYZE`);

const getMarkers = (query) => guest.get("/map/markers").query(query).expect(200);
const sumStoreCounts = (markers) => markers.reduce((sum, { storeCount }) => sum + storeCount, 0);

for (const bounds of [
  "-90,-180,90,180",
  ITALY,
  "40,12,42,13.5",
  "41,12,41.4,12.3",
  "41,12,41.1,12.1",
]) {
  for (const productId of [undefined, popularProduct.id]) {
    test(`bounds ${bounds} ${productId ? "with" : "without"} a product stay within 150 markers and 100 KB`, async () => {
      const { body, text } = await getMarkers({ bounds, productId });

      assert.ok(body.markers.length <= 150 && Buffer.byteLength(text) <= 100_000);
    });
  }
}

test("the markers of the whole country stand for every store", async () => {
  const { body } = await getMarkers({ bounds: "35,6,44.5,19" });

  assert.equal(sumStoreCounts(body.markers), 19_000);
});

test("the markers of a product stand for every priced store", async () => {
  const { markers } = (await getMarkers({ bounds: ITALY, productId: popularProduct.id })).body;

  assert.equal(sumStoreCounts(markers), 5000);
});

test("a group of priced stores shows its lowest price", async () => {
  const { markers } = (await getMarkers({ bounds: ITALY, productId: popularProduct.id })).body;

  assert.equal(Math.min(...markers.map(({ price }) => price.priceCents)), 100);
});

test("a pin shows its store's latest price", async () => {
  const { product, store } = await createPriceFixtures();
  await createPrice(user, { product, store, priceCents: 100, observedAt: getPastTimestamp(3) });
  await createPrice(user, { product, store, priceCents: 150 });

  const { markers } = (await getMarkers({ bounds: ITALY, productId: product.id })).body;

  assert.deepEqual(
    markers.map(({ price }) => price.priceCents),
    [150],
  );
});

test("a few neighbouring stores keep a pin each at any zoom", async () => {
  const { product, store } = await createPriceFixtures();
  for (const priceCents of [100, 150, 200]) {
    await createPrice(user, {
      product,
      priceCents,
      store: await createStore(user, moveNorth(store, priceCents * 2)),
    });
  }

  const { markers } = (await getMarkers({ bounds: ITALY, productId: product.id })).body;

  assert.deepEqual(markers.map(({ price }) => price.priceCents).sort(), [100, 150, 200]);
});

test("inverted bounds are refused", async () => {
  assertError(
    await guest.get("/map/markers?bounds=46,9,45,10"),
    400,
    "validation_failed",
    "bounds",
  );
});

const listMarkerIds = async (bounds) => listIds((await getMarkers({ bounds })).body.markers);

test("a store is on the map as soon as it is created", async () => {
  const bounds = "45.9,11,46.1,11.2";
  await listMarkerIds(bounds);

  const store = await createStore(user, { lat: 46, lng: 11.1 });

  assert.deepEqual(await listMarkerIds(bounds), [store.id]);
});

test("a store is off the map as soon as it is hidden", async () => {
  const bounds = "45.9,12,46.1,12.2";
  const store = await createStore(user, { lat: 46, lng: 12.1 });
  await listMarkerIds(bounds);

  await hideTarget("store", store);

  assert.deepEqual(await listMarkerIds(bounds), []);
});

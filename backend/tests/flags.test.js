import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  createPrice,
  createPriceFixtures,
  flagPrice,
  getBody,
  getPastTimestamp,
  getSummary,
  listPriceCents,
  postFlag,
  postPrice,
} from "./support/fixtures.js";
import { followTopic } from "./support/liveClient.js";
import { guest, signIn } from "./support/testServer.js";

async function createFlaggablePrice() {
  const fixtures = await createPriceFixtures();
  const { user, product, store } = fixtures;
  return { ...fixtures, price: await createPrice(user, { product, store, priceCents: 999 }) };
}

test("two flags leave a price in place", async () => {
  const { product, price } = await createFlaggablePrice();

  await flagPrice(price, 2);

  assert.deepEqual(await listPriceCents(product), [999]);
});

test("three flags take a price out of every bar, list, statistic and pin", async () => {
  const { user, product, store, price } = await createFlaggablePrice();
  await createPrice(user, { product, store, priceCents: 1200, observedAt: getPastTimestamp(2) });

  await flagPrice(price, 3);

  const path = `/products/${product.id}`;
  const shownCents = [
    (await getSummary(product)).minCents,
    ...(await listPriceCents(product)),
    (await getBody(guest, path)).lowestPriceCents,
    (await getBody(guest, `${path}/price-report`)).minCents,
    (await getBody(guest, `${path}/store-prices`)).items[0].priceCents,
    (await getBody(guest, "/map/markers", { bounds: "35,6,48,19", productId: product.id }))
      .markers[0].price.priceCents,
  ];
  assert.deepEqual(shownCents, Array(6).fill(1200));
});

test("flags that arrive together remove the price exactly once", async () => {
  const { user, product, price } = await createFlaggablePrice();
  const client = await followTopic(`product:${product.id}`);

  await flagPrice(price, 6);

  await createPrice(user, { product });
  assert.deepEqual(
    [(await client.readMessage()).type, (await client.readMessage()).type],
    ["price.removed", "price.created"],
  );
});

test("one user's repeated flags count once", async () => {
  const { product, price } = await createFlaggablePrice();
  const user = await signIn();

  const responses = await Promise.all([1, 2, 3].map(() => postFlag(user, "price", price)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.deepEqual(await listPriceCents(product), [999]);
});

test("flags of deleted accounts do not count", async () => {
  const { product, price } = await createFlaggablePrice();
  const user = await signIn();
  await postFlag(user, "price", price).expect(201);
  await user.delete("/me").expect(204);

  await flagPrice(price, 2);

  assert.deepEqual(await listPriceCents(product), [999]);
});

test("an author cannot flag their own price", async () => {
  const { user, price } = await createFlaggablePrice();

  assertError(await postFlag(user, "price", price), 403, "own_price_flag");
});

test("a note over 200 characters is refused", async () => {
  const { user, store } = await createPriceFixtures();

  assertError(
    await postFlag(user, "store", store, { note: "a".repeat(201) }),
    400,
    "validation_failed",
    "note",
  );
});

test("the author cannot repeat a flagged amount on the same day, even after withdrawing it", async () => {
  const { user, product, store, price } = await createFlaggablePrice();
  await flagPrice(price, 3);
  await user.delete(`/prices/${price.id}`).expect(204);

  assertError(
    await postPrice(user, { product, store, priceCents: 999 }),
    409,
    "price_under_review",
    "priceCents",
  );
});

test("the author can correct a flagged price on the same day", async () => {
  const { user, product, store, price } = await createFlaggablePrice();
  await flagPrice(price, 3);

  await createPrice(user, { product, store, priceCents: 99 });

  assert.deepEqual(await listPriceCents(product), [99]);
});

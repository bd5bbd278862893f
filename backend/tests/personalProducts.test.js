import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  createPrice,
  createProduct,
  createStore,
  generateBarcode,
  getBody,
  getPastTimestamp,
  listAllItems,
  listIds,
  listPriceCents,
  postFlag,
  postPrice,
  putProduct,
  uploadPhoto,
} from "./support/fixtures.js";
import { openSocket } from "./support/liveClient.js";
import { guest, signIn, signInModerator } from "./support/testServer.js";

const owner = await signIn();
const store = await createStore(owner);
const createPersonalProduct = (fields) =>
  createProduct(owner, { visibility: "personal", ...fields });

const secret = await createPersonalProduct({
  name: "Focaccia segreta",
  barcode: generateBarcode(),
  photoKey: await uploadPhoto(owner),
});
const secretPrice = await createPrice(owner, { product: secret, store });

const REQUESTS = {
  id: (client) => client.get(`/products/${secret.id}`),
  edit: (client) => putProduct(client, secret, { name: "Altro" }),
  deletion: (client) => client.delete(`/products/${secret.id}`),
  lookup: (client) => client.get(`/lookup/${secret.barcode}`),
  prices: (client) => client.get(`/products/${secret.id}/prices`),
  summary: (client) => client.get(`/products/${secret.id}/price-summary`),
  report: (client) => client.get(`/products/${secret.id}/price-report`),
  "store prices": (client) => client.get(`/products/${secret.id}/store-prices`),
  alternatives: (client) => client.get(`/products/${secret.id}/alternatives?near=45,9`),
  map: (client) => client.get(`/map/markers?bounds=35,6,48,19&productId=${secret.id}`),
  "new price": (client) => postPrice(client, { product: secret, store }),
  "product flag": (client) => postFlag(client, "product", secret),
  "price flag": (client) => postFlag(client, "price", secretPrice),
  favourite: (client) => client.put(`/favourites/${secret.id}`),
  "shopping list": (client) => client.put(`/shopping-list/items/${secret.id}`).send({}),
  photo: (client) => client.get(`/media/${secret.photoKey}`),
};

for (const [name, sendRequest] of Object.entries(REQUESTS)) {
  test(`a personal product does not exist for others, moderators included: ${name}`, async () => {
    const responses = [
      await sendRequest(await signIn()),
      await sendRequest(await signInModerator()),
    ];

    assert.deepEqual(
      responses.map(({ status }) => status),
      [404, 404],
    );
  });
}

for (const q of ["focaccia segreta", "focacia", secret.barcode]) {
  test(`searching "${q}" reveals no personal product, even to its owner`, async () => {
    assert.deepEqual(await getBody(owner, "/products/search", { q }), {
      items: [],
      nextCursor: null,
      correctedQuery: null,
      references: [],
    });
  });
}

test("others cannot follow the live topic of a personal product", async () => {
  const client = await openSocket({ token: (await signIn()).token });

  assert.equal((await client.subscribe(`product:${secret.id}`)).code, "product_not_found");
});

test("only the owner finds a personal product by barcode", async () => {
  const findIds = async (client) =>
    listIds((await getBody(client, "/products", { barcode: secret.barcode })).items);

  assert.deepEqual([await findIds(owner), await findIds(await signIn())], [[secret.id], []]);
});

test("a public product takes over the barcode of a personal one", async () => {
  const { barcode } = await createPersonalProduct({ barcode: generateBarcode() });

  const publicProduct = await createProduct(await signIn(), { barcode });

  assert.deepEqual((await getBody(owner, "/products", { barcode })).items, [publicProduct]);
});

test("a personal product's photo is served as private", async () => {
  assert.match(
    (await owner.get(`/media/${secret.photoKey}`).expect(200)).headers["cache-control"],
    /^private/,
  );
});

test("the owner lists personal products with their lowest price, newest first", async () => {
  const user = await signIn();
  for (const priceCents of [100, 200, 300]) {
    await createPrice(user, {
      product: await createProduct(user, { visibility: "personal" }),
      store,
      priceCents,
    });
  }

  assert.deepEqual(
    (await listAllItems(user, "/me/products")).map(({ lowestPriceCents }) => lowestPriceCents),
    [300, 200, 100],
  );
});

test("a product that is made public can be searched", async () => {
  const product = await createPersonalProduct({ name: "Schiacciata" });

  await putProduct(owner, product, { visibility: "public" }).expect(200);

  assert.deepEqual(listIds(await listAllItems(guest, "/products/search", { q: "schiaciata" })), [
    product.id,
  ]);
});

test("a product with a conflicting barcode cannot be made public", async () => {
  const product = await createPersonalProduct({ barcode: generateBarcode() });
  await createProduct(await signIn(), { barcode: product.barcode });

  assertError(await putProduct(owner, product, { visibility: "public" }), 409, "barcode_taken");
});

test("prices saved while a product was personal stay private after publication", async () => {
  const product = await createPersonalProduct();
  await createPrice(owner, { product, store });

  await putProduct(owner, product, { visibility: "public" }).expect(200);

  assert.deepEqual(
    [await listPriceCents(product, owner), await listPriceCents(product)],
    [[129], []],
  );
  assert.equal((await getBody(guest, `/products/${product.id}`)).lowestPriceCents, null);
});

test("an edit made earlier on an offline device loses to a later one", async () => {
  const product = await createPersonalProduct({ updatedAt: getPastTimestamp(3) });
  await putProduct(owner, product, { name: "Later", updatedAt: getPastTimestamp(1) }).expect(200);

  const response = await putProduct(owner, product, {
    name: "Earlier",
    updatedAt: getPastTimestamp(2),
  });

  assert.equal(response.body.name, "Later");
});

test("an edit made before a deletion cannot bring the product back", async () => {
  const product = await createPersonalProduct({ updatedAt: getPastTimestamp(3) });
  await owner.delete(`/products/${product.id}`).expect(204);

  assertError(
    await putProduct(owner, product, { updatedAt: getPastTimestamp(1) }),
    404,
    "product_not_found",
  );
});

test("a retried create cannot bring a deleted product back", async () => {
  const product = await createPersonalProduct();
  await owner.delete(`/products/${product.id}`).expect(204);

  assertError(await owner.post("/products").send(product), 404, "product_not_found");
});

test("an edit made after a deletion restores the product with its prices", async () => {
  const product = await createPersonalProduct({ updatedAt: getPastTimestamp(3) });
  await createPrice(owner, { product, store });
  await owner
    .delete(`/products/${product.id}`)
    .query({ updatedAt: getPastTimestamp(2) })
    .expect(204);

  await putProduct(owner, product, { updatedAt: getPastTimestamp(1) }).expect(200);

  assert.deepEqual(await listPriceCents(product, owner), [129]);
});

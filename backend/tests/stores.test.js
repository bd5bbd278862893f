import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  buildStoreInput,
  createStore,
  formatNear,
  generatePosition,
  getBody,
  listAllItems,
  listIds,
  moveNorth,
} from "./support/fixtures.js";
import { guest, signIn } from "./support/testServer.js";

const user = await signIn();
const postStore = (fields) => user.post("/stores").send(buildStoreInput(fields));

test("stores are listed nearest first with their distance", async () => {
  const position = generatePosition();
  for (const meters of [900, 100, 400]) await createStore(user, moveNorth(position, meters));

  const stores = await listAllItems(guest, "/stores", { near: formatNear(position) });

  assert.deepEqual(
    stores.slice(0, 3).map(({ distanceMeters }) => distanceMeters),
    [100, 400, 900],
  );
});

test("store search ignores case, accents and word order, and matches prefixes", async () => {
  const store = await createStore(user, {
    chain: "Decò",
    name: "Decò",
    addressText: "Via Università 3, Forlì",
  });

  assert.deepEqual(await listAllItems(guest, "/stores", { q: "FORLI deco univ" }), [store]);
});

test("a store of the same chain within 50 m is offered, even after confirmation", async () => {
  const existing = await createStore(user, { chain: "Conad" });

  const response = await postStore({
    ...moveNorth(existing, 20),
    chain: "CONAD",
    isDistinctStore: true,
  });

  assertError(response, 409, "duplicate_store");
  assert.deepEqual(
    [listIds(response.body.candidates), response.body.canConfirmDistinct],
    [[existing.id], false],
  );
});

test("a store of another chain within 50 m needs confirmation", async () => {
  const fields = { ...moveNorth(await createStore(user), 30), chain: "Lidl" };

  assert.equal((await postStore(fields).expect(409)).body.canConfirmDistinct, true);
  assert.equal((await postStore({ ...fields, isDistinctStore: true })).status, 201);
});

test("a store of the same chain 60 m away is accepted", async () => {
  assert.equal((await postStore(moveNorth(await createStore(user), 60))).status, 201);
});

test("of parallel stores at one position, one is created", async () => {
  const position = generatePosition();

  const responses = await Promise.all([1, 2, 3].map(() => postStore(position)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
});

test("a retried create returns the store", async () => {
  const store = await createStore(user);

  assert.deepEqual((await postStore(store).expect(200)).body, store);
});

for (const [name, lat, lng] of [
  ["Lampedusa", 35.5024, 12.6093],
  ["Livigno", 46.5386, 10.1357],
  ["Campione d'Italia", 45.9686, 8.9711],
]) {
  test(`a store in ${name} is accepted`, async () => {
    assert.equal((await postStore({ lat, lng })).status, 201);
  });
}

for (const [name, lat, lng] of [
  ["San Marino", 43.9356, 12.4473],
  ["Vatican City", 41.9029, 12.4534],
  ["Chiasso", 45.8353, 9.0281],
]) {
  test(`a store in ${name} is refused`, async () => {
    assertError(await postStore({ lat, lng }), 422, "store_outside_italy");
  });
}

test("chain suggestions merge spellings and put the largest chain first", async () => {
  for (const chain of ["Eurospar", "Eurospin", "EUROSPIN", "Eurospin"]) {
    await createStore(user, { chain });
  }

  assert.deepEqual((await getBody(guest, "/chains", { q: "euro" })).items, [
    "Eurospin",
    "Eurospar",
  ]);
});

test("a new chain is suggested at once, whatever its apostrophes and accents", async () => {
  await getBody(guest, "/chains", { q: "dipiu" });

  await createStore(user, { chain: "Di’Più" });

  assert.deepEqual((await getBody(guest, "/chains", { q: "dipiu" })).items, ["Di’Più"]);
});

test("a store is found behind many that are nearer and earlier by name", async () => {
  const position = generatePosition();
  for (let index = 0; index < 35; index += 1) {
    await createStore(user, moveNorth(position, 60 * index));
  }
  const store = await createStore(user, { name: "Zuccotti", ...moveNorth(position, 3000) });

  for (const near of [formatNear(position), undefined]) {
    const { items } = await getBody(guest, "/stores", { q: "zucc", near, limit: 1 });

    assert.deepEqual(listIds(items), [store.id]);
  }
});

test("without a position, names that start with the text come before other matches", async () => {
  await createStore(user, { name: "Aldi", addressText: "Via Tiglio 1" });
  await createStore(user, { name: "Unes", addressText: "Via Tiglio 2" });
  await createStore(user, { name: "Tigros" });

  const stores = await listAllItems(guest, "/stores", { q: "tig" });

  assert.deepEqual(
    stores.map(({ name }) => name),
    ["Tigros", "Unes", "Aldi"],
  );
});

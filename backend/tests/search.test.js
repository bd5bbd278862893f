import assert from "node:assert/strict";
import { test } from "node:test";
import { upsertReferences } from "../src/repositories/importRepository.js";
import {
  assertError,
  createPrice,
  createProduct,
  generateBarcode,
  getBody,
  listAllItems,
  listIds,
} from "./support/fixtures.js";
import { database, guest, signIn } from "./support/testServer.js";

const user = await signIn();
for (const [name, brand, categoryId, barcode] of [
  ["Caffè macinato", "Torrefazione Sole", "coffee", "8001234567897"],
  ["Olio extravergine d'oliva", "Frantoio Selva", "oil-vinegar"],
  ["Passata di pomodoro", "Orto Rosso", "tomatoes"],
  ["Succo di pomodoro", "Orto Rosso", "juices"],
  ["Mozzarella", "Caseificio Luna", "cheese"],
  ["Corn flakes", "Morning’s", "cereals", "884912129741"],
  ["Shortbread", "McLeods", "biscuits"],
]) {
  await createProduct(user, { name, brand, categoryId, barcode });
}

const searchProducts = (query) => getBody(guest, "/products/search", query);
const searchNames = async (query) =>
  (await listAllItems(guest, "/products/search", query)).map(({ name }) => name);

for (const [expectedName, texts] of Object.entries({
  "Caffè macinato": [
    "caffe",
    "CAFFE'",
    "caffe\u0300",
    "macinato caffè",
    "sole mac",
    "caffè macinato 250g",
    "macinato di caffè",
    "8001234567897",
    "8 001234",
  ],
  "Olio extravergine d'oliva": ["d’oliva", "d'oliva", "doliva"],
  "Passata di pomodoro": ["passata pomodoro", "pasata pomodro"],
  Mozzarella: ["mozarella", "mozarela", "mozare", "luna mozzaerlla"],
  "Corn flakes": ["mornings", "884912129741", "0884912"],
  Shortbread: ["McLeod's"],
})) {
  for (const q of texts) {
    test(`"${q}" finds "${expectedName}"`, async () => {
      assert.deepEqual(await searchNames({ q }), [expectedName]);
    });
  }
}

for (const q of ["zzzzqq", "%", "' OR 1=1 --", "\\", "🍝"]) {
  test(`"${q}" finds nothing`, async () => {
    assert.deepEqual(await searchNames({ q }), []);
  });
}

test("a corrected search says what was searched", async () => {
  assert.equal((await searchProducts({ q: "Mozarella" })).correctedQuery, "mozzarella");
});

test("a search with matches is not corrected", async () => {
  assert.equal((await searchProducts({ q: "mozz" })).correctedQuery, null);
});

test("a typo that one product has too also finds the common spelling", async () => {
  for (const name of ["Gorgonzolla", ...Array(40).fill("Gorgonzola")]) {
    await createProduct(user, { name });
  }

  const { items } = await searchProducts({ q: "gorgonzolla", limit: 3 });

  assert.deepEqual(
    items.map(({ name }) => name),
    ["Gorgonzolla", "Gorgonzola", "Gorgonzola"],
  );
});

test("a whole word ranks before a prefix", async () => {
  await createProduct(user, { name: "Latteria", brand: null });
  await createProduct(user, { name: "Latte fresco intero di montagna" });

  assert.deepEqual(await searchNames({ q: "latte" }), [
    "Latte fresco intero di montagna",
    "Latteria",
  ]);
});

test("a priced product ranks before an unpriced one", async () => {
  await createProduct(user, { name: "Burro" });
  await createPrice(user, { product: await createProduct(user, { name: "Burro di centrifuga" }) });

  assert.deepEqual(await searchNames({ q: "burro" }), ["Burro di centrifuga", "Burro"]);
});

for (const q of ["taralli", "tarali"]) {
  test(`"${q}" pages through every tier without gaps or repeats`, async () => {
    const categoryId = q === "taralli" ? "crackers" : "bread";
    const products = [];
    for (const name of [
      "Taralli",
      "Taralli",
      "Taralli",
      "Tarallini",
      "Taralli pugliesi al finocchietto",
      "Tarallini al pepe",
    ]) {
      products.push(await createProduct(user, { name, brand: null, categoryId }));
    }
    await createPrice(user, { product: products[3] });

    const found = await listAllItems(guest, "/products/search", { q, categoryId });

    assert.deepEqual(listIds(found).sort(), listIds(products).sort());
  });
}

test("digits find a name and then barcodes, each product once", async () => {
  const products = [];
  for (const name of ["Birra 805", "Chiara", "Scura", "Rossa"]) {
    products.push(
      await createProduct(user, { name, barcode: generateBarcode(), categoryId: "beer" }),
    );
  }

  assert.deepEqual(
    await listAllItems(guest, "/products/search", { q: "805", categoryId: "beer" }),
    products,
  );
});

test("a parent category includes its children", async () => {
  assert.deepEqual((await searchNames({ categoryId: "breakfast" })).sort(), [
    "Caffè macinato",
    "Corn flakes",
    "Shortbread",
  ]);
});

test("text and category combine", async () => {
  assert.deepEqual(await searchNames({ q: "pomodoro", categoryId: "drinks" }), [
    "Succo di pomodoro",
  ]);
});

async function createReference(name) {
  const reference = {
    barcode: generateBarcode(),
    name,
    brand: null,
    categoryId: "other",
    netQuantity: 350,
  };
  await upsertReferences(database, [reference]);
  return { ...reference, unit: null, photoKey: null };
}

test("a matching reference is suggested when there are few results", async () => {
  const reference = await createReference("Crema di pistacchio");

  assert.deepEqual((await searchProducts({ q: "pistachio" })).references, [reference]);
});

test("the lookup returns a reference with its unitless quantity", async () => {
  const reference = await createReference("Crema di mandorle");

  assert.deepEqual(await getBody(guest, `/lookup/${reference.barcode}`), reference);
});

test("a reference that has become a product is no longer suggested", async () => {
  const { barcode } = await createReference("Gianduia");
  await createProduct(user, { name: "Gianduia", barcode });

  assert.deepEqual((await searchProducts({ q: "gianduia" })).references, []);
});

test("a cursor of another list is refused", async () => {
  const cursor = Buffer.from('{"value":1}').toString("base64url");

  assertError(
    await guest.get("/products/search").query({ cursor }),
    400,
    "validation_failed",
    "cursor",
  );
});

test("a connective must match in a long search too", async () => {
  const author = await signIn();
  await createProduct(author, { name: "Vellutata zucca carote patate" });
  const { name } = await createProduct(author, { name: "Vellutata zucca carote con patate" });

  const { items } = await searchProducts({ q: "vellutata zucca con patate" });

  assert.deepEqual(
    items.map((item) => item.name),
    [name],
  );
});

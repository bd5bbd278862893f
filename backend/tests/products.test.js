import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  buildProductInput,
  createProduct,
  generateBarcode,
  getBody,
  listIds,
} from "./support/fixtures.js";
import { guest, signIn } from "./support/testServer.js";

const user = await signIn();
const findByBarcode = async (barcode) => (await getBody(guest, "/products", { barcode })).items;

test("the category tree has two levels, each named in both languages", async () => {
  const { items } = await getBody(guest, "/categories");

  const rootIds = listIds(items.filter(({ parentId }) => parentId === null));
  assert.equal(rootIds.length, 13);
  assert.deepEqual(
    items.filter(
      ({ name, nameEn, parentId }) => !name || !nameEn || (parentId && !rootIds.includes(parentId)),
    ),
    [],
  );
});

test("a product is found by its barcode as people type it", async () => {
  const product = await createProduct(user, { barcode: "8001234567897" });

  assert.deepEqual(await findByBarcode("8 001234-567897"), [product]);
});

test("an unknown barcode gives an empty list", async () => {
  assert.deepEqual(await findByBarcode(generateBarcode()), []);
});

test("a barcode with a wrong check digit is refused", async () => {
  assertError(
    await guest.get("/products?barcode=8001234567890"),
    400,
    "invalid_barcode",
    "barcode",
  );
});

test("the 13-digit form of a UPC-A code conflicts with it and offers the existing product", async () => {
  const product = await createProduct(user, { barcode: "884912129741" });

  const response = await user
    .post("/products")
    .send(buildProductInput({ barcode: "0884912129741" }));

  assertError(response, 409, "barcode_taken", "barcode");
  assert.deepEqual(response.body.product, product);
});

test("of parallel products with one barcode, one is created", async () => {
  const barcode = generateBarcode();

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => user.post("/products").send(buildProductInput({ barcode }))),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409, 409]);
});

test("parallel retries of one create all return the product", async () => {
  const input = buildProductInput({ barcode: generateBarcode() });

  const responses = await Promise.all([1, 2, 3].map(() => user.post("/products").send(input)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
});

test("another user's product id is refused", async () => {
  const { id } = await createProduct(await signIn());

  assertError(
    await user.post("/products").send(buildProductInput({ id })),
    409,
    "id_conflict",
    "id",
  );
});

test("typed text is trimmed and otherwise stored as it is", async () => {
  const { name, brand } = await createProduct(user, {
    name: "  <b>Tè</b>\n'); DROP TABLE products;-- ",
    brand: " ",
  });

  assert.deepEqual({ name, brand }, { name: "<b>Tè</b> '); DROP TABLE products;--", brand: null });
});

for (const [field, value] of [
  ["name", " a "],
  ["name", "a".repeat(81)],
  ["unit", "oz"],
  ["netQuantity", 0],
  ["netQuantity", "NaN"],
]) {
  test(`${field} ${JSON.stringify(value)} is refused`, async () => {
    assertError(
      await user.post("/products").send(buildProductInput({ [field]: value })),
      400,
      "validation_failed",
      field,
    );
  });
}

test("an unknown category is refused", async () => {
  assertError(
    await user.post("/products").send(buildProductInput({ categoryId: "toys" })),
    422,
    "category_not_found",
    "categoryId",
  );
});

test("the lookup answers 404 for an unknown barcode", async () => {
  assertError(await guest.get(`/lookup/${generateBarcode()}`), 404, "product_not_found");
});

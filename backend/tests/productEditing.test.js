import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  createPrice,
  createProduct,
  generateBarcode,
  getBody,
  putProduct,
  uploadPhoto,
} from "./support/fixtures.js";
import { guest, signIn, signInModerator } from "./support/testServer.js";

const owner = await signIn();
const otherUser = await signIn();

async function createPricedProduct() {
  const product = await createProduct(owner, { barcode: generateBarcode() });
  await createPrice(otherUser, { product });
  return product;
}

test("the creator changes the size while only they have priced the product", async () => {
  const product = await createProduct(owner);
  await createPrice(owner, { product });

  assert.equal((await putProduct(owner, product, { netQuantity: 250 })).body.netQuantity, 250);
});

test("another user cannot rename a product", async () => {
  assertError(
    await putProduct(otherUser, await createProduct(owner), { name: "Penne" }),
    403,
    "forbidden",
    "name",
  );
});

test("another user cannot replace a brand", async () => {
  assertError(
    await putProduct(otherUser, await createProduct(owner), { brand: "Acme" }),
    403,
    "forbidden",
    "brand",
  );
});

for (const [field, missingValue, createValue] of [
  ["brand", null, () => "Acme"],
  ["categoryId", "other", () => "milk"],
  ["photoKey", null, () => uploadPhoto(otherUser)],
]) {
  test(`another user supplies a missing ${field}`, async () => {
    const product = await createProduct(owner, { [field]: missingValue });
    const value = await createValue();

    assert.equal((await putProduct(otherUser, product, { [field]: value })).body[field], value);
  });
}

for (const [field, value] of [
  ["barcode", "8001234567897"],
  ["netQuantity", 250],
  ["unit", "ml"],
]) {
  test(`the creator cannot change ${field} once another user has priced the product`, async () => {
    assertError(
      await putProduct(owner, await createPricedProduct(), { [field]: value }),
      403,
      "product_locked",
      field,
    );
  });
}

test("the creator renames a product that another user has priced", async () => {
  assert.equal(
    (await putProduct(owner, await createPricedProduct(), { name: "Penne" })).body.name,
    "Penne",
  );
});

test("a moderator changes the size of a priced product", async () => {
  const response = await putProduct(await signInModerator(), await createPricedProduct(), {
    netQuantity: 250,
  });

  assert.equal(response.body.netQuantity, 250);
});

test("the edit rights of another user are the missing fields", async () => {
  const product = await createProduct(owner, { brand: null });

  assert.deepEqual(await getBody(otherUser, `/products/${product.id}/edit-rights`), {
    editableFields: ["brand", "photoKey"],
  });
});

test("a public product cannot become personal", async () => {
  assertError(
    await putProduct(owner, await createProduct(owner), { visibility: "personal" }),
    409,
    "public_product_permanent",
  );
});

test("a public product cannot be deleted", async () => {
  const product = await createProduct(owner);

  assertError(await owner.delete(`/products/${product.id}`), 403, "forbidden");
});

test("the id in the body cannot redirect an edit to another product", async () => {
  const [own, foreign] = [await createProduct(otherUser), await createProduct(owner)];

  await putProduct(otherUser, own, { id: foreign.id, name: "Penne" }).expect(200);

  assert.deepEqual(await getBody(guest, `/products/${foreign.id}`), foreign);
});

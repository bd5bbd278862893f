import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createPriceFixtures,
  createProduct,
  getPastTimestamp,
  listAllItems,
  listIds,
} from "./support/fixtures.js";
import { signIn } from "./support/testServer.js";

const listFavouriteIds = async (user) => listIds(await listAllItems(user, "/favourites"));

test("favourites are listed on another device, most recently starred first", async () => {
  const user = await signIn();
  const products = [
    await createProduct(user),
    await createProduct(user),
    await createProduct(user),
  ];

  for (const [index, { id }] of products.entries()) {
    await user
      .put(`/favourites/${id}`)
      .query({ updatedAt: getPastTimestamp(index + 1) })
      .expect(204);
  }

  assert.deepEqual(
    await listFavouriteIds(await signIn({ subject: user.subject })),
    listIds(products),
  );
});

test("a star made offline before a removal does not bring the favourite back", async () => {
  const { user, product } = await createPriceFixtures();
  await user.delete(`/favourites/${product.id}`).expect(204);

  await user
    .put(`/favourites/${product.id}`)
    .query({ updatedAt: getPastTimestamp(1) })
    .expect(204);

  assert.deepEqual(await listFavouriteIds(user), []);
});

test("a removal made offline before a star does not remove the favourite", async () => {
  const { user, product } = await createPriceFixtures();
  await user.put(`/favourites/${product.id}`).expect(204);

  await user
    .delete(`/favourites/${product.id}`)
    .query({ updatedAt: getPastTimestamp(1) })
    .expect(204);

  assert.deepEqual(await listFavouriteIds(user), [product.id]);
});

test("a star from a phone with a fast clock can still be removed", async () => {
  const { user, product } = await createPriceFixtures();
  await user
    .put(`/favourites/${product.id}`)
    .query({ updatedAt: "2999-01-01T00:00:00Z" })
    .expect(204);

  await user.delete(`/favourites/${product.id}`).expect(204);

  assert.deepEqual(await listFavouriteIds(user), []);
});

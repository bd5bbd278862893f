import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  createPrice,
  createPriceFixtures,
  createProduct,
  createStore,
  generateBarcode,
  getBody,
  getPastTimestamp,
  hideTarget,
  listAllItems,
  listIds,
  listPriceCents,
  mergeTarget,
  moveNorth,
  postFlag,
  prepareModeration,
  putProduct,
} from "./support/fixtures.js";
import { guest, signInModerator } from "./support/testServer.js";

async function createDuplicates(targetType = "product") {
  const { user, product, store } = await createPriceFixtures({ barcode: generateBarcode() });
  const survivor =
    targetType === "product"
      ? await createProduct(user, { unit: "kg", netQuantity: 0.5 })
      : await createStore(user, moveNorth(store, 80));
  return { user, product, store, survivor, source: targetType === "product" ? product : store };
}

for (const targetType of ["product", "store"]) {
  for (const [newerSide, expectedCents] of [
    ["source", 100],
    ["survivor", 200],
  ]) {
    test(`a ${targetType} merge keeps one report per day when the newer is the ${newerSide}'s`, async () => {
      const { user, product, store, source, survivor } = await createDuplicates(targetType);
      const getTime = (side) => getPastTimestamp(1, side === newerSide ? "12:00" : "11:00");
      await createPrice(user, { product, store, priceCents: 100, observedAt: getTime("source") });
      await createPrice(user, {
        product,
        store,
        [targetType]: survivor,
        priceCents: 200,
        observedAt: getTime("survivor"),
      });

      await mergeTarget(targetType, source, survivor);

      assert.deepEqual(await listPriceCents(product), [expectedCents]);
    });
  }

  test(`a price queued offline for a merged ${targetType} goes to the survivor`, async () => {
    const { user, product, store, source, survivor } = await createDuplicates(targetType);
    await mergeTarget(targetType, source, survivor);

    const price = await createPrice(user, { product, store, observedAt: getPastTimestamp(1) });

    assert.equal({ product: price.productId, store: price.store.id }[targetType], survivor.id);
  });

  test(`prices saved during a ${targetType} merge all reach the survivor`, async () => {
    const { user, product, store, source, survivor } = await createDuplicates(targetType);
    const sendAction = await prepareModeration(targetType, source);
    const savePrices = (ages) =>
      ages.map((age) => createPrice(user, { product, store, observedAt: getPastTimestamp(age) }));

    await Promise.all([
      ...savePrices([1, 2, 3]),
      sendAction("merge", { mergedInto: survivor.id }).expect(204),
      ...savePrices([4, 5, 6]),
    ]);

    const prices = await listAllItems(guest, `/products/${product.id}/prices`);
    assert.equal(
      prices.filter((price) => [price.productId, price.store.id].includes(survivor.id)).length,
      6,
    );
  });

  test(`a ${targetType} cannot be merged into itself`, async () => {
    const { source } = await createDuplicates(targetType);
    const sendAction = await prepareModeration(targetType, source);

    assertError(
      await sendAction("merge", { mergedInto: source.id.toUpperCase() }),
      422,
      "merge_into_self",
    );
  });

  test(`the duplicate ${targetType} is suggested for a merge`, async () => {
    const { user, source, survivor } = await createDuplicates(targetType);
    if (targetType === "product") {
      await putProduct(user, source, { name: "Bucatini n.9" }).expect(200);
      await putProduct(user, survivor, { name: "Pasta bucatini" }).expect(200);
      await createProduct(user, { name: "Bucatini", netQuantity: 250 });
    }
    const { body: flag } = await postFlag(user, targetType, source);

    const { products, stores } = await getBody(
      await signInModerator(),
      `/moderation/${flag.id}/merge-candidates`,
    );

    assert.deepEqual(listIds([...products, ...stores]), [survivor.id]);
  });
}

test("after a chain of merges the first id and barcode resolve to the last survivor", async () => {
  const { user, source, survivor } = await createDuplicates();
  const lastSurvivor = await createProduct(user);

  await mergeTarget("product", source, survivor);
  await mergeTarget("product", survivor, lastSurvivor);

  assert.deepEqual(await getBody(guest, `/products/${source.id}`), lastSurvivor);
  assert.deepEqual((await getBody(guest, "/products", { barcode: source.barcode })).items, [
    lastSurvivor,
  ]);
});

test("the survivor's lowest price includes the moved prices", async () => {
  const { user, source, survivor } = await createDuplicates();
  await createPrice(user, { product: source, priceCents: 80 });
  await createPrice(user, { product: survivor, priceCents: 120 });

  await mergeTarget("product", source, survivor);

  assert.equal((await getBody(guest, `/products/${survivor.id}`)).lowestPriceCents, 80);
});

for (const starredSides of [["source"], ["source", "survivor"]]) {
  test(`a user who starred the ${starredSides.join(" and the ")} has one favourite after the merge`, async () => {
    const { user, ...products } = await createDuplicates();
    for (const side of starredSides) await user.put(`/favourites/${products[side].id}`).expect(204);

    await mergeTarget("product", products.source, products.survivor);

    assert.deepEqual(listIds(await listAllItems(user, "/favourites")), [products.survivor.id]);
  });
}

for (const [description, survivorItem, packCount] of [
  ["moves a list item", undefined, 2],
  ["adds the packs of two items to buy", { packCount: 3 }, 5],
  ["keeps the item to buy over a ticked one", { packCount: 3, isChecked: true }, 2],
]) {
  test(`a merge ${description}`, async () => {
    const { user, source, survivor } = await createDuplicates();
    await user.put(`/shopping-list/items/${source.id}`).send({ packCount: 2 });
    if (survivorItem) await user.put(`/shopping-list/items/${survivor.id}`).send(survivorItem);

    await mergeTarget("product", source, survivor);

    assert.deepEqual((await getBody(user, "/shopping-list/items")).items, [
      { product: survivor, packCount, isChecked: false },
    ]);
  });
}

for (const [description, code, fields, prepareSurvivor] of [
  ["a different size", "merge_size_mismatch", { netQuantity: 250 }],
  ["a personal product", "merge_not_allowed", { visibility: "personal" }],
  ["a hidden product", "merge_not_allowed", {}, (product) => hideTarget("product", product)],
  [
    "a merged product",
    "merge_not_allowed",
    {},
    (product, other) => mergeTarget("product", product, other),
  ],
]) {
  test(`a merge into ${description} is refused`, async () => {
    const { user, source, survivor } = await createDuplicates();
    const product = await createProduct(user, fields);
    await prepareSurvivor?.(product, survivor);
    const sendAction = await prepareModeration("product", source);

    assertError(await sendAction("merge", { mergedInto: product.id }), 422, code, "mergedInto");
  });
}

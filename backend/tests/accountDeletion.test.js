import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { test } from "node:test";
import {
  createPrice,
  createPriceFixtures,
  createProduct,
  createStore,
  listAllItems,
  postFlag,
  uploadPhoto,
} from "./support/fixtures.js";
import { followTopic } from "./support/liveClient.js";
import { dumpAllTables } from "./support/tableDump.js";
import { guest, settings, signIn, signInModerator } from "./support/testServer.js";

test("deleting the account ends its HTTP and socket access", async () => {
  const user = await signIn();
  const socket = await followTopic("account", { token: user.token });

  await user.delete("/me").expect(204);

  assert.deepEqual([(await user.get("/me")).status, await socket.closeCode], [401, 4401]);
});

test("public prices of deleted accounts stay, anonymised, also on the same day and store", async () => {
  const { product, store } = await createPriceFixtures();

  for (const user of [await signIn(), await signIn()]) {
    await createPrice(user, { product, store });
    await user.delete("/me").expect(204);
  }

  const prices = await listAllItems(guest, `/products/${product.id}/prices`);
  assert.deepEqual(
    prices.map(({ reporterNickname }) => reporterNickname),
    [null, null],
  );
});

test("no table or media file identifies a deleted account", async () => {
  const user = await signInModerator();
  await user.put("/me").send({ nickname: "mariarossi" }).expect(200);
  const store = await createStore(user);
  const product = await createProduct(user, { photoKey: await uploadPhoto(user) });
  const personal = await createProduct(user, {
    name: "tortadimaria",
    visibility: "personal",
    photoKey: await uploadPhoto(user),
  });
  const deleted = await createProduct(user, { name: "panedimaria", visibility: "personal" });
  await user.delete(`/products/${deleted.id}`).expect(204);
  const unusedPhotoKey = await uploadPhoto(user);
  const publicPrice = await createPrice(user, { product, store });
  const privatePrice = await createPrice(user, { product: personal, store });
  await user.put(`/favourites/${personal.id}`).expect(204);
  await user.delete(`/favourites/${product.id}`).expect(204);
  await user.put(`/shopping-list/items/${product.id}`).send({}).expect(204);
  const { body: flag } = await postFlag(user, "store", store, { note: "sottocasamia" });
  await user.post(`/moderation/${flag.id}/restore`).expect(204);

  await user.delete("/me").expect(204);

  const storedText = (await dumpAllTables()) + (await fs.readdir(settings.mediaDirectory));
  const identifiers = [
    user.user.id,
    user.subject,
    user.deviceId,
    "mariarossi",
    personal.id,
    personal.name,
    personal.photoKey,
    deleted.id,
    deleted.name,
    unusedPhotoKey,
    publicPrice.localId,
    privatePrice.id,
    flag.note,
  ];
  assert.deepEqual(
    identifiers.filter((identifier) => storedText.includes(identifier)),
    [],
  );
});

test("the photo of a public product outlives its uploader's account", async () => {
  const user = await signIn();
  const product = await createProduct(user, { photoKey: await uploadPhoto(user) });

  await user.delete("/me").expect(204);

  assert.equal((await guest.get(`/media/${product.photoKey}`)).status, 200);
});

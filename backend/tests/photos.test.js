import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import sql from "sql-template-tag";
import { runMaintenance } from "../src/services/maintenanceService.js";
import {
  assertError,
  buildProductInput,
  createImage,
  createProduct,
  postPhoto,
  uploadPhoto,
} from "./support/fixtures.js";
import { database, guest, mediaStorage, signIn } from "./support/testServer.js";

const user = await signIn();
const jpeg = await createImage().toBuffer();

async function readServedMetadata(photoKey, query) {
  const response = await user.get(`/media/${photoKey}`).query(query).expect(200);
  return sharp(response.body).metadata();
}

test("a product's photo is public and cacheable", async () => {
  const { photoKey } = await createProduct(user, { photoKey: await uploadPhoto(user) });

  const { headers } = await guest.get(`/media/${photoKey}`).expect(200);

  assert.deepEqual(
    [headers["content-type"], headers["cache-control"]],
    ["image/jpeg", "public, max-age=86400"],
  );
});

test("the thumbnail is 288 px", async () => {
  assert.equal(
    (await readServedMetadata(await uploadPhoto(user), { size: "thumbnail" })).width,
    288,
  );
});

test("a stored photo has lost its metadata", async () => {
  const image = createImage().withExif({
    IFD0: { Artist: "Maria Rossi" },
    IFD3: { GPSLatitude: "45/1 28/1 0/1" },
  });

  assert.equal((await readServedMetadata(await uploadPhoto(user, image))).exif, undefined);
});

test("a photo over 1280 px is refused", async () => {
  assertError(
    await postPhoto(user, await createImage(1281).toBuffer()),
    413,
    "photo_too_large",
    "photo",
  );
});

test("a photo over 500 KB is refused", async () => {
  assertError(await postPhoto(user, Buffer.alloc(500 * 1024 + 1)), 413, "photo_too_large", "photo");
});

for (const [description, content] of Object.entries({
  text: Buffer.from("not an image"),
  "an SVG": Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  "a truncated JPEG": jpeg.subarray(0, 700),
})) {
  test(`${description} is refused as a photo`, async () => {
    assertError(await postPhoto(user, content), 422, "invalid_photo", "photo");
  });
}

test("a truncated multipart body is refused", async () => {
  const body =
    '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';

  assertError(
    await user.post("/media").type("multipart/form-data; boundary=edge").send(body),
    400,
    "validation_failed",
  );
});

test("another user's upload cannot be attached", async () => {
  const input = buildProductInput({ photoKey: await uploadPhoto(await signIn()) });

  assertError(await user.post("/products").send(input), 403, "photo_not_allowed", "photoKey");
});

test("an upload that is not attached is visible only to its uploader", async () => {
  assertError(await guest.get(`/media/${await uploadPhoto(user)}`), 404, "not_found");
});

test("maintenance deletes only the uploads that have been unused for a day", async () => {
  const [oldUnused, oldAttached, recentUnused] = [
    await uploadPhoto(user),
    await uploadPhoto(user),
    await uploadPhoto(user),
  ];
  await createProduct(user, { photoKey: oldAttached });
  await database.query(
    sql`UPDATE photos SET created_at = now() - interval '25 hours' WHERE key <> ${recentUnused}`,
  );

  await runMaintenance({ database, mediaStorage });

  const files = await Promise.all(
    [oldUnused, oldAttached, recentUnused].map((key) => mediaStorage.readFile(`${key}-full.jpg`)),
  );
  assert.deepEqual(files.map(Boolean), [false, true, true]);
});

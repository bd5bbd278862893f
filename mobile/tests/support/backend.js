// Importing this module gives the test file a real backend on a database of its own.

import { randomUUID } from "node:crypto";
import path from "node:path";
import { computeCheckDigit } from "@cartellino/domain/barcode";
import { getRomeDay, subtractDays } from "@cartellino/domain/day";
import { create as createAxios } from "axios";
import { spawnTemporaryServer } from "../../../dev/backend/spawnTemporaryServer";

const METERS_PER_DEGREE = 111_195;
let backend;
let sequence = 0;

beforeAll(async () => {
  backend = await spawnTemporaryServer(path.join(__dirname, "../../.."));
});

afterAll(() => backend.stop());

export const getBackendUrl = () => backend.url;

/** Signs in over HTTP. The result has the session's `token` and `user`, and `send` for requests. */
export async function createUser(subject = randomUUID(), deviceId = randomUUID()) {
  const client = createAxios({ baseURL: backend.url });
  const device = { id: deviceId, platform: "android", name: "Pixel 8" };
  const { data: session } = await client.post("/auth/social", {
    provider: "google",
    idToken: subject,
    nonce: "test",
    device,
  });
  const headers = { Authorization: `Bearer ${session.token}` };
  return {
    ...session,
    subject,
    send: async (method, url, data) => (await client.request({ method, url, data, headers })).data,
  };
}

export function generateBarcode() {
  sequence += 1;
  const payload = String(805_000_000_000 + sequence);
  return payload + computeCheckDigit(payload);
}

/** Returns a position in the Po valley that is at least 7 km from every earlier one. */
export function generatePosition() {
  sequence += 1;
  return { lat: 44.6 + Math.floor(sequence / 40) * 0.1, lng: 7.8 + (sequence % 40) * 0.1 };
}

export function postProduct(user, fields) {
  const product = {
    name: "Spaghetti",
    brand: "Molino Alba",
    categoryId: "dry-pasta",
    unit: "g",
    netQuantity: 500,
  };
  return user.send("POST", "/products", {
    id: randomUUID(),
    barcode: generateBarcode(),
    ...product,
    ...fields,
  });
}

export function postStore(user, name, { lat, lng }, meters) {
  const position = { lat: lat + meters / METERS_PER_DEGREE, lng };
  return user.send("POST", "/stores", {
    id: randomUUID(),
    chain: name,
    name,
    addressText: "Via Roma 1, Parma",
    ...position,
  });
}

export function postPrice(user, { product, store, ageDays = 0, ...fields }) {
  const observedAt = ageDays ? `${subtractDays(getRomeDay(), ageDays)}T10:00:00Z` : undefined;
  return user.send("POST", "/prices", {
    localId: randomUUID(),
    productId: product.id,
    storeId: store.id,
    observedAt,
    ...fields,
  });
}

export async function listPriceCents(user, product) {
  const { items } = await user.send("GET", `/products/${product.id}/prices`);
  return items.map(({ priceCents }) => priceCents);
}

export async function moderateAsOtherUser(targetType, target, action, body) {
  const moderator = await createUser("moderator");
  const flag = await moderator.send("POST", "/flags", {
    targetType,
    targetId: target.id,
    reason: "other",
  });
  await moderator.send("POST", `/moderation/${flag.id}/${action}`, body);
}

/** A product costs 100 cents at Lidl, 800 m from `position`, and 200 at Conad. Pam is 40 m away. */
export async function createPriceFixtures(productFields) {
  const contributor = await createUser();
  const position = generatePosition();
  const product = await postProduct(contributor, productFields);
  const pam = await postStore(contributor, "Pam", position, 40);
  const lidl = await postStore(contributor, "Lidl", position, 800);
  const conad = await postStore(contributor, "Conad", position, 1500);
  const lidlPrice = await postPrice(contributor, {
    product,
    store: lidl,
    priceCents: 100,
    ageDays: 3,
  });
  const conadPrice = await postPrice(contributor, {
    product,
    store: conad,
    priceCents: 200,
    ageDays: 1,
  });
  return {
    contributor,
    position,
    product,
    pam,
    lidl,
    conad,
    lidlPrice,
    conadPrice,
    user: await createUser(),
  };
}

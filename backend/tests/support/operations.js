import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { parse } from "yaml";
import * as fixtures from "./fixtures.js";
import { buildSignInInput, signIn } from "./testServer.js";

export const contract = parse(
  await fs.readFile(new URL("../../openapi.yaml", import.meta.url), "utf8"),
);

function resolveParameter(parameter) {
  return parameter.$ref
    ? contract.components.parameters[parameter.$ref.split("/").at(-1)]
    : parameter;
}

export const operations = Object.entries(contract.paths).flatMap(
  ([path, { parameters = [], ...methods }]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method,
      operationId: operation.operationId,
      parameters: [...parameters, ...(operation.parameters ?? [])].map(resolveParameter),
    })),
);

const store = await fixtures.createStore(await signIn());

/** Creates resources that belong to `owner`, and returns valid values for one operation on them. */
export async function prepareRequest(owner, { operationId, path }) {
  const visibility = operationId === "deleteProduct" ? "personal" : "public";
  const product = await fixtures.createProduct(owner, {
    barcode: fixtures.generateBarcode(),
    visibility,
  });
  const createIds = {
    stores: () => store.id,
    prices: async () => (await fixtures.createPrice(owner, { product, store })).id,
    moderation: async () => (await fixtures.postFlag(owner, "product", product)).body.id,
    media: () => fixtures.uploadPhoto(owner, fixtures.createImage(16)),
  };
  const createBodies = {
    signIn: () => buildSignInInput(),
    relayAuthCallback: () => ({ state: "state", id_token: "token" }),
    updateAccount: () => ({ nickname: "maria" }),
    createProduct: () => ({ ...product, id: randomUUID(), barcode: null, updatedAt: new Date() }),
    updateProduct: () => ({ ...product, name: "Penne", updatedAt: "2999-01-01T00:00:00Z" }),
    createStore: () => ({ ...store, id: randomUUID(), chain: randomUUID(), isDistinctStore: true }),
    createPrice: () => ({
      localId: randomUUID(),
      productId: product.id,
      storeId: store.id,
      priceCents: 99,
      isPromo: false,
      observedAt: new Date(),
    }),
    putShoppingListItem: () => ({ packCount: 2, isChecked: false }),
    createFlag: () => ({
      targetType: "product",
      targetId: product.id,
      reason: "other",
      note: "nota",
    }),
    mergeTarget: async () => ({ mergedInto: (await fixtures.createProduct(owner)).id }),
    uploadPhoto: async () => ({ photo: await fixtures.createImage(16).toBuffer() }),
  };
  const id = (await createIds[path.split("/")[1]]?.()) ?? product.id;
  return {
    values: {
      id,
      photoKey: id,
      productId: product.id,
      barcode: product.barcode,
      deviceId: "tablet",
      near: "45,9",
      bounds: "35,6,48,19",
    },
    body: await createBodies[operationId]?.(),
  };
}

export function sendOperation(client, { operationId, method, path, parameters }, { values, body }) {
  const encodeValue = (name) => encodeURIComponent(String(values[name]).toWellFormed());
  const query = parameters
    .filter((parameter) => parameter.in === "query" && parameter.name in values)
    .map(({ name }) => `${name}=${encodeValue(name)}`);
  const request = client[method](
    `${path.replace(/{(\w+)}/, (_match, name) => encodeValue(name))}?${query.join("&")}`,
  );
  if (operationId === "uploadPhoto" && Buffer.isBuffer(body?.photo)) {
    return request.attach("photo", body.photo, "photo.jpg");
  }
  if (operationId === "relayAuthCallback") {
    return request.type("form").send(String(new URLSearchParams({ ...body })));
  }
  return body === undefined ? request : request.type("json").send(JSON.stringify(body));
}

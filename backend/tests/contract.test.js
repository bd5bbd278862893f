import assert from "node:assert/strict";
import { test } from "node:test";
import { NUMBER_LIMITS, TEXT_LIMITS } from "@cartellino/domain/limits";
import { ERROR_CODES } from "../src/errors/apiError.js";
import { contract, operations, prepareRequest, sendOperation } from "./support/operations.js";
import { guest, signIn, signInModerator } from "./support/testServer.js";

const { schemas } = contract.components;

// The outcome for a guest, another user, the owner of the resource and a moderator.
const ANYONE = ["ok", "ok", "ok", "ok"];
const SIGNED_IN = [401, "ok", "ok", "ok"];
const MODERATOR = [401, 403, 403, "ok"];

const ACCESS_RULES = {
  getHealth: ANYONE,
  signIn: ANYONE,
  relayAuthCallback: ANYONE,
  listCategories: ANYONE,
  findProductByBarcode: ANYONE,
  searchProducts: ANYONE,
  getProduct: ANYONE,
  lookUpBarcode: ANYONE,
  listStores: ANYONE,
  getStore: ANYONE,
  listChains: ANYONE,
  listMapMarkers: ANYONE,
  listPrices: ANYONE,
  getPriceSummary: ANYONE,
  listStorePrices: ANYONE,
  getPriceReport: ANYONE,
  listAlternatives: ANYONE,
  getAccount: SIGNED_IN,
  updateAccount: SIGNED_IN,
  deleteAccount: SIGNED_IN,
  listDevices: SIGNED_IN,
  signOutDevice: SIGNED_IN,
  listPersonalProducts: SIGNED_IN,
  listOwnPrices: SIGNED_IN,
  createProduct: SIGNED_IN,
  getProductEditRights: SIGNED_IN,
  uploadPhoto: SIGNED_IN,
  createStore: SIGNED_IN,
  createPrice: SIGNED_IN,
  listFavourites: SIGNED_IN,
  addFavourite: SIGNED_IN,
  removeFavourite: SIGNED_IN,
  listShoppingListItems: SIGNED_IN,
  putShoppingListItem: SIGNED_IN,
  removeShoppingListItem: SIGNED_IN,
  compareShoppingList: SIGNED_IN,
  createFlag: SIGNED_IN,
  updateProduct: [401, 403, "ok", "ok"],
  deleteProduct: [401, 404, "ok", 404],
  withdrawPrice: [401, 403, "ok", 403],
  getPhoto: [404, 404, "ok", 404],
  listModerationQueue: MODERATOR,
  hideTarget: MODERATOR,
  restoreTarget: MODERATOR,
  mergeTarget: MODERATOR,
  listMergeCandidates: MODERATOR,
};

for (const operation of operations) {
  test(`${operation.operationId} follows its stated access rule`, async () => {
    assert.ok(
      ACCESS_RULES[operation.operationId],
      `ACCESS_RULES has no entry for ${operation.operationId}`,
    );
    const outcomes = [];

    for (const selectCaller of [
      () => guest,
      () => signIn(),
      (owner) => owner,
      () => signInModerator(),
    ]) {
      const owner = await signIn();
      const request = await prepareRequest(owner, operation);
      const { ok, status } = await sendOperation(await selectCaller(owner), operation, request);
      outcomes.push(ok ? "ok" : status);
    }

    assert.deepEqual(outcomes, ACCESS_RULES[operation.operationId]);
  });
}

test("the server's error codes are those of the contract", () => {
  assert.deepEqual(ERROR_CODES, schemas.ErrorCode.enum);
});

for (const [name, limits] of Object.entries({ ...TEXT_LIMITS, ...NUMBER_LIMITS })) {
  test(`the form limits of ${name} are those of the contract`, () => {
    const schema = schemas[name[0].toUpperCase() + name.slice(1)];

    assert.deepEqual({ ...schema, ...limits }, schema);
  });
}

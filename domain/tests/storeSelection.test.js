import assert from "node:assert/strict";
import { test } from "node:test";
import { computeDistanceMeters } from "../src/geo.js";
import { selectCurrentStore } from "../src/storeSelection.js";

const HOUR_MS = 3_600_000;
const position = { lat: 45.46, lng: 9.19 };
const buildStore = (id, meters) => ({
  id,
  lat: position.lat + meters / 111_195,
  lng: position.lng,
});

function selectStoreId({ rememberedMeters, stores = [], ...inputs }) {
  const remembered = rememberedMeters && {
    store: buildStore("remembered", rememberedMeters),
    selectedAt: 0,
  };
  return selectCurrentStore({ remembered, stores, position, now: HOUR_MS, ...inputs })?.id;
}

test("Milan is 477 km from Rome", () => {
  const meters = computeDistanceMeters({ lat: 45.4642, lng: 9.19 }, { lat: 41.9028, lng: 12.4964 });

  assert.equal(Math.round(meters / 1000), 477);
});

test("the nearest store within 200 m is selected", () => {
  assert.equal(selectStoreId({ stores: [buildStore("far", 190), buildStore("near", 40)] }), "near");
});

test("a store beyond 200 m is not selected", () => {
  assert.equal(selectStoreId({ stores: [buildStore("far", 210)] }), undefined);
});

test("the remembered store is preferred to a nearer one", () => {
  assert.equal(
    selectStoreId({ rememberedMeters: 400, stores: [buildStore("near", 10)] }),
    "remembered",
  );
});

test("the remembered store is kept without a position", () => {
  assert.equal(selectStoreId({ rememberedMeters: 10, position: undefined }), "remembered");
});

test("the remembered store is not selected 3 km away", () => {
  assert.equal(selectStoreId({ rememberedMeters: 3000 }), undefined);
});

test("the remembered store is not selected after three hours", () => {
  assert.equal(
    selectStoreId({ rememberedMeters: 10, position: undefined, now: 3 * HOUR_MS }),
    undefined,
  );
});

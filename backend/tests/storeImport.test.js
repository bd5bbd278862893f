import assert from "node:assert/strict";
import { test } from "node:test";
import { importStores } from "../src/importers/storeImporter.js";
import { runBackendCommand } from "./support/commands.js";
import {
  createStore,
  generatePosition,
  getBody,
  hideTarget,
  moveNorth,
} from "./support/fixtures.js";
import { runImporter } from "./support/importFiles.js";
import { guest, signIn } from "./support/testServer.js";

let elementId = 0;

function buildElement(tags, { lat, lng } = generatePosition()) {
  elementId += 1;
  return { type: "node", id: elementId, lat, lon: lng, tags };
}

const importElements = (...elements) => runImporter(importStores, JSON.stringify({ elements }));

async function listStoresAt({ lat, lon }) {
  const { items } = await getBody(guest, "/stores", { near: `${lat},${lon}` });
  return items.filter(({ distanceMeters }) => distanceMeters < 100);
}

for (const [tags, expected] of [
  [
    {
      brand: "Conad",
      name: "Conad City",
      "addr:street": "Via Po",
      "addr:housenumber": "3",
      "addr:city": "Asti",
    },
    ["Conad", "Conad City", "Via Po 3, Asti"],
  ],
  [{ name: "Da Gino", "addr:city": "Asti" }, ["Da Gino", "Da Gino", "Asti"]],
  [{ brand: "Lidl" }, ["Lidl", "Lidl", ""]],
  [{ "addr:housenumber": "3" }, ["Supermercato", "Supermercato", ""]],
]) {
  test(`the tags ${Object.keys(tags)} give the labels ${JSON.stringify(expected)}`, async () => {
    const element = buildElement(tags);

    await importElements(element);

    const [{ chain, name, addressText }] = await listStoresAt(element);
    assert.deepEqual([chain, name, addressText], expected);
  });
}

test("elements are counted by outcome", async () => {
  const { lat, lng } = generatePosition();
  const way = { type: "way", id: 1, tags: { name: "Coop" } };

  assert.deepEqual(
    await importElements(
      { ...way, center: { lat, lon: lng } },
      way,
      buildElement({}, { lat: 52.5, lng: 13.4 }),
    ),
    {
      "stores imported": 1,
      'skipped: no coordinates (download with "out center")': 1,
      "skipped: outside Italy": 1,
    },
  );
});

test("a repeat does not revive a hidden store", async () => {
  const element = buildElement({ name: "Coop" });
  await importElements(element);
  await hideTarget("store", (await listStoresAt(element))[0]);

  assert.deepEqual(await importElements(element), { "stores already present": 1 });
  assert.deepEqual(await listStoresAt(element), []);
});

test("a store that a user has added is not imported again", async () => {
  const store = await createStore(await signIn(), { chain: "CONAD" });

  assert.deepEqual(await importElements(buildElement({ brand: "Conad" }, moveNorth(store, 20))), {
    "skipped: a user has added it": 1,
  });
});

for (const [description, content, message] of [
  ["a truncated download", '{"elements": [{"type": "no', /is truncated or is not JSON/],
  ["a GeoJSON file", '{"features": []}', /has no "elements" array/],
  [
    "a download that timed out",
    '{"elements": [], "remark": "runtime error: Query timed out"}',
    /is incomplete/,
  ],
]) {
  test(`${description} gets a message that names the cause`, async () => {
    await assert.rejects(runImporter(importStores, content), message);
  });
}

test("the command reports a missing file in one line", async () => {
  await assert.rejects(runBackendCommand("importStores.js", ["missing.json"]), {
    code: 1,
    stderr: /^.*missing\.json does not exist\.\n$/,
  });
});

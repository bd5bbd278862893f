import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { operations, prepareRequest, sendOperation } from "./support/operations.js";
import { signInModerator } from "./support/testServer.js";

const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString("base64url");
const UNKNOWN_ID = "ABCDEF00-0000-0000-0000-000000000000";

const EDGE_VALUES = [
  "",
  " ",
  "a\0b",
  "\ud800",
  "' OR 1=1 --",
  "NaN",
  "a".repeat(300),
  "\ufdfa".repeat(60),
  "99,999",
  "0,0,0.00000000000000000001,0.00000000000000000001",
  "0000-01-01T00:00:00Z",
  "2016-12-31T23:59:60Z",
  UNKNOWN_ID,
  null,
  true,
  -1,
  0.0004,
  2 ** 31,
  1e308,
  [],
  { a: 1 },
  encodeCursor(UNKNOWN_ID.toLowerCase()),
  encodeCursor({ value: 5e-324, id: UNKNOWN_ID.toLowerCase() }),
  encodeCursor({ value: "\0", id: UNKNOWN_ID.toLowerCase() }),
  encodeCursor({ value: 2 ** 52, priority: 2 ** 52, id: UNKNOWN_ID.toLowerCase() }),
  encodeCursor({ text: "a", passIndex: 2 ** 52, rank: 2 ** 52, id: UNKNOWN_ID.toLowerCase() }),
];

const malformedValue = fc.oneof(fc.string({ unit: "binary" }), fc.double(), fc.array(fc.string()));

/** Lists the ways to put a value into `request`: as a parameter, a body field or the whole body. */
function listMutations(operation, { values, body }) {
  return [
    ...operation.parameters.map(({ name }) => (value) => ({
      values: { ...values, [name]: value },
      body,
    })),
    ...Object.keys(body ?? {}).map((name) => (value) => {
      const uniqueFields = operation.method === "post" && {
        id: randomUUID(),
        localId: randomUUID(),
        chain: randomUUID(),
      };
      return { values, body: { ...body, ...uniqueFields, [name]: value } };
    }),
    ...(body ? [(value) => ({ values, body: value })] : []),
  ];
}

for (const operation of operations.filter(
  ({ parameters, method }) => parameters.length > 0 || /post|put/.test(method),
)) {
  test(`${operation.operationId} answers no malformed value with 5xx`, async () => {
    const user = await signInModerator();
    const mutations = listMutations(operation, await prepareRequest(user, operation));

    const property = fc.asyncProperty(malformedValue, async (value) => {
      for (const mutateRequest of mutations) {
        const request = mutateRequest(value);
        const { status } = await sendOperation(user, operation, request);
        assert.ok(status < 500, `status ${status} for ${JSON.stringify(request)}`);
      }
    });
    const examples = EDGE_VALUES.map((value) => [value]);
    await fc.assert(property, {
      seed: 1,
      examples,
      numRuns: examples.length + 10,
      endOnFailure: true,
    });
  });
}

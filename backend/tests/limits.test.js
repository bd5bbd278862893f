import assert from "node:assert/strict";
import { test } from "node:test";
import { assertError } from "./support/fixtures.js";
import { buildSignInInput, guest, signIn, startInstance } from "./support/testServer.js";

async function listStatuses(count, sendRequest) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) statuses.push((await sendRequest(index)).status);
  return statuses;
}

test("a body over 16 KB is refused", async () => {
  const user = await signIn();

  assertError(
    await user.put("/me").send({ nickname: "a".repeat(17_000) }),
    413,
    "payload_too_large",
  );
});

test("malformed JSON is refused", async () => {
  assertError(await (await signIn()).put("/me").type("json").send("{"), 400, "validation_failed");
});

test("a page of over 100 items is refused", async () => {
  assertError(await guest.get("/stores?limit=101"), 400, "validation_failed", "limit");
});

test("search text over 150 characters is refused", async () => {
  assertError(
    await guest.get("/products/search").query({ q: "a".repeat(151) }),
    400,
    "validation_failed",
    "q",
  );
});

test("a read over the limit gets 429 with Retry-After", async () => {
  const instance = await startInstance({ readLimitPerMinute: 1 });
  await instance.guest.get("/categories").expect(200);

  const response = await instance.guest.get("/categories");

  assertError(response, 429, "rate_limited");
  assert.match(response.headers["retry-after"], /^\d+$/);
});

test("the write limit is counted for each user", async () => {
  const instance = await startInstance({ writeLimitPerMinute: 1 });
  const users = [await signIn({ instance }), await signIn({ instance })];

  const statuses = await listStatuses(3, (index) =>
    users[index % 2].put("/me").send({ nickname: "maria" }),
  );

  assert.deepEqual(statuses, [200, 200, 429]);
});

test("sign-in has a limit of its own", async () => {
  const instance = await startInstance({ signInLimitPerMinute: 2 });

  assert.deepEqual(
    await listStatuses(3, () => instance.guest.post("/auth/social").send(buildSignInInput())),
    [200, 200, 429],
  );
});

for (const [description, trustedProxies, expected] of [
  ["behind a trusted proxy each forwarded address has its own limit", "loopback", [200, 200, 429]],
  ["X-Forwarded-For from an untrusted sender is ignored", undefined, [200, 429, 429]],
]) {
  test(description, async () => {
    const instance = await startInstance({ readLimitPerMinute: 1, trustedProxies });

    const statuses = await listStatuses(3, (index) =>
      instance.guest.get("/categories").set("X-Forwarded-For", `203.0.113.${index % 2}`),
    );

    assert.deepEqual(statuses, expected);
  });
}

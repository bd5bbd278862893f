import assert from "node:assert/strict";
import { test } from "node:test";
import { runBackendCommand } from "./support/commands.js";
import { signIn, signInModerator } from "./support/testServer.js";

test("grant gives the role to an open session", async () => {
  const user = await signIn();
  await user.put("/me").send({ nickname: "nuova" }).expect(200);

  await runBackendCommand("moderator.js", ["grant", "nuova"]);

  assert.equal((await user.get("/moderation/flags")).status, 200);
});

test("revoke takes the role from an open session", async () => {
  const moderator = await signInModerator();

  await runBackendCommand("moderator.js", ["revoke", moderator.user.id]);

  assert.equal((await moderator.get("/moderation/flags")).status, 403);
});

test("a nickname that two users have is refused", async () => {
  for (const user of [await signIn(), await signIn()]) {
    await user.put("/me").send({ nickname: "doppio" });
  }

  await assert.rejects(
    runBackendCommand("moderator.js", ["grant", "doppio"]),
    /2 users have the nickname "doppio"/,
  );
});

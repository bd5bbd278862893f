import assert from "node:assert/strict";
import { test } from "node:test";
import { clampToNow } from "../src/clock.js";
import { getRomeDay } from "../src/day.js";
import { isCurrentPrice } from "../src/priceAge.js";

for (const [instant, day] of [
  ["2026-07-14T21:50:00Z", "2026-07-14"],
  ["2026-07-14T22:10:00Z", "2026-07-15"],
  ["2026-01-14T22:50:00Z", "2026-01-14"],
  ["2026-01-14T23:10:00Z", "2026-01-15"],
]) {
  test(`${instant} is on ${day} in Rome`, () => {
    assert.equal(getRomeDay(instant), day);
  });
}

for (const [now, expected] of [
  ["2026-04-01T21:59:59Z", true],
  ["2026-04-01T22:00:00Z", false],
]) {
  test(`at ${now} a price of 1 January is ${expected ? "still" : "no longer"} current`, (context) => {
    context.mock.method(Date, "now", () => Date.parse(now));

    assert.equal(isCurrentPrice({ observedOn: "2026-01-01" }), expected);
  });
}

test("a future timestamp is clamped to now", () => {
  const now = new Date("2026-07-14T10:00:00Z");

  assert.deepEqual(clampToNow("2026-07-15T10:00:00Z", now), now);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { parsePrice } from "../src/money.js";

for (const [text, cents] of [
  ["1,29", 129],
  ["1.29", 129],
  ["€ 1,29", 129],
  ["1,29 euro", 129],
  ["1,15", 115],
  ["1,5", 150],
  ["2,", 200],
  [",99", 99],
  ["9", 900],
  ["1.299,00", 129_900],
  ["1,299.00", 129_900],
  ["0,01", 1],
  ["9999,99", 999_999],
]) {
  test(`"${text}" is ${cents} cents`, () => {
    assert.deepEqual(parsePrice(text), { cents });
  });
}

for (const [text, error] of [
  ["1.299", "ambiguous"],
  ["1,299", "ambiguous"],
  ["0,999", "tooManyDecimals"],
  ["0", "tooLow"],
  ["10000", "tooHigh"],
  ["", "empty"],
  [",", "empty"],
  ["-1", "notNumber"],
  ["1,2,3", "notNumber"],
  ["1e3", "notNumber"],
  ["1 29", "notNumber"],
  ["1€29", "notNumber"],
]) {
  test(`"${text}" is refused as ${error}`, () => {
    assert.deepEqual(parsePrice(text), { error });
  });
}

test("a formatted price of either language parses to the same cents", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 999_999 }),
    fc.constantFrom("it", "en"),
    (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });
      assert.deepEqual(parsePrice(text), { cents });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

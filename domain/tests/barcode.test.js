import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { computeCheckDigit, isScaleLabel, parseBarcode } from "../src/barcode.js";

for (const [text, expected] of [
  ["8001234567897", { barcode: "8001234567897" }],
  ["96385074", { barcode: "96385074" }],
  ["884912129741", { barcode: "0884912129741" }],
  [" 8 001234-567897\n", { barcode: "8001234567897" }],
  ["8\u00a0001234\u2011567897", { barcode: "8001234567897" }],
  ["8001234567890", { error: "wrongCheckDigit" }],
  ["800123456", { error: "wrongLength" }],
  ["80012345678a7", { error: "notDigits" }],
]) {
  test(`parseBarcode(${JSON.stringify(text)}) gives ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseBarcode(text), expected);
  });
}

test("any one wrong digit fails the check digit", () => {
  const property = fc.property(
    fc.stringMatching(/^\d{12}$/),
    fc.nat(12),
    fc.integer({ min: 1, max: 9 }),
    (payload, index, offset) => {
      const digits = [...(payload + computeCheckDigit(payload))];
      digits[index] = (Number(digits[index]) + offset) % 10;
      assert.equal(parseBarcode(digits.join("")).error, "wrongCheckDigit");
    },
  );
  fc.assert(property, { seed: 1 });
});

test("a 13-digit code that starts with 2 is a scale label", () => {
  assert.equal(isScaleLabel("2123456003499"), true);
});

test("an EAN-8 that starts with 2 is not a scale label", () => {
  assert.equal(isScaleLabel("20003166"), false);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { computePackPriceCents, computeUnitPriceCents, isSameSize } from "../src/quantity.js";
import { parseNetQuantity, parseQuantityText } from "../src/quantityText.js";

for (const [netQuantity, unit, expected] of [
  [500, "g", 190],
  [2, "kg", 48],
  [330, "ml", 288],
  [1.5, "l", 63],
  [6, "pcs", 16],
]) {
  test(`95 cents for ${netQuantity} ${unit} is a unit price of ${expected} cents`, () => {
    assert.equal(computeUnitPriceCents(95, { netQuantity, unit }), expected);
  });
}

test("7,92 per kg is 99 cents for 125 g", () => {
  assert.equal(computePackPriceCents(792, { netQuantity: 125, unit: "g" }), 99);
});

test("500 g is the same size as 0.5 kg", () => {
  assert.equal(isSameSize({ netQuantity: 500, unit: "g" }, { netQuantity: 0.5, unit: "kg" }), true);
});

test("500 g is not the same size as 500 ml", () => {
  assert.equal(
    isSameSize({ netQuantity: 500, unit: "g" }, { netQuantity: 500, unit: "ml" }),
    false,
  );
});

for (const [text, netQuantity, unit] of [
  ["6 x 1,5 l", 9, "l"],
  ["33 cl", 330, "ml"],
  ["8,6 g", 8.6, "g"],
  ["200 g e", 200, "g"],
  ["230ge", 230, "g"],
  ["3×100gr.", 300, "g"],
  ["250 g (2x125 g)", 250, "g"],
  ["6 uova", 6, "pcs"],
  ["Yogurt 0,1% - 125g x 8", 1000, "g"],
  ["3 lattine da 80 g", 240, "g"],
  ["1.000 g", 1000, "g"],
  ["0,752 kg", 0.752, "kg"],
  [".250 kg", 0.25, "kg"],
  ["1,5 litri", 1.5, "l"],
  ["Passata gr. 700", 700, "g"],
  ["Spaghetti n. 5 da 500 g", 500, "g"],
  ["3.5 OZ (100g)", 100, "g"],
  ["6 biscotti 55g", 55, "g"],
  ["200 g 2 x 100 g", 200, "g"],
]) {
  test(`the label "${text}" is ${netQuantity} ${unit}`, () => {
    assert.deepEqual(parseQuantityText(text), { unit, netQuantity });
  });
}

for (const text of [
  "250",
  "a peso",
  "3×150",
  "0.0g",
  "500 L",
  "4 gusti",
  "500+100 gr",
  "1/2 kg",
  "Farina 00 L'originale",
]) {
  test(`the label "${text}" gives no quantity`, () => {
    assert.equal(parseQuantityText(text), undefined);
  });
}

for (const [text, options, expected] of [
  ["1,5", { unit: "l", itemCount: 6 }, { netQuantity: 9 }],
  ["1.250", { unit: "kg" }, { netQuantity: 1.25 }],
  ["1.250", { unit: "g" }, { netQuantity: 1250 }],
  [" ", { unit: "g" }, { error: "empty" }],
  ["1e3", { unit: "g" }, { error: "notNumber" }],
  ["0", { unit: "g" }, { error: "outOfRange" }],
]) {
  test(`the typed quantity "${text}" with ${JSON.stringify(options)} gives ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseNetQuantity(text, options), expected);
  });
}

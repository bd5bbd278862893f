import assert from "node:assert/strict";
import { test } from "node:test";
import { listSpellingVariants } from "../src/spelling.js";
import { cleanText, normalizeText } from "../src/text.js";

test("cleanText composes accents and collapses white space and control characters", () => {
  assert.equal(cleanText(" Caffe\u0300\u00a0 \n\0macinato\u200b "), "Caffè macinato");
});

test("normalizeText ignores case, accents and punctuation", () => {
  assert.equal(normalizeText("CAFFÈ d’Oro!"), "caffe d oro");
});

for (const typo of ["mozarella", "mozzzarella", "mozzarwlla", "mozzaerlla", "mozarela"]) {
  test(`"mozzarella" is a variant of "${typo}"`, () => {
    assert.ok(listSpellingVariants(typo).includes("mozzarella"));
  });
}

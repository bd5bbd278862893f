import fs from "node:fs";
import path from "node:path";
import { parse } from "yaml";
import en from "@/constants/locales/en.json";
import it from "@/constants/locales/it.json";
import { LOCALES, selectLocale } from "@/utils/locales";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");

/** Replaces each message by the sorted names of its placeholders. */
function describeShape(messages) {
  if (typeof messages === "string") return (messages.match(/%\{\w+\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, describeShape(value)]),
  );
}

test("both languages have the same keys and placeholders", () => {
  expect(describeShape(it)).toEqual(describeShape(en));
});

test("every error code of the API has a message", () => {
  const contract = parse(
    fs.readFileSync(path.join(__dirname, "../../backend/openapi.yaml"), "utf8"),
  );

  expect(Object.keys(en.errors)).toEqual(
    expect.arrayContaining(contract.components.schemas.ErrorCode.enum),
  );
});

test("every key that the source names exists", () => {
  const fileNames = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => /\.jsx?$/.test(name));
  const source = fileNames
    .map((name) => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), "utf8"))
    .join();
  const keys = [...source.matchAll(/"(\w+(?:\.\w+)+)"/g)]
    .map(([, key]) => key.split("."))
    .filter(([section]) => section in en);

  expect(keys.filter((key) => !key.reduce((scope, name) => scope?.[name], en))).toEqual([]);
});

test("a user's text is inserted into a message as it is", () => {
  expect(LOCALES.en.t("prices.atStore", { price: "€1", store: "$& %{price}" })).toBe(
    "€1 at $& %{price}",
  );
});

test("the phone's first supported language is used", () => {
  expect(selectLocale("system", [{ languageCode: "de" }, { languageCode: "it" }]).language).toBe(
    "it",
  );
});

test.each([
  [3, "10 m"],
  [996, "1 km"],
  [1240, "1,2 km"],
  [48_400, "48 km"],
])("%i m reads as %s in Italian", (meters, expected) => {
  expect(LOCALES.it.formatDistance(meters)).toBe(expected.replace(" ", "\u00a0"));
});

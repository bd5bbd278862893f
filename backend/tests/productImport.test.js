import assert from "node:assert/strict";
import { test } from "node:test";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { MAPPED_CATEGORY_IDS } from "../src/importers/categoryTags.js";
import { importProducts } from "../src/importers/productImporter.js";
import { runBackendCommand } from "./support/commands.js";
import {
  createImage,
  createPrice,
  createProduct,
  generateBarcode,
  getBody,
  hideTarget,
  listIds,
  mergeTarget,
  putProduct,
} from "./support/fixtures.js";
import { runImporter, writeSourceFile } from "./support/importFiles.js";
import { guest, signIn } from "./support/testServer.js";

const DEFAULT_ROW = {
  product_name: "Spaghetti",
  brands: "Alba",
  quantity: "500 g",
  product_quantity: "",
  categories_tags: "",
  countries_tags: "en:france,en:italy",
};

function buildExport(...rows) {
  const records = rows.map((row) => ({ code: generateBarcode(), ...DEFAULT_ROW, ...row }));
  return [Object.keys(records[0]), ...records.map(Object.values)]
    .map((fields) => `${fields.join("\t")}\n`)
    .join("");
}

const importText = (content, fileName) => runImporter(importProducts, content, fileName);
const findProduct = async (barcode) => (await getBody(guest, "/products", { barcode })).items[0];

async function importProduct(row) {
  const code = row?.code ?? generateBarcode();
  await importText(buildExport({ ...row, code }));
  return findProduct(code);
}

for (const [description, row, expected] of [
  [
    "entities are decoded and quotes are literal",
    { product_name: '"Pan" d&apos;oro &amp; co' },
    { name: `"Pan" d'oro & co` },
  ],
  [
    "a long name is cut to 80 characters",
    { product_name: "a".repeat(99) },
    { name: `${"a".repeat(79)}…` },
  ],
  ["the first brand is kept", { brands: "Alba, Gruppo Alba" }, { brand: "Alba" }],
  [
    "the most specific category tag wins",
    { categories_tags: "en:dairies,en:cheeses" },
    { categoryId: "cheese" },
  ],
  [
    "a frozen product goes under Frozen",
    { categories_tags: "en:seafood,en:frozen-foods" },
    { categoryId: "frozen-fish" },
  ],
  ["unknown tags give Other", { categories_tags: "en:toys" }, { categoryId: "other" }],
  [
    "the size comes from the name when the quantity is empty",
    { product_name: "Acqua 6x1,5L", quantity: "" },
    { unit: "l", netQuantity: 9 },
  ],
]) {
  test(description, async () => {
    const product = await importProduct(row);

    assert.deepEqual(product, { ...product, ...expected });
  });
}

test("a row without a unit becomes a reference with its unitless quantity", async () => {
  const code = generateBarcode();

  assert.equal(await importProduct({ code, quantity: "", product_quantity: "350" }), undefined);

  assert.equal((await getBody(guest, `/lookup/${code}`)).netQuantity, 350);
});

test("a nutrient claim in the name is not taken for the size", async () => {
  assert.equal(
    await importProduct({ product_name: "Budino 20g di proteine", quantity: "" }),
    undefined,
  );
});

test("rows are counted by outcome", async () => {
  const rows = [
    {},
    { quantity: "" },
    { countries_tags: "en:spain" },
    { code: "8001234567890" },
    { code: "2123456003499" },
    { brands: "a\tb" },
    { product_name: " " },
  ];

  assert.deepEqual(await importText(buildExport(...rows)), {
    "products imported": 1,
    "references imported": 1,
    "skipped: not sold in Italy": 1,
    "skipped: invalid barcode": 1,
    "skipped: scale label": 1,
    "skipped: wrong number of columns": 1,
    "skipped: no name": 1,
  });
});

for (const [description, content, fileName] of [
  ["a gzipped file", gzipSync(buildExport({})), "products.csv.gz"],
  [
    "a file with a byte order mark and CRLF",
    `\ufeff${buildExport({}).replaceAll("\n", "\r\n")}\r\n`,
  ],
  ["a file with CR line ends", buildExport({}).replaceAll("\n", "\r")],
  ["a code that a spreadsheet saved as a number", buildExport({ code: "36000291452.0" })],
  ["a file without a country column", `code\tproduct_name\n${generateBarcode()}\tRiso 1 kg\n`],
]) {
  test(`${description} is imported`, async () => {
    assert.deepEqual(await importText(content, fileName), { "products imported": 1 });
  });
}

test("a repeat changes nothing", async () => {
  const content = buildExport({}, { quantity: "" });
  await importText(content);

  assert.deepEqual(await importText(content), {
    "products already present": 1,
    "references already present": 1,
  });
});

test("a newer export updates a product that nobody has edited", async () => {
  const { barcode } = await importProduct();

  assert.equal((await importProduct({ code: barcode, product_name: "Linguine" })).name, "Linguine");
});

test("a repeat keeps a user's edit", async () => {
  const product = await importProduct({ brands: "" });
  await putProduct(await signIn(), product, { brand: "Ferri" }).expect(200);

  assert.equal((await importProduct({ code: product.barcode })).brand, "Ferri");
});

test("a repeat keeps the size of a priced product", async () => {
  const product = await importProduct();
  await createPrice(await signIn(), { product });

  assert.equal(
    (await importProduct({ code: product.barcode, quantity: "250 g" })).netQuantity,
    500,
  );
});

test("a repeat does not revive a hidden product", async () => {
  const product = await importProduct();
  await hideTarget("product", product);

  assert.equal(await importProduct({ code: product.barcode }), undefined);
});

test("a repeat does not revive a merged product", async () => {
  const [source, survivor] = [await importProduct(), await importProduct()];
  await mergeTarget("product", source, survivor);

  assert.deepEqual(
    await importProduct({ code: source.barcode, product_name: "Linguine" }),
    survivor,
  );
});

for (const [description, content, fileName, message] of [
  [
    "a comma-separated file",
    "code,product_name\n1,Riso\n",
    "a.csv",
    /tab-separated export: its first line has no column "code"/,
  ],
  ["an empty file", "", "a.csv", /is empty/],
  [
    "a truncated plain file",
    buildExport({}, {}).slice(0, -30),
    "a.csv",
    /is truncated: its last line has 3 of 7 columns/,
  ],
  [
    "a truncated gzip file",
    gzipSync(buildExport({}, {})).subarray(0, -12),
    "a.gz",
    /is truncated: its gzip data ends early/,
  ],
  ["a plain file named .gz", buildExport({}), "a.gz", /is not valid gzip data/],
]) {
  test(`${description} gets a message that names the cause`, async () => {
    await assert.rejects(importText(content, fileName), message);
  });
}

test("--photo-directory gives a reference a photo that any user can then attach", async () => {
  const code = generateBarcode();
  const exportPath = await writeSourceFile("products.tsv", buildExport({ code, quantity: "" }));
  const photoPath = await writeSourceFile(`${code}.jpg`, await createImage(2000).toBuffer());

  const output = await runBackendCommand("importProducts.js", [
    exportPath,
    "--photo-directory",
    path.dirname(photoPath),
  ]);

  assert.match(output, /1 {2}photos attached/);
  const { photoKey } = await getBody(guest, `/lookup/${code}`);
  await createProduct(await signIn(), { barcode: code, photoKey });
  assert.equal((await guest.get(`/media/${photoKey}`)).status, 200);
});

test("every mapped category exists", async () => {
  const categoryIds = listIds((await getBody(guest, "/categories")).items);

  assert.deepEqual(
    MAPPED_CATEGORY_IDS.filter((id) => !categoryIds.includes(id)),
    [],
  );
});

import fs from "node:fs";
import { computeCheckDigit } from "@cartellino/domain/barcode";
import { parseQuantityText } from "@cartellino/domain/quantityText";
import { deriveId } from "./identifiers.js";

const FIRST_BARCODE_PAYLOAD = 800_123_456_789;
const BARCODE_PAYLOAD_STEP = 10;

const PACK_COLORS = {
  blue: "#2f6fc0",
  brown: "#8a5a2b",
  cream: "#efdfbb",
  espresso: "#4a2e22",
  gold: "#d6a332",
  green: "#4c8c3f",
  navy: "#234f92",
  olive: "#6b7d2e",
  orange: "#e5832d",
  pink: "#e58a9b",
  purple: "#5d4a8c",
  red: "#c0392b",
  sky: "#4a9bc4",
  tan: "#d3a56f",
  teal: "#22857f",
  wheat: "#f0cb63",
  wine: "#7d2338",
};

function readTable(fileName) {
  const text = fs.readFileSync(new URL(fileName, import.meta.url), "utf8");
  const [header, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split("\t"));
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

/** The brands are invented. A product whose `typicalCents` is 0 gets no prices. */
export const DEMO_PRODUCTS = readTable("products.tsv").map((row, index) => {
  const payload = String(FIRST_BARCODE_PAYLOAD + index * BARCODE_PAYLOAD_STEP);
  return {
    id: deriveId(`product/${row.name}`),
    barcode: payload + computeCheckDigit(payload),
    name: row.name,
    brand: row.brand,
    categoryId: row.categoryId,
    ...parseQuantityText(row.size),
    visibility: "public",
    typicalCents: Number(row.typicalCents),
    picture: { shape: row.shape, color: PACK_COLORS[row.color], accent: PACK_COLORS[row.accent] },
  };
});

export const DEMO_STORES = readTable("stores.tsv").map(({ chain, addressText, lat, lng }) => ({
  id: deriveId(`store/${addressText}`),
  chain,
  name: chain,
  addressText,
  lat: Number(lat),
  lng: Number(lng),
}));

export function findDemoProduct(name) {
  return DEMO_PRODUCTS.find((product) => product.name === name);
}

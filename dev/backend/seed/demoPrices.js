import { DEMO_PRODUCTS, DEMO_STORES } from "./demoCatalog.js";
import { deriveFraction } from "./identifiers.js";

const MILLISECONDS_PER_DAY = 86_400_000;
const REPORT_INTERVAL_DAYS = 14;
const CHAIN_FACTORS = {
  Lidl: 0.84,
  Eurospin: 0.88,
  Aldi: 0.89,
  MD: 0.9,
  Penny: 0.92,
  Esselunga: 0.95,
  Carrefour: 1.15,
  Pam: 1.22,
};
// The first stores of the table are those around the preview's position.
const NEARBY_STORE_COUNT = 8;

function hasReports(productIndex, storeIndex) {
  const probability = storeIndex < NEARBY_STORE_COUNT ? 0.88 : 0.2;
  return storeIndex < 2 || deriveFraction("stock", productIndex, storeIndex) < probability;
}

/** Each store has one recent report, and older ones on days that the product's stores share. */
function listReportAges(product, drawFraction) {
  const offset = Math.floor(deriveFraction(product.id) * REPORT_INTERVAL_DAYS);
  const sharedAges = Array.from(
    { length: 25 },
    (_, index) => offset + (index + 1) * REPORT_INTERVAL_DAYS,
  );
  return [
    drawFraction("recent") < 0.5 ? 0 : 5,
    ...sharedAges.filter((age) => drawFraction("visit", age) < 0.6),
  ];
}

function buildStoreReports(product, store, userIds) {
  const drawFraction = (...parts) => deriveFraction(product.id, store.id, ...parts);
  const shelfFactor = (CHAIN_FACTORS[store.chain] ?? 1.02) * (0.9 + 0.2 * drawFraction("shelf"));
  return listReportAges(product, drawFraction).map((age) => {
    const isPromo = drawFraction("promo", age) < 0.1;
    const inflationFactor = 1 - (0.07 * age) / 365;
    const cents = product.typicalCents * shelfFactor * inflationFactor * (isPromo ? 0.8 : 1);
    return {
      product_id: product.id,
      store_id: store.id,
      user_id: userIds[Math.floor(drawFraction("user", age) ** 2 * userIds.length)],
      // Shelf prices end in 5 or 9.
      price_cents: Math.floor(cents / 10) * 10 + (cents % 10 < 5 ? 5 : 9),
      is_promo: isPromo,
      observed_at: new Date(
        Date.now() - age * MILLISECONDS_PER_DAY - drawFraction("time", age) * 600_000,
      ),
    };
  });
}

/** Inserts a year of reports that ends today. */
export async function insertDemoPrices(transaction, userIds) {
  const reports = DEMO_PRODUCTS.flatMap((product, productIndex) =>
    DEMO_STORES.filter(
      (_store, storeIndex) => product.typicalCents > 0 && hasReports(productIndex, storeIndex),
    ).flatMap((store) => buildStoreReports(product, store, userIds)),
  );
  await transaction.query({
    text: `
      INSERT INTO price_reports (product_id, store_id, user_id, local_id, price_cents, is_promo, observed_at)
      SELECT product_id, store_id, user_id, gen_random_uuid(), price_cents, is_promo, observed_at
      FROM json_populate_recordset(NULL::price_reports, $1)`,
    values: [JSON.stringify(reports)],
  });
}

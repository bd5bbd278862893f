import { refreshPriceStatistics } from "../../../backend/src/repositories/priceStatisticsRepository.js";
import { insertProduct } from "../../../backend/src/repositories/productRepository.js";
import { insertStore } from "../../../backend/src/repositories/storeRepository.js";
import { upsertUser } from "../../../backend/src/repositories/userRepository.js";
import { seedFlags, seedShopperActivity } from "./demoActivity.js";
import { DEMO_PRODUCTS, DEMO_STORES } from "./demoCatalog.js";
import { insertDemoPrices } from "./demoPrices.js";
import { ensurePackPicture } from "./packPictures.js";

// The last shopper has the fewest reports, and is the one that the test sign-in opens.
const NICKNAMES_BY_SUBJECT = {
  "shopper-2": "riccio_7",
  "shopper-3": "volpe_318",
  "shopper-4": "marta.mi",
  "shopper-5": "tasso_90",
  "shopper-6": "rondine_12",
  shopper: "lontra_42",
};

async function insertCatalog(transaction, photoKeys) {
  const userIds = [];
  for (const [subject, nickname] of Object.entries(NICKNAMES_BY_SUBJECT)) {
    userIds.push(await upsertUser(transaction, { provider: "google", subject, nickname }));
  }
  const pickUserId = (index) => userIds[index % userIds.length];
  for (const [index, store] of DEMO_STORES.entries()) {
    await insertStore(transaction, { ...store, createdBy: pickUserId(index) });
  }
  for (const [index, product] of DEMO_PRODUCTS.entries()) {
    await insertProduct(transaction, {
      ...product,
      photoKey: photoKeys[index],
      ownerId: pickUserId(index),
      updatedAt: new Date(),
    });
  }
  await insertDemoPrices(transaction, userIds);
  await refreshPriceStatistics(
    transaction,
    DEMO_PRODUCTS.map(({ id }) => id),
  );
  return userIds;
}

async function hasCatalog(database) {
  const { exists } = await database.queryRow({
    text: "SELECT EXISTS (SELECT FROM products UNION ALL SELECT FROM stores)",
  });
  return exists;
}

/** Rewrites the pictures that are missing, and seeds a database that has no product or store. */
export async function seedDemoData(context) {
  const { database } = context;
  const photoKeys = await Promise.all(
    DEMO_PRODUCTS.map(({ picture }) => ensurePackPicture(context, picture)),
  );
  if (await hasCatalog(database)) return;

  const userIds = await database.runInTransaction((transaction) =>
    insertCatalog(transaction, photoKeys),
  );
  const userContexts = userIds.map((id) => ({ database, user: { id } }));
  await seedShopperActivity(userContexts.at(-1));
  await seedFlags(userContexts);
  await database.query({ text: "VACUUM ANALYZE" });
}

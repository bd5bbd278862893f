import { listUnusedPhotoKeys } from "../repositories/photoRepository.js";
import * as priceStatisticsRepository from "../repositories/priceStatisticsRepository.js";
import { lockProducts } from "../repositories/productRepository.js";
import { deleteExpiredNonces } from "../repositories/sessionRepository.js";
import { deleteUnusedPhotos } from "./photoService.js";

const UNUSED_PHOTO_RETENTION_MS = 24 * 60 * 60 * 1000;
const STATISTICS_BATCH_SIZE = 200;

/** A read recomputes an expired lowest price by itself. Storing the new one makes it fast again. */
async function refreshExpiredStatistics(database) {
  let productIds;
  do {
    productIds = await priceStatisticsRepository.listExpiredStatisticsProductIds(
      database,
      STATISTICS_BATCH_SIZE,
    );
    await database.runInTransaction(async (transaction) => {
      await lockProducts(transaction, productIds);
      await priceStatisticsRepository.refreshPriceStatistics(transaction, productIds);
    });
  } while (productIds.length === STATISTICS_BATCH_SIZE);
}

export async function runMaintenance({ database, mediaStorage }) {
  await deleteExpiredNonces(database);
  await refreshExpiredStatistics(database);
  const photoKeys = await listUnusedPhotoKeys(
    database,
    new Date(Date.now() - UNUSED_PHOTO_RETENTION_MS),
  );
  await database.runInTransaction((transaction) =>
    deleteUnusedPhotos({ transaction, mediaStorage }, photoKeys),
  );
}

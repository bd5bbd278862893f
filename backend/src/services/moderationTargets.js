// What hiding, restoring and merging do for each type of flag target.

import { NUMBER_LIMITS } from "@cartellino/domain/limits";
import { isSameSize } from "@cartellino/domain/quantity";
import { ApiError } from "../errors/apiError.js";
import { publishEvents } from "../repositories/eventRepository.js";
import * as mergeRepository from "../repositories/mergeRepository.js";
import { refreshPriceStatistics } from "../repositories/priceStatisticsRepository.js";
import * as productRepository from "../repositories/productRepository.js";
import { listStoreProductIds } from "../repositories/reportRepository.js";
import * as storeRepository from "../repositories/storeRepository.js";
import { buildProductChangedEvent, buildStoreChangedEvent } from "./liveEvents.js";
import { changeReportStatus, lockReport, restoreReport } from "./reportStatusService.js";

function throwMergeNotAllowed(message) {
  throw new ApiError("merge_not_allowed", message, { field: "mergedInto" });
}

function assertMergeable(source, survivor) {
  if (source.id === survivor?.id) {
    throw new ApiError("merge_into_self", "mergedInto is the target itself", {
      field: "mergedInto",
    });
  }
  if (
    source.status !== "active" ||
    survivor?.status !== "active" ||
    survivor.visibility === "personal"
  ) {
    throwMergeNotAllowed("The target and mergedInto must both exist and be active and public");
  }
}

async function publishProductChanges(transaction, productIds) {
  await refreshPriceStatistics(transaction, productIds);
  await publishEvents(transaction, productIds.map(buildProductChangedEvent));
}

/** Runs `applyChange` under the lock of every product that is priced at the store. */
async function changeStore(transaction, storeId, applyChange) {
  const productIds = await listStoreProductIds(transaction, storeId);
  await productRepository.lockProducts(transaction, productIds);
  await applyChange();
  await publishProductChanges(transaction, productIds);
  await publishEvents(transaction, [buildStoreChangedEvent(storeId)]);
}

const priceTarget = {
  lockTarget: (transaction, { user, targetId }) => lockReport(transaction, user, targetId),

  changeStatus(transaction, report, status) {
    return status === "active"
      ? restoreReport(transaction, report)
      : changeReportStatus(transaction, report, status);
  },

  mergeTarget: () => throwMergeNotAllowed("A price cannot be merged"),
};

const productTarget = {
  async lockTarget(transaction, { targetId, mergedInto = targetId }) {
    await productRepository.lockProducts(transaction, [targetId, mergedInto]);
    return productRepository.findProductState(transaction, targetId);
  },

  async changeStatus(transaction, product, status) {
    await productRepository.updateProductStatus(transaction, product.id, status);
    await publishProductChanges(transaction, [product.id]);
  },

  async mergeTarget(transaction, source, mergedInto) {
    const survivor = await productRepository.findProductState(transaction, mergedInto);
    assertMergeable(source, survivor);
    const sourceProduct = await productRepository.findProduct(transaction, source.id);
    if (!isSameSize(sourceProduct, await productRepository.findProduct(transaction, survivor.id))) {
      throw new ApiError("merge_size_mismatch", "mergedInto has a different size", {
        field: "mergedInto",
      });
    }
    await mergeRepository.mergeProducts(transaction, {
      sourceId: source.id,
      survivorId: survivor.id,
      maxPackCount: NUMBER_LIMITS.packCount.maximum,
    });
    await publishProductChanges(transaction, [source.id, survivor.id]);
  },
};

const storeTarget = {
  async lockTarget(transaction, { targetId, mergedInto = targetId }) {
    await storeRepository.lockStores(transaction, [targetId, mergedInto]);
    return storeRepository.findStoreState(transaction, targetId);
  },

  changeStatus(transaction, store, status) {
    return changeStore(transaction, store.id, () =>
      storeRepository.updateStoreStatus(transaction, store.id, status),
    );
  },

  async mergeTarget(transaction, source, mergedInto) {
    assertMergeable(source, await storeRepository.findStoreState(transaction, mergedInto));
    await changeStore(transaction, source.id, () =>
      mergeRepository.mergeStores(transaction, { sourceId: source.id, survivorId: mergedInto }),
    );
  },
};

export const MODERATION_TARGETS = {
  price: priceTarget,
  product: productTarget,
  store: storeTarget,
};

import { ApiError } from "../errors/apiError.js";
import * as flagRepository from "../repositories/flagRepository.js";
import { lockVisibleProduct } from "./productAccess.js";
import {
  changeReportStatus,
  hasActiveProductAndStore,
  lockReport,
  throwPriceNotFound,
} from "./reportStatusService.js";
import { lockActiveStore } from "./storeService.js";

const AUTOMATIC_FLAG_COUNT = 3;

const TARGET_LOCKS = {
  async price(transaction, user, priceId) {
    const report = await lockReport(transaction, user, priceId);
    if (report.userId === user.id) {
      throw new ApiError("own_price_flag", "An author withdraws a price and cannot flag it", {
        field: "targetId",
      });
    }
    const isFlaggable = report.status === "active" || report.status === "flagged";
    if (!isFlaggable || !(await hasActiveProductAndStore(transaction, report))) {
      throwPriceNotFound();
    }
    return report;
  },

  async product(transaction, user, productId) {
    const product = await lockVisibleProduct(transaction, user, productId);
    if (product.visibility === "personal") {
      throw new ApiError("forbidden", "A personal product cannot be flagged", {
        field: "targetId",
      });
    }
    return product;
  },

  store: (transaction, _user, storeId) => lockActiveStore(transaction, storeId),
};

/** @returns {Promise<{ resource: object, isCreated: boolean }>} */
export function createFlag({ database, user }, { targetType, targetId, reason, note }) {
  return database.runInTransaction(async (transaction) => {
    const row = await TARGET_LOCKS[targetType](transaction, user, targetId);
    const target = { targetType, targetId: row.id };
    const flag = await flagRepository.insertFlag(transaction, {
      ...target,
      userId: user.id,
      reason,
      note: note || null,
    });
    if (!flag) {
      return {
        resource: await flagRepository.findOpenFlag(transaction, target, user.id),
        isCreated: false,
      };
    }
    if (
      targetType === "price" &&
      (await flagRepository.countFlaggingUsers(transaction, target)) >= AUTOMATIC_FLAG_COUNT
    ) {
      await changeReportStatus(transaction, row, "flagged");
    }
    return { resource: flag, isCreated: true };
  });
}

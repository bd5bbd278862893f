import { clampToNow } from "@cartellino/domain/clock";
import { getRomeDay } from "@cartellino/domain/day";
import { ApiError } from "../errors/apiError.js";
import { publishEvents } from "../repositories/eventRepository.js";
import { resolveFlags } from "../repositories/flagRepository.js";
import { findPriceByLocalId } from "../repositories/priceRepository.js";
import { refreshPriceStatistics } from "../repositories/priceStatisticsRepository.js";
import * as reportRepository from "../repositories/reportRepository.js";
import { buildPriceCreatedEvent, buildPriceRemovedEvent } from "./liveEvents.js";
import { lockVisibleProduct } from "./productAccess.js";
import { changeReportStatus, lockReport } from "./reportStatusService.js";
import { lockActiveStore } from "./storeService.js";

function isDisputedAmount(dailyReports, priceCents) {
  return dailyReports.some((report) => report.isDisputed && report.priceCents === priceCents);
}

async function insertPrice(transaction, user, input) {
  const store = await lockActiveStore(transaction, input.storeId);
  const product = await lockVisibleProduct(transaction, user, input.productId);
  const observedAt = clampToNow(input.observedAt);
  const report = {
    ...input,
    productId: product.id,
    storeId: store.id,
    userId: user.id,
    isPrivate: product.visibility === "personal",
    observedAt,
    observedOn: getRomeDay(observedAt),
  };

  const dailyReports = await reportRepository.listDailyReports(transaction, report);
  if (isDisputedAmount(dailyReports, report.priceCents)) {
    throw new ApiError(
      "price_under_review",
      `priceCents ${report.priceCents} was flagged or hidden for this store and day`,
      {
        field: "priceCents",
      },
    );
  }
  const activeReport = dailyReports.find(({ status }) => status === "active");
  if (activeReport?.observedAt > observedAt) {
    return reportRepository.insertReport(transaction, { ...report, status: "superseded" });
  }

  if (activeReport) {
    await reportRepository.updateReportStatus(transaction, activeReport.id, "superseded");
  }
  const price = await reportRepository.insertReport(transaction, { ...report, status: "active" });
  await refreshPriceStatistics(transaction, [product.id]);
  await publishEvents(transaction, [
    ...(activeReport ? [buildPriceRemovedEvent(activeReport)] : []),
    buildPriceCreatedEvent(report, price),
  ]);
  return price;
}

/** @returns {Promise<{ resource: object, isCreated: boolean }>} */
export async function createPrice({ database, user }, input) {
  try {
    const price = await database.runInTransaction((transaction) =>
      insertPrice(transaction, user, input),
    );
    return { resource: price, isCreated: true };
  } catch (error) {
    if (error.code === "service_unavailable") throw error;
    // A replay fails on the unique (user_id, local_id), or earlier if its product or store has since
    // been hidden. Either way it gets the first result.
    const price = await findPriceByLocalId(database, { userId: user.id, localId: input.localId });
    if (!price) throw error;
    return { resource: price, isCreated: false };
  }
}

export function withdrawPrice({ database, user }, priceId) {
  return database.runInTransaction(async (transaction) => {
    const report = await lockReport(transaction, user, priceId);
    if (report.userId !== user.id) {
      throw new ApiError("forbidden", "Only its author may withdraw a price");
    }
    if (report.status === "withdrawn") return;
    await changeReportStatus(transaction, report, "withdrawn");
    await resolveFlags(transaction, { targetType: "price", targetId: report.id });

    const dailyReports = await reportRepository.listDailyReports(transaction, report);
    if (dailyReports.some(({ status }) => status === "active")) return;
    const previous = dailyReports.find(({ status }) => status !== "withdrawn");
    if (previous?.status === "superseded" && !isDisputedAmount(dailyReports, previous.priceCents)) {
      await changeReportStatus(transaction, previous, "active");
    }
  });
}

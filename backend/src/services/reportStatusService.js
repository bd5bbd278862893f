import { ApiError } from "../errors/apiError.js";
import { publishEvents } from "../repositories/eventRepository.js";
import { listPricesByIds } from "../repositories/priceRepository.js";
import { refreshPriceStatistics } from "../repositories/priceStatisticsRepository.js";
import { findProductState, lockProductState } from "../repositories/productRepository.js";
import * as reportRepository from "../repositories/reportRepository.js";
import { findStoreState } from "../repositories/storeRepository.js";
import { buildPriceCreatedEvent, buildPriceRemovedEvent } from "./liveEvents.js";

export function throwPriceNotFound() {
  throw new ApiError("price_not_found", "The price does not exist");
}

/** Reads a report that `user` may see, under the lock of its product. */
export async function lockReport(transaction, user, reportId) {
  let report = await reportRepository.findReport(transaction, reportId);
  let lockedProductId;
  // A merge can move the report to another product while this transaction waits for the lock.
  while (report && report.productId !== lockedProductId) {
    lockedProductId = report.productId;
    await lockProductState(transaction, lockedProductId);
    report = await reportRepository.findReport(transaction, reportId);
  }
  if (!report || (report.isPrivate && report.userId !== user.id)) throwPriceNotFound();
  return report;
}

/** Tests whether neither the product nor the store of `report` is hidden. */
export async function hasActiveProductAndStore(database, { productId, storeId }) {
  const product = await findProductState(database, productId);
  const store = await findStoreState(database, storeId);
  return product.status === "active" && store.status === "active";
}

async function buildStatusEvents(transaction, report, status) {
  if (report.status === "active") return [buildPriceRemovedEvent(report)];
  if (status !== "active" || !(await hasActiveProductAndStore(transaction, report))) return [];
  const [price] = await listPricesByIds(transaction, [report.id]);
  return [buildPriceCreatedEvent(report, price)];
}

/** Changes the status of a locked report, with the statistics and events that follow from it. */
export async function changeReportStatus(transaction, report, status) {
  if (report.status === status) return;
  await reportRepository.updateReportStatus(transaction, report.id, status);
  await refreshPriceStatistics(transaction, [report.productId]);
  await publishEvents(transaction, await buildStatusEvents(transaction, report, status));
}

/** Makes a flagged or hidden report count again, unless its author has a newer one for that day. */
export async function restoreReport(transaction, report) {
  if (!report.isDisputed) return;
  const dailyReports = await reportRepository.listDailyReports(transaction, report);
  const [newest, older] = dailyReports.filter(
    ({ id, status }) => id === report.id || status === "active",
  );
  if (older) await changeReportStatus(transaction, older, "superseded");
  await changeReportStatus(transaction, newest ?? report, "active");
}

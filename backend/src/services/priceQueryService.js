import { ApiError } from "../errors/apiError.js";
import * as priceRepository from "../repositories/priceRepository.js";
import * as priceStatisticsRepository from "../repositories/priceStatisticsRepository.js";
import { ID_SCHEMA, NUMBER_SORT_KEY, buildPage, decodeCursor } from "../utils/pagination.js";
import { findVisibleProduct } from "./productAccess.js";

/** Returns the scope of `selectVisibleReports` for a product that the caller may see. */
export async function resolvePriceScope({ database, user }, productId, { days, area } = {}) {
  const product = await findVisibleProduct(database, user, productId);
  return { productId: product.id, viewerId: user?.id, days, area };
}

export async function listPrices(context, productId, { days, cursor, limit }) {
  const rows = await priceRepository.listRecentPrices(context.database, {
    scope: await resolvePriceScope(context, productId, { days }),
    afterId: decodeCursor(cursor, ID_SCHEMA),
    rowCount: limit + 1,
  });
  return buildPage(rows, limit);
}

export async function listStorePrices(context, productId, query) {
  const { days, near, sort, storeId, cursor, limit } = query;
  if (sort === "distance" && !near) {
    throw new ApiError("validation_failed", "sort=distance requires near", { field: "near" });
  }
  const rows = await priceRepository.listStorePrices(context.database, {
    scope: await resolvePriceScope(context, productId, { days }),
    near,
    sort,
    storeId,
    after: decodeCursor(cursor, NUMBER_SORT_KEY),
    rowCount: limit + 1,
  });
  return buildPage(rows, limit);
}

export async function getPriceSummary(context, productId, { area }) {
  const scope = await resolvePriceScope(context, productId, { area });
  return priceStatisticsRepository.computePriceSummary(context.database, scope);
}

export async function getPriceReport(context, productId, { days }) {
  const scope = await resolvePriceScope(context, productId, { days });
  return priceStatisticsRepository.computePriceReport(context.database, scope);
}

export async function listOwnPrices({ database, user }, { cursor, limit }) {
  const rows = await priceRepository.listOwnPrices(database, {
    userId: user.id,
    afterId: decodeCursor(cursor, ID_SCHEMA),
    rowCount: limit + 1,
  });
  return buildPage(rows, limit);
}

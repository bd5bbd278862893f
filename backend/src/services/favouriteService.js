import { clampToNow } from "@cartellino/domain/clock";
import { publishEvents } from "../repositories/eventRepository.js";
import * as favouriteRepository from "../repositories/favouriteRepository.js";
import { INTEGER_SORT_KEY, buildPage, decodeCursor } from "../utils/pagination.js";
import { buildAccountChangedEvent } from "./liveEvents.js";
import { lockVisibleProduct } from "./productAccess.js";

export async function listFavourites({ database, user }, { cursor, limit }) {
  const rows = await favouriteRepository.listFavourites(database, {
    userId: user.id,
    after: decodeCursor(cursor, INTEGER_SORT_KEY),
    rowCount: limit + 1,
  });
  return buildPage(rows, limit);
}

export function writeFavourite({ database, user }, productId, { isDeleted, updatedAt }) {
  return database.runInTransaction(async (transaction) => {
    const product = await lockVisibleProduct(transaction, user, productId);
    await favouriteRepository.upsertFavourite(transaction, {
      userId: user.id,
      productId: product.id,
      isDeleted,
      updatedAt: clampToNow(updatedAt),
    });
    await publishEvents(transaction, [buildAccountChangedEvent(user.id, "favourites")]);
  });
}

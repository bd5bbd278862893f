import { clampToNow } from "@cartellino/domain/clock";
import { MAX_SHOPPING_LIST_ITEMS } from "@cartellino/domain/limits";
import { compareShoppingList } from "@cartellino/domain/listComparison";
import { ApiError } from "../errors/apiError.js";
import { listAreaAmounts } from "../repositories/areaPriceRepository.js";
import { publishEvents } from "../repositories/eventRepository.js";
import * as shoppingListRepository from "../repositories/shoppingListRepository.js";
import { listStoresInArea } from "../repositories/storeRepository.js";
import { buildSinglePage } from "../utils/pagination.js";
import { buildAccountChangedEvent } from "./liveEvents.js";
import { lockVisibleProduct } from "./productAccess.js";

export async function listItems({ database, user }) {
  return buildSinglePage(await shoppingListRepository.listItems(database, user.id));
}

function writeItem({ database, user }, productId, { updatedAt, ...fields }) {
  return database.runInTransaction(async (transaction) => {
    const product = await lockVisibleProduct(transaction, user, productId);
    const previousCount = await shoppingListRepository.lockAndCountItems(transaction, user.id);
    await shoppingListRepository.upsertItem(transaction, {
      ...fields,
      userId: user.id,
      productId: product.id,
      updatedAt: clampToNow(updatedAt),
    });
    const itemCount = await shoppingListRepository.lockAndCountItems(transaction, user.id);
    if (itemCount > Math.max(previousCount, MAX_SHOPPING_LIST_ITEMS)) {
      throw new ApiError(
        "shopping_list_full",
        `The list holds at most ${MAX_SHOPPING_LIST_ITEMS} items`,
      );
    }
    await publishEvents(transaction, [buildAccountChangedEvent(user.id, "shoppingList")]);
  });
}

export function putItem(context, productId, { packCount, isChecked, updatedAt }) {
  return writeItem(context, productId, { packCount, isChecked, isDeleted: false, updatedAt });
}

export function removeItem(context, productId, { updatedAt }) {
  return writeItem(context, productId, {
    packCount: 1,
    isChecked: false,
    isDeleted: true,
    updatedAt,
  });
}

export async function compareStores({ database, user }, { area }) {
  const [items, stores] = await Promise.all([
    shoppingListRepository.listUncheckedItems(database, user.id),
    listStoresInArea(database, area),
  ]);
  const scope = { productIds: items.map(({ productId }) => productId), viewerId: user.id, area };
  const amountsByProductId = await listAreaAmounts(database, scope, stores);
  const pricedItems = items.map((item) => ({
    ...item,
    amounts: amountsByProductId.get(item.productId),
  }));
  return compareShoppingList(pricedItems, stores);
}

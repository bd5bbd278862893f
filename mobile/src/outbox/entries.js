import { getRomeDay } from "@cartellino/domain/day";
import { writeFavourite } from "@/api/favourites";
import { isTransientError } from "@/api/httpClient";
import { createPrice, withdrawPrice } from "@/api/prices";
import { deleteProduct, fetchProductByBarcode, updateProduct } from "@/api/products";
import { writeListItem } from "@/api/shoppingList";

/**
 * @typedef {object} OutboxEntry
 * @property {string} id for a price, its `localId`
 * @property {"price" | "withdrawal" | "favourite" | "listItem" | "personalProduct"} type
 * @property {object} payload
 * @property {number} attempts
 * @property {number} nextAttemptAt milliseconds since the epoch
 * @property {boolean} [isAttempted] whether the server may have received it
 * @property {string} [errorCode] set once the entry is "Not sent"
 */

/** Names the record that `entry` writes. A newer entry replaces a queued one with the same key. */
export function getRecordKey({ id, type, payload }) {
  if (type === "withdrawal") return id;
  if (type !== "price") return `${type}:${payload.product.id}`;
  return [
    type,
    payload.product?.id ?? payload.barcode,
    payload.store.id,
    getRomeDay(payload.observedAt),
  ].join(":");
}

async function sendPrice(httpClient, { id, payload }, signal) {
  const { barcode, store, priceCents, isPromo, observedAt } = payload;
  const product = payload.product ?? (await fetchProductByBarcode(httpClient, barcode, signal));
  if (!product) {
    throw Object.assign(new Error(`No product has the barcode ${barcode}`), {
      status: 404,
      code: "unknown_barcode",
    });
  }
  const input = {
    localId: id,
    productId: product.id,
    storeId: store.id,
    priceCents,
    isPromo,
    observedAt,
  };
  return createPrice(httpClient, input, signal);
}

/** An undone entry is replayed first: that gives its price id, and no late request can follow it. */
async function sendWithdrawal(httpClient, { payload }, signal) {
  const price =
    payload.price ??
    (await sendPrice(httpClient, payload.undoneEntry, signal).catch((error) => {
      if (isTransientError(error) || error.status === 401) throw error;
    }));
  if (price) await withdrawPrice(httpClient, price.id, signal);
  return price;
}

function sendPersonalProduct(httpClient, { payload }, signal) {
  const writeProduct = payload.isRemoved ? deleteProduct : updateProduct;
  return writeProduct(httpClient, { ...payload.product, updatedAt: payload.updatedAt }, signal);
}

const SENDERS = {
  price: sendPrice,
  withdrawal: sendWithdrawal,
  personalProduct: sendPersonalProduct,
  favourite: (httpClient, { payload }, signal) => writeFavourite(httpClient, payload, signal),
  listItem: (httpClient, { payload }, signal) => writeListItem(httpClient, payload, signal),
};

export function sendEntry(httpClient, entry, signal) {
  return SENDERS[entry.type](httpClient, entry, signal);
}

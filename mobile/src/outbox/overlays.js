// Each function applies queued entries to a list from the server, so that a change shows at once.

/** For favourites and personal products, which list the newest first. */
export function applyProductEntries(products, entries) {
  return entries.reduce((list, { payload }) => {
    const others = list.filter(({ id }) => id !== payload.product.id);
    return payload.isRemoved ? others : [payload.product, ...others];
  }, products);
}

export function applyListItemEntries(items, entries) {
  const itemsByProductId = new Map(items.map((item) => [item.product.id, item]));
  for (const { payload } of entries) {
    const { product, packCount, isChecked, isRemoved } = payload;
    if (isRemoved) itemsByProductId.delete(product.id);
    else itemsByProductId.set(product.id, { product, packCount, isChecked });
  }
  return [...itemsByProductId.values()];
}

/** Tests whether a server `price` is still shown by its queued entry, or waits to be withdrawn. */
export function isPriceQueued(price, entries) {
  return entries.some(
    ({ id, payload }) =>
      payload.price?.id === price.id || (payload.undoneEntry?.id ?? id) === price.localId,
  );
}

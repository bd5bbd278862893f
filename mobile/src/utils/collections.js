/** Keeps the first of the items that share an id. */
export function removeDuplicates(items, getId = (item) => item.id) {
  const seenIds = new Set();
  return items.filter((item) => !seenIds.has(getId(item)) && seenIds.add(getId(item)));
}

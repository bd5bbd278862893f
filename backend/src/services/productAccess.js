import { ApiError } from "../errors/apiError.js";
import * as productRepository from "../repositories/productRepository.js";

/** Follows merges to the survivor, and refuses a product that `user` may not see. */
async function resolveProduct(readState, { productId, user, includeDeleted, includeHidden }) {
  let state = await readState(productId);
  while (state?.mergedInto) state = await readState(state.mergedInto);

  const isForeign = state?.visibility === "personal" && state.ownerId !== user?.id;
  if (!state || isForeign || (state.status === "deleted" && !includeDeleted)) {
    throwProductNotFound();
  }
  if (state.status === "hidden" && !includeHidden) throwProductRemoved();
  return state;
}

export function throwProductNotFound() {
  throw new ApiError("product_not_found", "The product does not exist", { field: "productId" });
}

export function throwProductRemoved() {
  throw new ApiError("product_removed", "A moderator has hidden the product", {
    field: "productId",
  });
}

export function findVisibleProduct(database, user, productId, options) {
  return resolveProduct((id) => productRepository.findProductState(database, id), {
    productId,
    user,
    ...options,
  });
}

/** As `findVisibleProduct`, and holds the product's write lock until the transaction ends. */
export function lockVisibleProduct(transaction, user, productId, options) {
  return resolveProduct((id) => productRepository.lockProductState(transaction, id), {
    productId,
    user,
    ...options,
  });
}

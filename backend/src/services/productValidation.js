import { listEditableFields } from "@cartellino/domain/editRights";
import { ApiError } from "../errors/apiError.js";
import { findCategory } from "../repositories/categoryRepository.js";
import * as productRepository from "../repositories/productRepository.js";
import { isPricedByOtherUser } from "../repositories/reportRepository.js";
import { assertPhotoAttachable } from "./photoService.js";

export async function findEditableFields(database, user, product) {
  return listEditableFields(product, {
    isOwner: product.ownerId === user.id,
    isModerator: user.role === "moderator",
    isPricedByOthers: await isPricedByOtherUser(database, {
      productId: product.id,
      userId: user.id,
    }),
  });
}

export async function assertChangesAllowed(database, user, product, changedFields) {
  const editableFields = await findEditableFields(database, user, product);
  const field = changedFields.find((changedField) => !editableFields.includes(changedField));
  if (!field) return;
  if (field === "visibility") {
    throw new ApiError("public_product_permanent", "A public product cannot become personal", {
      field,
    });
  }
  if (product.ownerId === user.id) {
    throw new ApiError(
      "product_locked",
      `${field} is locked: another user has priced the product`,
      { field },
    );
  }
  throw new ApiError("forbidden", `Only the creator or a moderator may change ${field}`, { field });
}

/** A public product conflicts with a public one, and a personal product with its owner's other ones. */
async function assertBarcodeAvailable(transaction, user, { id, barcode, visibility }) {
  await productRepository.lockProductKey(transaction, barcode);
  const holders = await productRepository.listBarcodeHolders(transaction, {
    barcode,
    viewerId: user.id,
  });
  const conflict = holders.find(
    ({ product }) => product.visibility === visibility && product.id !== id,
  );
  const isMergedBarcode =
    visibility === "public" && holders.some(({ product }) => product.barcode !== barcode);
  if (conflict || isMergedBarcode) {
    throw new ApiError("barcode_taken", `Another product has the barcode ${barcode}`, {
      field: "barcode",
      details: conflict && !conflict.isHidden ? { product: conflict.product } : undefined,
    });
  }
}

/** Checks those of `changedFields` whose validity depends on other rows. */
export async function assertReferencesValid(transaction, user, product, changedFields) {
  const isChanged = (field) => changedFields.includes(field);
  if (isChanged("categoryId") && !(await findCategory(transaction, product.categoryId))) {
    throw new ApiError("category_not_found", `No category has the id ${product.categoryId}`, {
      field: "categoryId",
    });
  }
  if (product.photoKey && isChanged("photoKey")) {
    await assertPhotoAttachable(transaction, user, product.photoKey);
  }
  if (product.barcode && (isChanged("barcode") || isChanged("visibility"))) {
    await assertBarcodeAvailable(transaction, user, product);
  }
}

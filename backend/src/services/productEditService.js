import { clampToNow } from "@cartellino/domain/clock";
import { PRODUCT_FIELDS } from "@cartellino/domain/editRights";
import { ApiError } from "../errors/apiError.js";
import { publishEvents } from "../repositories/eventRepository.js";
import { refreshPriceStatistics } from "../repositories/priceStatisticsRepository.js";
import * as productRepository from "../repositories/productRepository.js";
import { requireBarcode } from "../utils/barcodeInput.js";
import { buildAccountChangedEvent, buildProductChangedEvent } from "./liveEvents.js";
import { findVisibleProduct, lockVisibleProduct, throwProductNotFound } from "./productAccess.js";
import {
  assertChangesAllowed,
  assertReferencesValid,
  findEditableFields,
} from "./productValidation.js";

const NEW_PRODUCT = { barcode: null, brand: null, photoKey: null, visibility: "public" };

/** Applies the fields that `input` has to `product`, in their stored form. */
function applyInput(product, input) {
  const edited = { ...product, ...input };
  return {
    ...edited,
    id: product.id ?? input.id,
    barcode: edited.barcode ? requireBarcode(edited.barcode) : null,
    brand: edited.brand || null,
    updatedAt: clampToNow(input.updatedAt),
  };
}

function listChangedFields(stored, edited) {
  return PRODUCT_FIELDS.filter((field) => stored[field] !== edited[field]);
}

function publishProductChange(transaction, user, productId) {
  return publishEvents(transaction, [
    buildProductChangedEvent(productId),
    buildAccountChangedEvent(user.id, "products"),
  ]);
}

export async function getEditRights({ database, user }, productId) {
  const state = await findVisibleProduct(database, user, productId);
  const product = { ...state, ...(await productRepository.findProduct(database, state.id)) };
  return { editableFields: await findEditableFields(database, user, product) };
}

/** @returns {Promise<{ resource: object, isCreated: boolean }>} */
export function createProduct({ database, user }, input) {
  const product = { ...applyInput(NEW_PRODUCT, input), ownerId: user.id };

  return database.runInTransaction(async (transaction) => {
    await productRepository.lockProductKey(transaction, product.id);
    const existing = await productRepository.findProductState(transaction, product.id);
    if (existing && existing.ownerId !== user.id) {
      throw new ApiError("id_conflict", "id is already in use", { field: "id" });
    }
    if (!existing) {
      await assertReferencesValid(transaction, user, product, PRODUCT_FIELDS);
      await productRepository.insertProduct(transaction, product);
      await publishEvents(transaction, [buildAccountChangedEvent(user.id, "products")]);
    }
    const { id } = await findVisibleProduct(transaction, user, product.id);
    return { resource: await productRepository.findProduct(transaction, id), isCreated: !existing };
  });
}

export function updateProduct({ database, user }, productId, input) {
  return database.runInTransaction(async (transaction) => {
    const state = await lockVisibleProduct(transaction, user, productId, {
      includeDeleted: input.updatedAt !== undefined,
    });
    const stored = await productRepository.findProduct(transaction, state.id);
    const edited = applyInput(stored, input);
    const isDeleted = state.status === "deleted";
    if (edited.updatedAt < state.updatedAt) return isDeleted ? throwProductNotFound() : stored;

    const changedFields = isDeleted ? PRODUCT_FIELDS : listChangedFields(stored, edited);
    // An edit that changes nothing must not let another user advance a public product's updatedAt.
    if (changedFields.length === 0 && state.visibility === "public") return stored;
    await assertChangesAllowed(transaction, user, { ...state, ...stored }, changedFields);
    await assertReferencesValid(transaction, user, edited, changedFields);

    await productRepository.updateProduct(transaction, edited);
    await refreshPriceStatistics(transaction, [state.id]);
    await publishProductChange(transaction, user, state.id);
    return productRepository.findProduct(transaction, state.id);
  });
}

export function deleteProduct({ database, user }, productId, query) {
  return database.runInTransaction(async (transaction) => {
    const state = await lockVisibleProduct(transaction, user, productId, { includeDeleted: true });
    if (state.visibility === "public") {
      throw new ApiError("forbidden", "A public product cannot be deleted");
    }
    const updatedAt = clampToNow(query.updatedAt);
    if (updatedAt < state.updatedAt) return;
    await productRepository.markProductDeleted(transaction, { productId: state.id, updatedAt });
    await publishProductChange(transaction, user, state.id);
  });
}

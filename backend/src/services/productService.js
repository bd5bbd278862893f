import * as productRepository from "../repositories/productRepository.js";
import { findReference } from "../repositories/referenceRepository.js";
import { requireBarcode } from "../utils/barcodeInput.js";
import { INTEGER_SORT_KEY, buildPage, buildSinglePage, decodeCursor } from "../utils/pagination.js";
import { findVisibleProduct, throwProductNotFound, throwProductRemoved } from "./productAccess.js";

export async function getProduct({ database, user }, productId) {
  const { id } = await findVisibleProduct(database, user, productId);
  return productRepository.findProduct(database, id);
}

async function resolveBarcode({ database, user }, barcode) {
  const holders = await productRepository.listBarcodeHolders(database, {
    barcode,
    viewerId: user?.id,
  });
  const product = holders.find(({ isHidden }) => !isHidden)?.product;
  return { product, isRemoved: !product && holders.length > 0 };
}

export async function findProductByBarcode(context, barcodeText) {
  const { product } = await resolveBarcode(context, requireBarcode(barcodeText));
  return buildSinglePage(product ? [product] : []);
}

export async function lookUpBarcode(context, barcodeText) {
  const barcode = requireBarcode(barcodeText);
  const { product, isRemoved } = await resolveBarcode(context, barcode);
  if (isRemoved) throwProductRemoved();
  const source =
    product ?? (await findReference(context.database, barcode)) ?? throwProductNotFound();
  const { name, brand, categoryId, unit, netQuantity, photoKey } = source;
  return { barcode, name, brand, categoryId, unit, netQuantity, photoKey };
}

export async function listPersonalProducts({ database, user }, { cursor, limit }) {
  const rows = await productRepository.listPersonalProducts(database, {
    ownerId: user.id,
    after: decodeCursor(cursor, INTEGER_SORT_KEY),
    rowCount: limit + 1,
  });
  return buildPage(rows, limit);
}

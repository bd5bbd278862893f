import { UNITS, computeUnitPriceCents, getBaseUnit } from "@cartellino/domain/quantity";
import { findCategory } from "../repositories/categoryRepository.js";
import { listCheapestAreaPrices } from "../repositories/priceRepository.js";
import { listMostPricedProducts } from "../repositories/productRepository.js";
import { buildSinglePage } from "../utils/pagination.js";
import { getProduct } from "./productService.js";

const ALTERNATIVE_COUNT = 3;
const CANDIDATE_COUNT = 100;

export async function listAlternatives(context, productId, { area }) {
  const { database, user } = context;
  const listNearbyPrices = (products) =>
    listCheapestAreaPrices(database, {
      productIds: products.map(({ id }) => id),
      viewerId: user?.id,
      area,
    });

  const product = await getProduct(context, productId);
  const category = await findCategory(database, product.categoryId);
  const [nearbyPrice] = await listNearbyPrices([product]);
  const referenceCents = nearbyPrice?.priceCents ?? product.lowestPriceCents;
  // The products of a top-level category, such as Other, do not replace one another.
  if (!category.parentId || referenceCents === null) return buildSinglePage([]);

  const referenceUnitCents = computeUnitPriceCents(referenceCents, product);
  const isCheaper = (priceCents, size) =>
    computeUnitPriceCents(priceCents, size) < referenceUnitCents;
  const mostPricedProducts = await listMostPricedProducts(database, {
    categoryId: product.categoryId,
    units: UNITS.filter((unit) => getBaseUnit(unit) === getBaseUnit(product.unit)),
    rowCount: CANDIDATE_COUNT,
  });
  const candidates = mostPricedProducts.filter(
    (candidate) => candidate.id !== product.id && isCheaper(candidate.lowestPriceCents, candidate),
  );

  const getUnitCents = (alternative) =>
    computeUnitPriceCents(alternative.price.priceCents, alternative.product);
  const alternatives = (await listNearbyPrices(candidates))
    .map((price) => ({ product: candidates.find(({ id }) => id === price.productId), price }))
    .filter((alternative) => getUnitCents(alternative) < referenceUnitCents)
    .sort((first, second) => getUnitCents(first) - getUnitCents(second));
  return buildSinglePage(alternatives.slice(0, ALTERNATIVE_COUNT));
}

import { UNITS, computeUnitPriceCents, getBaseUnit } from "@cartellino/domain/quantity";
import { listCheapestAreaPrices } from "../repositories/areaPriceRepository.js";
import { findCategory } from "../repositories/categoryRepository.js";
import { listMostPricedProducts } from "../repositories/productRepository.js";
import { buildSinglePage } from "../utils/pagination.js";
import { getProduct } from "./productService.js";

const ALTERNATIVE_COUNT = 3;
const CANDIDATE_COUNT = 100;
const FIRST_BATCH_SIZE = 12;

const getUnitCents = ({ product, price }) => computeUnitPriceCents(price.priceCents, product);
/** No nearby price is below the national lowest. */
const getLowerBoundCents = (product) => computeUnitPriceCents(product.lowestPriceCents, product);

async function listNearbyOffers({ database, user }, products, area) {
  const productIds = products.map(({ id }) => id);
  const prices = await listCheapestAreaPrices(database, { productIds, viewerId: user?.id, area });
  return prices.map((price) => ({
    product: products.find(({ id }) => id === price.productId),
    price,
  }));
}

/** Reads the candidates with the lowest bounds first: their offers often rule out all the others. */
async function findCheapestOffers(context, candidates, { area, referenceUnitCents }) {
  const sorted = candidates.toSorted(
    (first, second) => getLowerBoundCents(first) - getLowerBoundCents(second),
  );
  let offers = [];
  for (const batch of [sorted.slice(0, FIRST_BATCH_SIZE), sorted.slice(FIRST_BATCH_SIZE)]) {
    const limitCents =
      offers.length === ALTERNATIVE_COUNT ? getUnitCents(offers.at(-1)) : referenceUnitCents;
    const products = batch.filter((product) => getLowerBoundCents(product) < limitCents);
    const newOffers = await listNearbyOffers(context, products, area);
    offers = [...offers, ...newOffers.filter((offer) => getUnitCents(offer) < limitCents)]
      .sort((first, second) => getUnitCents(first) - getUnitCents(second))
      .slice(0, ALTERNATIVE_COUNT);
  }
  return offers;
}

export async function listAlternatives(context, productId, { area }) {
  const product = await getProduct(context, productId);
  const [category, [nearbyOffer], mostPricedProducts] = await Promise.all([
    findCategory(context.database, product.categoryId),
    listNearbyOffers(context, [product], area),
    listMostPricedProducts(context.database, {
      categoryId: product.categoryId,
      units: UNITS.filter((unit) => getBaseUnit(unit) === getBaseUnit(product.unit)),
      rowCount: CANDIDATE_COUNT,
    }),
  ]);
  const referenceCents = nearbyOffer?.price.priceCents ?? product.lowestPriceCents;
  // The products of a top-level category, such as Other, do not replace one another.
  if (!category.parentId || referenceCents === null) return buildSinglePage([]);

  const candidates = mostPricedProducts.filter(({ id }) => id !== product.id);
  const referenceUnitCents = computeUnitPriceCents(referenceCents, product);
  return buildSinglePage(
    await findCheapestOffers(context, candidates, { area, referenceUnitCents }),
  );
}

import { isSameSize } from "@cartellino/domain/quantity";
import { normalizeText } from "@cartellino/domain/text";
import { findProduct } from "../repositories/productRepository.js";
import { findStore } from "../repositories/storeRepository.js";
import { findFlagTarget } from "./moderationService.js";
import { searchProducts } from "./searchService.js";
import { listStores } from "./storeService.js";

const CANDIDATE_COUNT = 10;
const SEARCH_RESULT_COUNT = 50;
const NEARBY_STORE_METERS = 1000;

function listLabelWords({ name, brand }) {
  return new Set(normalizeText(`${name} ${brand ?? ""}`).split(" "));
}

/** The Jaccard index of the words of two products' names and brands. */
function computeSimilarity(first, second) {
  const [firstWords, secondWords] = [first, second].map(listLabelWords);
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}

/** The whole name, then its first and its longest word, each with and without the brand. */
function listSearchTexts({ name, brand }) {
  const words = normalizeText(name).split(" ");
  const [longestWord] = words.toSorted((first, second) => second.length - first.length);
  const wordTexts = [words[0], longestWord].flatMap((word) => [
    word,
    `${word} ${brand ?? ""}`.trim(),
  ]);
  return [...new Set([name, ...wordTexts])];
}

async function listProductCandidates(context, productId, text) {
  const product = await findProduct(context.database, productId);
  const pages = await Promise.all(
    (text ? [text] : listSearchTexts(product)).map((q) =>
      searchProducts(context, { q, limit: SEARCH_RESULT_COUNT }),
    ),
  );
  const matches = new Map(pages.flatMap(({ items }) => items).map((match) => [match.id, match]));
  return [...matches.values()]
    .filter((match) => match.id !== product.id && isSameSize(match, product))
    .sort((first, second) => computeSimilarity(second, product) - computeSimilarity(first, product))
    .slice(0, CANDIDATE_COUNT);
}

async function listStoreCandidates(context, storeId, text) {
  const store = await findStore(context.database, storeId);
  const { items } = await listStores(context, { near: store, q: text, limit: CANDIDATE_COUNT });
  return items.filter(
    ({ id, distanceMeters }) => id !== store.id && (text || distanceMeters <= NEARBY_STORE_METERS),
  );
}

export async function listMergeCandidates(context, flagId, { q }) {
  const { targetType, targetId } = await findFlagTarget(context.database, flagId);
  return {
    products: targetType === "product" ? await listProductCandidates(context, targetId, q) : [],
    stores: targetType === "store" ? await listStoreCandidates(context, targetId, q) : [],
  };
}

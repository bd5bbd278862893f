import { normalizeText } from "@cartellino/domain/text";
import { ApiError } from "../errors/apiError.js";
import { loadChains } from "../repositories/chainRepository.js";
import * as storeRepository from "../repositories/storeRepository.js";
import { listNearestStores, listStoresByName } from "../repositories/storeSearchRepository.js";
import {
  NUMBER_SORT_KEY,
  TEXT_SORT_KEY,
  buildPage,
  buildSinglePage,
  decodeCursor,
} from "../utils/pagination.js";
import { isInItaly } from "../utils/territory.js";

export const DUPLICATE_RADIUS_METERS = 50;
const CHAIN_SUGGESTION_COUNT = 8;

/** Follows merges to the survivor, and refuses a hidden store. */
async function resolveStore(readState, storeId) {
  let state = await readState(storeId);
  while (state?.mergedInto) state = await readState(state.mergedInto);
  if (state?.status !== "active") {
    throw new ApiError("store_not_found", "The store does not exist or is hidden", {
      field: "storeId",
    });
  }
  return state;
}

export function lockActiveStore(transaction, storeId) {
  return resolveStore((id) => storeRepository.lockStoreState(transaction, id), storeId);
}

export async function getStore({ database }, storeId) {
  const state = await resolveStore((id) => storeRepository.findStoreState(database, id), storeId);
  return storeRepository.findStore(database, state.id);
}

export async function listStores({ database }, { near, q, cursor, limit }) {
  const after = decodeCursor(cursor, near ? NUMBER_SORT_KEY : TEXT_SORT_KEY);
  const listRows = near ? listNearestStores : listStoresByName;
  return buildPage(await listRows(database, { near, text: q, after, rowCount: limit + 1 }), limit);
}

export async function listChains({ database }, { q }) {
  const prefixes = normalizeText(q).split(" ");
  const matches = (await loadChains(database)).filter(({ words }) =>
    prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))),
  );
  return buildSinglePage(matches.slice(0, CHAIN_SUGGESTION_COUNT).map(({ name }) => name));
}

export function isSameChain(first, second) {
  const buildKey = ({ chain }) => normalizeText(chain).replaceAll(" ", "");
  return buildKey(first) === buildKey(second);
}

async function assertNotDuplicate(transaction, store) {
  const neighbours = await storeRepository.listStoresInArea(transaction, {
    center: store,
    radiusMeters: DUPLICATE_RADIUS_METERS,
  });
  const sameChainStores = neighbours.filter((neighbour) => isSameChain(neighbour, store));
  const canConfirmDistinct = sameChainStores.length === 0;
  if (neighbours.length === 0 || (canConfirmDistinct && store.isDistinctStore)) return;
  throw new ApiError(
    "duplicate_store",
    `A store exists within ${DUPLICATE_RADIUS_METERS} m of lat,lng`,
    {
      field: "lat",
      details: {
        candidates: [...new Set([...sameChainStores, ...neighbours])],
        canConfirmDistinct,
      },
    },
  );
}

/** @returns {Promise<{ resource: object, isCreated: boolean }>} */
export async function createStore({ database, user }, store) {
  if (!isInItaly(store)) {
    throw new ApiError("store_outside_italy", "lat,lng is outside Italy", { field: "lat" });
  }
  return database.runInTransaction(async (transaction) => {
    await storeRepository.lockStoreCreation(transaction);
    const existing = await storeRepository.findStoreState(transaction, store.id);
    if (existing && existing.createdBy !== user.id) {
      throw new ApiError("id_conflict", "id is already in use", { field: "id" });
    }
    if (!existing) {
      await assertNotDuplicate(transaction, store);
      await storeRepository.insertStore(transaction, { ...store, createdBy: user.id });
    }
    return { resource: await getStore({ database: transaction }, store.id), isCreated: !existing };
  });
}

import { json } from "node:stream/consumers";
import { computeDistanceMeters } from "@cartellino/domain/geo";
import { TEXT_LIMITS } from "@cartellino/domain/limits";
import { UsageError } from "../errors/usageError.js";
import * as importRepository from "../repositories/importRepository.js";
import { DUPLICATE_RADIUS_METERS, isSameChain } from "../services/storeService.js";
import { isInItaly } from "../utils/territory.js";
import { readSourceFile } from "./sourceFile.js";
import { convertSourceText } from "./sourceText.js";

const BATCH_SIZE = 2000;
const UNNAMED_STORE_LABEL = "Supermercato";

async function readElements(filePath) {
  const download = await readSourceFile(filePath, json).catch((error) => {
    if (!(error instanceof SyntaxError)) throw error;
    throw new UsageError(
      `${filePath} is truncated or is not JSON. Download it again with [out:json].`,
    );
  });
  if (!Array.isArray(download?.elements)) {
    throw new UsageError(`${filePath} is not an Overpass download: it has no "elements" array.`);
  }
  if (/error/i.test(download.remark)) {
    throw new UsageError(
      `${filePath} is incomplete. Overpass reported: ${JSON.stringify(download.remark)}`,
    );
  }
  return download.elements;
}

function buildAddressText(tags) {
  const street = tags["addr:street"] ?? tags["addr:place"];
  const streetLine = street && `${street} ${tags["addr:housenumber"] ?? ""}`.trim();
  const addressText = [streetLine, tags["addr:city"]].filter(Boolean).join(", ");
  return convertSourceText(addressText, TEXT_LIMITS.addressText) ?? "";
}

/** @returns {{ store?: object, skipReason?: string }} */
function convertElement({ type, id, tags, center, ...node }) {
  const position = center ?? node;
  const [lat, lng] = [position.lat, position.lon].map(parseFloat);
  if (!tags || !id) return { skipReason: "no id or tags" };
  if (!Number.isFinite(lat) || !Number.isFinite(lng)) {
    return { skipReason: 'no coordinates (download with "out center")' };
  }
  if (!isInItaly({ lat, lng })) return { skipReason: "outside Italy" };

  const chain =
    [tags.brand, tags.name, tags.operator]
      .map((text) => convertSourceText(text, TEXT_LIMITS.chain))
      .find(Boolean) ?? UNNAMED_STORE_LABEL;
  const name = convertSourceText(tags.name, TEXT_LIMITS.storeName) ?? chain;
  return {
    store: { osmId: `${type}/${id}`, chain, name, addressText: buildAddressText(tags), lat, lng },
  };
}

function isSameStore(first, second) {
  return (
    computeDistanceMeters(first, second) <= DUPLICATE_RADIUS_METERS && isSameChain(first, second)
  );
}

/** Imports the supermarkets of an Overpass JSON download. */
export async function importStores({ database, report }, filePath) {
  const elements = await readElements(filePath);
  const userStores = await importRepository.listUserCreatedStores(database);

  for (let start = 0; start < elements.length; start += BATCH_SIZE) {
    const stores = [];
    for (const element of elements.slice(start, start + BATCH_SIZE)) {
      report.addReadRow();
      const { store, skipReason } = convertElement(element ?? {});
      if (!store) {
        report.addOutcome(`skipped: ${skipReason}`);
      } else if (userStores.some((userStore) => isSameStore(userStore, store))) {
        report.addOutcome("skipped: a user has added it");
      } else {
        stores.push(store);
      }
    }
    report.addBatch("stores", stores.length, await importRepository.upsertStores(database, stores));
  }
}

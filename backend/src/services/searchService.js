import { removeBarcodeSeparators } from "@cartellino/domain/barcode";
import Joi from "joi";
import * as searchRepository from "../repositories/searchRepository.js";
import {
  ID_SCHEMA,
  INTEGER_SCHEMA,
  TEXT_SCHEMA,
  buildPage,
  decodeCursor,
} from "../utils/pagination.js";
import { listCorrections } from "./spellingService.js";

const { PRODUCT_SOURCE, REFERENCE_SOURCE } = searchRepository;

const FEW_RESULTS_COUNT = 10;
const REFERENCE_COUNT = 10;
// The catalog has typos of its own, so text that matches a reference can still be one.
const MATCHED_WORD_USE_RATIO = 20;

const SEARCH_SORT_KEY = Joi.alternatives(
  Joi.object({ text: TEXT_SCHEMA, passIndex: INTEGER_SCHEMA, rank: INTEGER_SCHEMA, id: ID_SCHEMA }),
  Joi.object({ text: TEXT_SCHEMA, barcode: TEXT_SCHEMA }),
);

/** The digits can start a UPC-A code, which is stored with a leading zero. */
function listBarcodePrefixes(text) {
  const digits = removeBarcodeSeparators(text);
  if (!/^\d{3,13}$/.test(digits)) return [];
  return Number(digits) === 0 ? [digits] : [`0${digits}`, digits];
}

/** Finds matches by name and brand, followed by matches by barcode. */
async function findRows(database, source, search) {
  const { text, after, rowCount } = search;
  const afterBarcode = after?.barcode;
  const rows =
    afterBarcode === undefined
      ? await searchRepository.searchByWords(database, source, search)
      : [];
  for (const digits of listBarcodePrefixes(text)) {
    rows.push(
      ...(await searchRepository.searchByBarcode(database, source, {
        ...search,
        digits,
        afterBarcode,
      })),
    );
  }
  return rows.slice(0, rowCount);
}

async function findFirstPage(database, search) {
  const rows = await findRows(database, PRODUCT_SOURCE, search);
  const hasFewResults = search.text && rows.length < Math.min(FEW_RESULTS_COUNT, search.rowCount);
  const referenceRows = hasFewResults
    ? await findRows(database, REFERENCE_SOURCE, { ...search, rowCount: REFERENCE_COUNT })
    : [];
  return { rows, references: referenceRows.map(({ item }) => item), correctedQuery: null };
}

/** References that match the text as typed stay, and only products can then justify a correction. */
async function findCorrectedPage(database, search, typedPage) {
  const hasPrefixMatches = typedPage.references.length > 0;
  const corrections = await listCorrections(database, search.text, {
    hasPrefixMatches,
    minUseRatio: hasPrefixMatches ? MATCHED_WORD_USE_RATIO : 0,
  });
  for (const text of corrections) {
    const page = await findFirstPage(database, { ...search, text });
    const references = hasPrefixMatches ? typedPage.references : page.references;
    if (page.rows.length > 0 || (!hasPrefixMatches && references.length > 0)) {
      return { rows: page.rows, references, correctedQuery: text };
    }
  }
  return typedPage;
}

export async function searchProducts({ database }, { q, categoryId, cursor, limit }) {
  const search = { text: q, categoryId, rowCount: limit + 1 };
  const after = decodeCursor(cursor, SEARCH_SORT_KEY);
  if (after) {
    const rows = await findRows(database, PRODUCT_SOURCE, { ...search, text: after.text, after });
    return {
      ...buildPage(rows, limit),
      correctedQuery: after.text === q ? null : after.text,
      references: [],
    };
  }

  const typedPage = await findFirstPage(database, search);
  const needsCorrection = q && typedPage.rows.length === 0;
  const { rows, ...suggestions } = needsCorrection
    ? await findCorrectedPage(database, search, typedPage)
    : typedPage;
  return { ...buildPage(rows, limit), ...suggestions };
}

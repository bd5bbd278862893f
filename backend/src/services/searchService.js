import { removeBarcodeSeparators } from "@cartellino/domain/barcode";
import { normalizeText } from "@cartellino/domain/text";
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
const RARE_MATCH_COUNT = 4;
const REFERENCE_COUNT = 10;
const PARALLEL_CORRECTION_COUNT = 3;
// The catalog has typos of its own, so text that has matches can still be one.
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

/** What matches the text as typed stays first, and only products can then justify a correction. */
async function findCorrectedPage(database, search, typedPage) {
  const hasPrefixMatches = typedPage.rows.length + typedPage.references.length > 0;
  const corrections = await listCorrections(database, search.text, {
    hasPrefixMatches,
    minUseRatio: hasPrefixMatches ? MATCHED_WORD_USE_RATIO : 0,
  });
  // A correction that is a prefix of the text would find the typed text's products a second time.
  const repeatsRows = (text) =>
    typedPage.rows.length > 0 && normalizeText(search.text).startsWith(text);

  async function searchCorrection(text) {
    const page = await findFirstPage(database, { ...search, text });
    const references = hasPrefixMatches ? typedPage.references : page.references;
    const hasResults = page.rows.length > 0 || (!hasPrefixMatches && references.length > 0);
    return (
      hasResults && { rows: [...typedPage.rows, ...page.rows], references, correctedQuery: text }
    );
  }

  const texts = corrections.filter((correction) => !repeatsRows(correction));
  for (let start = 0; start < texts.length; start += PARALLEL_CORRECTION_COUNT) {
    const batch = texts.slice(start, start + PARALLEL_CORRECTION_COUNT);
    const correctedPage = (await Promise.all(batch.map(searchCorrection))).find(Boolean);
    if (correctedPage) return correctedPage;
  }
  return typedPage;
}

/** One long word with hardly any match, such as "mozarella", can be a typo that the catalog has too. */
function needsCorrection({ text, rowCount }, matchCount) {
  if (matchCount === 0) return text !== "";
  return /^\p{L}{7,}$/u.test(text) && matchCount < Math.min(RARE_MATCH_COUNT, rowCount - 1);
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
  const { rows, ...suggestions } = needsCorrection(search, typedPage.rows.length)
    ? await findCorrectedPage(database, search, typedPage)
    : typedPage;
  return { ...buildPage(rows, limit), ...suggestions };
}

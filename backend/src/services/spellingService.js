import { listSpellingVariants } from "@cartellino/domain/spelling";
import { normalizeText } from "@cartellino/domain/text";
import { findCompletions, findUseCounts } from "../repositories/vocabularyRepository.js";

const CORRECTABLE_WORD = /^(?=.*[a-z]).{3,20}$/;
// Connectives and sizes, which people type whether or not the name has them.
const OPTIONAL_WORD = /^(di?|del|della|a|al|all|alla|e|con|in|\d+(g|gr|kg|ml|cl|l))$/;
const MAX_CORRECTED_WORDS = 6;
const MIN_PARTIAL_WORD_LENGTH = 5;
const MAX_CORRECTIONS = 8;

/** A word that the catalog lacks is the typo. When it has them all, any of them can be. */
function selectSuspectWords(words, useCounts) {
  const correctableWords = [...new Set(words)].filter((word) => CORRECTABLE_WORD.test(word));
  const unknownWords = correctableWords.filter((word) => !useCounts.has(word));
  return (unknownWords.length > 0 ? unknownWords : correctableWords).slice(0, MAX_CORRECTED_WORDS);
}

async function listReplacements(database, word, { useCount, mayBePartial }) {
  const variants = listSpellingVariants(word);
  let variantCounts = await findUseCounts(database, variants);
  if (mayBePartial && useCount === 0 && word.length >= MIN_PARTIAL_WORD_LENGTH) {
    const prefixes = variants.filter((variant) => variant.length >= word.length);
    variantCounts = new Map([...variantCounts, ...(await findCompletions(database, prefixes))]);
  }
  return [...variantCounts]
    .map(([replacement, count]) => ({ word, replacement, useRatio: count / (useCount + 1) }))
    .sort((first, second) => second.useRatio - first.useRatio);
}

function applyReplacements(words, replacements) {
  const replaceWord = (word) =>
    replacements.find((entry) => entry.word === word)?.replacement ?? word;
  return words.map(replaceWord).join(" ");
}

/**
 * Lists the texts that `text` may be a typo of, the most probable first.
 * @param {object} options
 * @param {number} options.minUseRatio how many times more common than the typed word its replacement
 *   must be
 * @param {boolean} options.hasPrefixMatches whether rows match `text` as it is; a word that the
 *   catalog lacks is then the start of a word and no typo
 */
export async function listCorrections(database, text, { minUseRatio, hasPrefixMatches }) {
  const words = normalizeText(text).split(" ");
  const useCounts = await findUseCounts(database, words);
  const checkedWords = hasPrefixMatches ? words.filter((word) => useCounts.has(word)) : words;

  const replacementsByWord = await Promise.all(
    selectSuspectWords(checkedWords, useCounts).map(async (word) => {
      const options = { useCount: useCounts.get(word) ?? 0, mayBePartial: word === words.at(-1) };
      const replacements = await listReplacements(database, word, options);
      return replacements.filter(({ useRatio }) => useRatio >= minUseRatio);
    }),
  );
  const singleReplacements = replacementsByWord
    .flat()
    .sort((first, second) => second.useRatio - first.useRatio);
  const bestForEveryWord = replacementsByWord.flatMap((replacements) => replacements.slice(0, 1));

  const corrections = new Set([
    normalizeText(text.replace(/['’`´]/g, "")),
    words.filter((word) => !OPTIONAL_WORD.test(word)).join(" "),
    ...singleReplacements
      .slice(0, MAX_CORRECTIONS)
      .map((entry) => applyReplacements(words, [entry])),
    applyReplacements(words, bestForEveryWord),
  ]);
  corrections.delete(words.join(" "));
  return [...corrections].filter(Boolean);
}

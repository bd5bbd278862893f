const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];

function listDoublings(word) {
  return [...word].map((letter, index) => word.slice(0, index) + letter + word.slice(index));
}

/**
 * Lists what `word` may be a typo of: every text one deletion, insertion, replacement or
 * transposition away, and those with two more double letters ("mozarela" for "mozzarella").
 * @param {string} word lower-case, without accents
 */
export function listSpellingVariants(word) {
  const variants = new Set(listDoublings(word).flatMap(listDoublings));
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      variants.add(head + letter + tail);
      variants.add(head + letter + tail.slice(1));
    }
  }
  variants.delete(word);
  return [...variants];
}

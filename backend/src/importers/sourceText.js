import { cleanText } from "@cartellino/domain/text";
import { decodeHTMLStrict } from "entities";

/**
 * Prepares a source's text for a column: entities decoded, cleaned, and cut to `maxLength`.
 * @returns {string | null} null when fewer than `minLength` characters, or none, remain
 */
export function convertSourceText(text, { minLength, maxLength }) {
  const characters = [...cleanText(decodeHTMLStrict(String(text ?? "")).toWellFormed())];
  if (characters.length < Math.max(1, minLength)) return null;
  if (characters.length <= maxLength) return characters.join("");
  return `${characters
    .slice(0, maxLength - 1)
    .join("")
    .trimEnd()}…`;
}

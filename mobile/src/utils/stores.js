import { normalizeText } from "@cartellino/domain/text";
import { Platform } from "react-native";
import { CHAIN_COLORS } from "@/constants/colors";

// These constants give the largest Italian chains different colours.
const HASH_FACTOR = 589;
const HASH_MODULUS = 2039;

/** "Carrefour Market" has the colour of "Carrefour", and "Il Gigante" that of "Gigante". */
export function getChainColor(chain) {
  const brandWord =
    normalizeText(chain)
      .split(" ")
      .find((word) => word.length > 2) ?? chain;
  const hash = [...brandWord].reduce(
    (sum, character) => (sum * HASH_FACTOR + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return CHAIN_COLORS[hash % CHAIN_COLORS.length];
}

/** "Esselunga" gives "Es", "MD" stays "MD", and "Il Gigante" gives "IG". */
export function getChainInitials(chain) {
  const [firstWord, secondWord] = chain.split(" ").map((word) => [...word]);
  if (firstWord.length === 2 && !secondWord) return chain;
  return firstWord[0].toUpperCase() + (secondWord?.[0].toUpperCase() ?? firstWord[1].toLowerCase());
}

export function getStreet({ addressText }) {
  return addressText.split(",")[0];
}

export function buildDirectionsUrl({ lat, lng }) {
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`,
  });
}

import { OTHER_CATEGORY_ID } from "@cartellino/domain/editRights";

// Open Food Facts tags by category. A product has all of its tags' ancestors too, so the first match
// wins and specific categories precede general ones.
const TAGS_BY_FROZEN_CATEGORY = {
  "ice-cream": "ice-creams-and-sorbets frozen-desserts",
  "frozen-meals": "meals pizzas",
  "frozen-fish": "seafood frozen-seafood",
  "frozen-vegetables": "frozen-vegetables vegetables-based-foods legumes frozen-fried-potatoes",
  frozen: "frozen-foods",
};

const TAGS_BY_CATEGORY = {
  baby: "baby-foods baby-milks diapers",
  supplements: "dietary-supplements",
  "pet-supplies": "pet-food cat-food dog-food",
  "oral-care": "toothpastes mouthwashes",
  "hair-body": "shampoos shower-gels soaps deodorants",
  laundry: "laundry-detergents",
  cleaning: "detergents cleaning-products",
  "paper-goods": "toilet-papers paper-towels",
  "ice-cream": "ice-creams-and-sorbets ice-creams",
  "meat-alternatives": "meat-analogues meat-alternatives veggie-burgers tofu",
  "plant-drinks": "plant-milks milk-substitute milk-substitutes plant-based-milk-alternatives",
  yogurt: "yogurts dairy-desserts fermented-milk-drinks non-dairy-yogurts",
  cheese: "cheeses",
  "butter-cream": "butters creams margarines",
  milk: "milks",
  eggs: "eggs",
  "fresh-pasta": "fresh-pasta stuffed-pastas gnocchi",
  "ready-meals": "meals soups sandwiches pizzas",
  "dry-pasta": "pastas noodles",
  cereals: "breakfast-cereals cereal-bars",
  crackers: "crackers crackers-appetizers breadsticks crispbreads puffed-cereal-cakes taralli",
  biscuits: "biscuits rusks zwieback wafers",
  cakes: "cakes viennoiseries pastries",
  bread: "breads",
  spreads: "sweet-spreads jams honeys nut-butters oilseed-purees",
  "flour-baking": "flours sugars sweeteners yeast baking-powders",
  "rice-grains": "rices cereal-grains couscous quinoa",
  coffee: "coffees",
  tea: "teas herbal-teas",
  tomatoes:
    "strained-tomatoes tomato-pulps tomato-purees canned-tomatoes peeled-tomatoes tomato-pastes",
  "oil-vinegar": "vegetable-oils olive-oils vinegars",
  sauces: "sauces",
  "salt-spices": "salts spices aromatic-herbs",
  "canned-fish": "canned-fishes canned-tunas tunas-in-oil",
  "fresh-fish": "smoked-fishes fresh-fishes salmons",
  "cured-meat": "prepared-meats hams salami sausages dried-meats salumi",
  "fresh-meat": "meats",
  sweets: "chocolates confectioneries",
  "nuts-dried-fruit": "nuts dried-fruits peanuts",
  "savoury-snacks": "salty-snacks appetizers crisps",
  beer: "beers",
  wine: "wines",
  spirits: "alcoholic-beverages",
  water: "waters",
  juices: "juices-and-nectars fruit-juices",
  "soft-drinks": "sodas carbonated-drinks iced-teas energy-drinks",
  "legumes-preserves":
    "legumes pulses pickles canned-plant-based-foods fruit-and-vegetable-preserves",
  "fresh-fruit": "fruits",
  "fresh-vegetables": "fresh-vegetables leaf-vegetables vegetables",
  fish: "seafood",
  "dairy-eggs": "dairies",
  drinks: "beverages",
  "fruit-veg": "fruits-and-vegetables-based-foods",
  breakfast: "breakfasts",
  pantry: "groceries condiments canned-foods snacks",
};

function buildRules(tagsByCategory) {
  return Object.entries(tagsByCategory).flatMap(([categoryId, tags]) =>
    tags.split(" ").map((tag) => ({ tag: `en:${tag}`, categoryId })),
  );
}

const FROZEN_RULES = buildRules(TAGS_BY_FROZEN_CATEGORY);
const RULES = buildRules(TAGS_BY_CATEGORY);

export const MAPPED_CATEGORY_IDS = [...FROZEN_RULES, ...RULES].map(({ categoryId }) => categoryId);

/** @param {Set<string>} tags */
export function mapCategoryTags(tags) {
  const rules = tags.has("en:frozen-foods") ? FROZEN_RULES : RULES;
  return rules.find(({ tag }) => tags.has(tag))?.categoryId ?? OTHER_CATEGORY_ID;
}

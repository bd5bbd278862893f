/** The icon and the colour in each theme of every top-level category. */
export const CATEGORY_STYLES = {
  "fruit-veg": { icon: "food-apple", light: "#2e7d32", dark: "#7bc67f" },
  "pasta-rice": { icon: "pasta", light: "#b26a00", dark: "#f0b354" },
  "dairy-eggs": { icon: "cheese", light: "#1976d2", dark: "#74b3f2" },
  meat: { icon: "food-drumstick", light: "#c2185b", dark: "#f27fac" },
  fish: { icon: "fish", light: "#00838f", dark: "#52c7d2" },
  bakery: { icon: "baguette", light: "#8d6e63", dark: "#c9ab9f" },
  breakfast: { icon: "coffee", light: "#6d4c41", dark: "#cfa48f" },
  pantry: { icon: "sack", light: "#d84315", dark: "#ff9670" },
  frozen: { icon: "snowflake", light: "#0288d1", dark: "#63c4f7" },
  drinks: { icon: "bottle-wine", light: "#5e35b1", dark: "#b29af0" },
  household: { icon: "spray-bottle", light: "#455a64", dark: "#a0b6c1" },
  "personal-care": { icon: "lotion", light: "#9c27b0", dark: "#da8ee7" },
  other: { icon: "basket", light: "#087699", dark: "#22b2e2" },
};

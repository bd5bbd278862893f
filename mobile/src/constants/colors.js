export const LIGHT_TOKENS = {
  background: "#f4f7f8",
  surface: "#ffffff",
  surfaceVariant: "#eaeff1",
  surfaceRaised: "#ffffff",
  onSurface: "#11181c",
  onSurfaceVariant: "#5c666c",
  outline: "#87929a",
  outlineVariant: "#e1e6e8",
  primary: "#087699",
  onPrimary: "#ffffff",
  primaryContainer: "#e6f4f9",
  secondaryContainer: "#dbeff6",
  onSecondaryContainer: "#066a8a",
  priceLow: "#1b7a32",
  priceLowContainer: "#e2f4e5",
  priceMedium: "#855b00",
  priceMediumContainer: "#fff3cf",
  priceHigh: "#c02626",
  priceHighContainer: "#fde8e6",
  backdrop: "rgba(0, 0, 0, 0.5)",
  inverseSurface: "#2b3136",
  inverseOnSurface: "#ffffff",
};

export const DARK_TOKENS = {
  background: "#121212",
  surface: "#1e1e1e",
  surfaceVariant: "#2a2c2e",
  surfaceRaised: "#44484b",
  onSurface: "#ececec",
  onSurfaceVariant: "#a3aaaf",
  outline: "#747c82",
  outlineVariant: "#333638",
  primary: "#22b2e2",
  onPrimary: "#11181c",
  primaryContainer: "#12333f",
  secondaryContainer: "#12333f",
  onSecondaryContainer: "#22b2e2",
  priceLow: "#74d386",
  priceLowContainer: "#17301d",
  priceMedium: "#fbc94d",
  priceMediumContainer: "#372d10",
  priceHigh: "#ff8f86",
  priceHighContainer: "#3d1c1a",
  backdrop: "rgba(0, 0, 0, 0.72)",
  inverseSurface: "#3a4045",
  inverseOnSurface: "#ffffff",
};

export const BAR_COLORS = ["#4bba4f", "#fbbf0a", "#f44336"];

// These are the same in both themes: they lie on the camera image, the map or a brand colour.
export const WHITE = "#ffffff";
export const BRAND_GRADIENT = ["#087699", "#0a566f"];
export const SCANNER_COLORS = {
  background: "#161819",
  mask: "rgba(0, 0, 0, 0.62)",
  control: "rgba(78, 78, 78, 0.85)",
  line: "#22b2e2",
};
export const PIN_COLORS = {
  low: { background: "#1b7a32", text: WHITE },
  medium: { background: "#fbbf0a", text: "#11181c" },
  high: { background: "#c02626", text: WHITE },
  unknown: { background: "#5c666c", text: WHITE },
};
export const CHAIN_COLORS = [
  "#37474f",
  "#546e7a",
  "#7b4fb0",
  "#a23b72",
  "#8a5a44",
  "#1c64b0",
  "#3949ab",
  "#0b7285",
  "#00796b",
];

import { MD3LightTheme } from "react-native-paper";
import { BRAND_GRADIENT, CHAIN_COLORS, PIN_COLORS, WHITE } from "@/constants/colors";
import { THEMES } from "@/constants/theme";

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(pairs) {
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => computeLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [
    "background",
    "surface",
    "surfaceVariant",
    "surfaceRaised",
    "primaryContainer",
    "errorContainer",
  ],
  onSurfaceVariant: [
    "background",
    "surface",
    "surfaceVariant",
    "primaryContainer",
    "priceLowContainer",
    "priceMediumContainer",
    "priceHighContainer",
  ],
  primary: ["background", "surface", "primaryContainer"],
  onPrimary: ["primary"],
  onSecondaryContainer: ["secondaryContainer"],
  inverseOnSurface: ["inverseSurface"],
  priceLow: ["surface", "priceLowContainer"],
  priceMedium: ["surface", "priceMediumContainer"],
  priceHigh: ["surface", "priceHighContainer"],
};

describe.each(Object.entries(THEMES))("the %s theme", (_name, { colors }) => {
  test("has a text contrast of at least 4.5:1", () => {
    const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => [colors[text], colors[background]]),
    );

    expect(listLowContrastPairs(pairs)).toEqual([]);
  });

  test("defines every colour role of Paper", () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
  });
});

test("text on chain colours, the brand gradient and map pins has a contrast of at least 4.5:1", () => {
  const pairs = [
    ...[...CHAIN_COLORS, ...BRAND_GRADIENT].map((color) => [WHITE, color]),
    ...Object.values(PIN_COLORS).map(Object.values),
  ];

  expect(listLowContrastPairs(pairs)).toEqual([]);
});

import { configureFonts } from "react-native-paper";
import { DARK_TOKENS, LIGHT_TOKENS } from "@/constants/colors";
import { FONTS } from "@/constants/typography";

/** Fills every Material colour role from `tokens`, so that none of Paper's default purple shows. */
function buildTheme(tokens, { dark }) {
  const { surface, onSurface, primary, onPrimary, primaryContainer } = tokens;
  return {
    dark,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      ...tokens,
      onBackground: onSurface,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      error: tokens.priceHigh,
      onError: onPrimary,
      errorContainer: tokens.priceHighContainer,
      onErrorContainer: tokens.priceHigh,
      surfaceDisabled: tokens.outlineVariant,
      onSurfaceDisabled: tokens.onSurfaceVariant,
      inversePrimary: DARK_TOKENS.primary,
      shadow: "#000000",
      scrim: "#000000",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = {
  light: buildTheme(LIGHT_TOKENS, { dark: false }),
  dark: buildTheme(DARK_TOKENS, { dark: true }),
};

/** The theme colours and the icon of each verdict level. */
export const VERDICT_STYLES = {
  low: { color: "priceLow", container: "priceLowContainer", icon: "check-circle" },
  medium: { color: "priceMedium", container: "priceMediumContainer", icon: "minus-circle" },
  high: { color: "priceHigh", container: "priceHighContainer", icon: "arrow-up-circle" },
  unknown: { color: "onSurfaceVariant", container: "surfaceVariant", icon: "help-circle" },
};

import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

// Android selects a custom font's weight only by its family name.
export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

const TABULAR = { fontVariant: ["tabular-nums"] };

export const TEXT_VARIANTS = {
  pageTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  mainPrice: {
    fontFamily: FONTS.bold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -1,
    ...TABULAR,
  },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  rowPrice: {
    fontFamily: FONTS.bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.3,
    ...TABULAR,
  },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 20 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
};

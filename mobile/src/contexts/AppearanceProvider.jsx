import { useLocales } from "expo-localization";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { THEMES } from "@/constants/theme";
import { LocaleContext } from "@/contexts/LocaleContext";
import { selectLocale } from "@/utils/locales";

/** Provides the theme and the language: the user's choice, or the phone's for "system". */
export function AppearanceProvider({ theme = "system", language = "system", children }) {
  const systemScheme = useColorScheme();
  const locale = selectLocale(language, useLocales());
  return (
    <LocaleContext value={locale}>
      <PaperProvider theme={THEMES[theme] ?? THEMES[systemScheme] ?? THEMES.light}>
        {children}
      </PaperProvider>
    </LocaleContext>
  );
}

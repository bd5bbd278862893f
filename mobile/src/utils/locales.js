import { I18n } from "i18n-js";
import en from "@/constants/locales/en.json";
import it from "@/constants/locales/it.json";
import { createFormatters } from "@/utils/formatting";

function createLocale(language) {
  const i18n = new I18n({ en, it }, { locale: language });
  // One pass with a function, so that "$&" or "%{name}" in a user's text stays as it is.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name) => values[name]);
  const t = (key, values) => i18n.t(key, values);

  return {
    language,
    t,
    ...createFormatters(language, t),
    describeError: ({ code }) =>
      t(`errors.${code}`, { defaults: [{ scope: "errors.internal_error" }] }),
    getCategoryName: (category) => (language === "it" ? category.name : category.nameEn),
  };
}

export const LOCALES = { en: createLocale("en"), it: createLocale("it") };

/** @param {{ languageCode: string | null }[]} systemLocales in the user's order of preference */
export function selectLocale(preference, systemLocales) {
  const languages = [preference, ...systemLocales.map(({ languageCode }) => languageCode)];
  return LOCALES[languages.find((language) => language in LOCALES) ?? "en"];
}

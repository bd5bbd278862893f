import { createContext, useContext } from "react";

export const LocaleContext = createContext(undefined);

/** Returns the current language's `t` and formatters. */
export function useLocale() {
  return useContext(LocaleContext);
}

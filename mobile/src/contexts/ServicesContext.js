import { createContext, useContext } from "react";

export const ServicesContext = createContext(undefined);

/** Returns the result of `createServices`: the adapters, the HTTP client, the outbox and the stores. */
export function useServices() {
  return useContext(ServicesContext);
}

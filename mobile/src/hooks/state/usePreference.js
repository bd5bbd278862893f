import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";

/** Reads and writes one stored preference, as `useState` does. */
export function usePreference(name) {
  const { preferencesStore } = useServices();
  const value = useStore(preferencesStore, (preferences) => preferences[name]);
  return [value, (newValue) => preferencesStore.setState({ [name]: newValue })];
}

import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";

export function useIsOnline() {
  return useStore(useServices().networkStore, ({ isOnline }) => isOnline);
}

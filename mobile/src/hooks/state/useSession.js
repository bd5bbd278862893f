import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";

/** @returns {{ user: object | null, token: string | null, isExpired: boolean }} */
export function useSession() {
  return useStore(useServices().session.store);
}

export function useIsSignedIn() {
  return Boolean(useSession().user);
}

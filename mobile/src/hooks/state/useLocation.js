import { computeDistanceMeters } from "@cartellino/domain/geo";
import { useEffect, useMemo } from "react";
import { Linking } from "react-native";
import { useStore } from "zustand";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { usePreference } from "@/hooks/state/usePreference";

/** @param {{ shouldRequest?: boolean }} [options] asks for the permission if it was never asked */
export function useLocation({ shouldRequest = false } = {}) {
  const { locationTracker } = useServices();
  const state = useStore(locationTracker.store);
  const isRequestDue = shouldRequest && state.permission === "undetermined";
  useEffect(() => {
    if (isRequestDue) locationTracker.requestPermission();
  }, [isRequestDue, locationTracker]);

  const canRequest = state.permission === "undetermined" || state.permission === "denied";
  return {
    ...state,
    enableLocation: () =>
      canRequest ? locationTracker.requestPermission() : Linking.openSettings(),
  };
}

/** Returns what "near me" means: the radius around the phone, else around the chosen position. */
export function useNearbyArea() {
  const queryPosition = useStore(
    useServices().locationTracker.store,
    (state) => state.queryPosition,
  );
  const [chosenPosition] = usePreference("chosenPosition");
  const [radiusKm] = usePreference("radiusKm");
  const center = queryPosition ?? chosenPosition;
  return useMemo(() => (center ? { center, radiusKm } : undefined), [center, radiusKm]);
}

/** Returns a function that formats a store's distance, or gives undefined without a position. */
export function useDistanceFormatter() {
  const { formatDistance } = useLocale();
  const { position } = useLocation();
  const area = useNearbyArea();
  const origin = position ?? area?.center;
  return (store) => origin && formatDistance(computeDistanceMeters(origin, store));
}

import { computeDistanceMeters } from "@cartellino/domain/geo";
import { createStore } from "zustand";

const QUERY_POSITION_STEP_METERS = 100;

/**
 * Follows the phone's position while the app is in the foreground. `queryPosition` moves in steps, so
 * that GPS noise causes no requests.
 */
export function createLocationTracker(locationAdapter) {
  const store = createStore(() => ({
    permission: undefined,
    position: undefined,
    queryPosition: undefined,
  }));
  let stopWatching;

  function updatePosition(position) {
    const { queryPosition } = store.getState();
    const hasMoved =
      !queryPosition || computeDistanceMeters(queryPosition, position) > QUERY_POSITION_STEP_METERS;
    store.setState({ position, queryPosition: hasMoved ? position : queryPosition });
  }

  function applyPermission(permission) {
    store.setState({ permission });
    if (permission === "granted") stopWatching ??= locationAdapter.watchPosition(updatePosition);
    else store.setState({ position: undefined, queryPosition: undefined });
  }

  return {
    store,
    startTracking: async () => applyPermission(await locationAdapter.getPermission()),
    requestPermission: async () => applyPermission(await locationAdapter.requestPermission()),

    /** Drops the exact position too: the next store must not be preselected from an old one. */
    stopTracking() {
      stopWatching?.();
      stopWatching = undefined;
      store.setState({ position: undefined });
    },
  };
}

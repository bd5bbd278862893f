import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { sendEntry } from "@/outbox/entries";
import { startOutboxSender } from "@/outbox/outboxSender";
import { applySentEntry } from "@/services/cacheUpdates";
import { EMPTY_HISTORY } from "@/services/persistedStores";

/**
 * Removes what the ended session's account had cached. After an expiry the open screen keeps its data
 * until it is refetched as a guest, so that a form on it is not lost.
 */
function clearAccountData(
  { queryClient, historyStore, feedbackStore, cachePersistence },
  { isExpired },
) {
  historyStore.setState(EMPTY_HISTORY);
  feedbackStore.setState({ snackbar: undefined });
  queryClient.removeQueries({ type: "inactive" });
  queryClient.removeQueries({ queryKey: queryKeys.account });
  if (isExpired) queryClient.invalidateQueries();
  else queryClient.resetQueries();
  cachePersistence.saveCache();
}

/**
 * Connects the services to the network state, the app state and the session.
 * @returns {() => void} stops them
 */
export function startServices(services) {
  const { adapters, session, networkStore, live, locationTracker, queryClient, refetchBatcher } =
    services;
  let isForeground = true;

  function updateLiveConnection() {
    if (isForeground && networkStore.getState().isOnline) live.connect();
    else live.disconnect();
  }

  function handleNetworkChange(isOnline) {
    if (isOnline === networkStore.getState().isOnline) return;
    networkStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
    updateLiveConnection();
  }

  function handleAppStateChange(appState) {
    if (appState === "inactive") return;
    isForeground = appState === "active";
    focusManager.setFocused(isForeground);
    updateLiveConnection();
    if (isForeground) {
      locationTracker.startTracking();
      adapters.network.checkOnline().then(handleNetworkChange);
    } else {
      locationTracker.stopTracking();
      services.cachePersistence.saveCache();
    }
  }

  function handleSessionChange(state) {
    if (state.user) queryClient.invalidateQueries();
    else clearAccountData(services, state);
    updateLiveConnection();
  }

  const appStateSubscription = AppState.addEventListener("change", handleAppStateChange);
  const stopFunctions = [
    () => appStateSubscription.remove(),
    adapters.network.watchOnline(handleNetworkChange),
    session.store.subscribe(handleSessionChange),
    startOutboxSender({
      outbox: services.outbox,
      networkStore,
      sendEntry: (entry, signal) => sendEntry(services.httpClient, entry, signal),
      onSent: (entry, result) =>
        applySentEntry(queryClient, entry, result).forEach(refetchBatcher.scheduleRefetch),
    }),
    live.disconnect,
    locationTracker.stopTracking,
    refetchBatcher.stop,
    services.cachePersistence.stop,
  ];

  onlineManager.setOnline(networkStore.getState().isOnline);
  if (session.hasLostToken) session.clearSession({ isExpired: true });
  handleAppStateChange("active");
  return () => stopFunctions.forEach((stop) => stop());
}

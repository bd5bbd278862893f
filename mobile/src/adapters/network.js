import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/** An unknown state counts as online, so that a request finds out. */
function isOnlineState({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

export const networkAdapter = {
  checkOnline: async () => isOnlineState(await getNetworkStateAsync()),

  watchOnline(onChange) {
    const subscription = addNetworkStateListener((state) => onChange(isOnlineState(state)));
    return () => subscription.remove();
  },
};

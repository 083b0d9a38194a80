import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

const isOnlineState = ({ isConnected, isInternetReachable }) =>
  isConnected !== false && isInternetReachable !== false;

export const network = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),

  /** Calls `listener(isOnline)` on each change, and returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};

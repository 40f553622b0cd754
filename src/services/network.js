import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected,
  /** Calls `listener(isOnline)` on each change. Returns the function that unsubscribes. */
  subscribeToConnection(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
    return () => subscription.remove();
  },
};

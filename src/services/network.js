import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected,
  /** Calls `listener(isOnline)` on each change. Returns the function that unsubscribes. */
  subscribeToConnection(listener) {
    let wasConnected;
    // Android also reports each change of signal strength or bandwidth.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    });
    return () => subscription.remove();
  },
};

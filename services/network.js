import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

function toNetworkState({ isConnected, type }) {
  // `isInternetReachable` is not used: it is false wherever the system's probe host is blocked.
  return { isOnline: isConnected !== false, isMetered: type === NetworkStateType.CELLULAR };
}

export const network = {
  async getState() {
    return toNetworkState(await getNetworkStateAsync());
  },

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(toNetworkState(state)));
    return () => subscription.remove();
  },
};

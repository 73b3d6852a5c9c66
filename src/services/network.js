import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo would poll a Google host, also in the background. The app's own requests show whether
  // the server answers, so only the connection state is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and after each change. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

import NetInfo from '@react-native-community/netinfo';

// The API client tracks reachability, so NetInfo's probe of a third-party host stays off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(hasNetwork)` now and on each change. An unknown state counts as connected. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

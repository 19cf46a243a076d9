import NetInfo from "@react-native-community/netinfo";

// On iOS, NetInfo would otherwise poll a Google server to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on each change. Returns the unsubscribe function. */
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

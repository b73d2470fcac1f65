import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createDeviceConnectivity(apiBaseUrl: string): Connectivity {
  // The default probe is a Google address. Any answer from the API, even an error, proves a route.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async () => true,
  });

  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected, isInternetReachable }: NetInfoState) => {
    // Both are null until they are known, and a request is then worth trying.
    const isNowOnline = isConnected !== false && isInternetReachable !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    for (const listener of listeners) listener(isOnline);
  });

  return {
    isOnline: () => isOnline,
    addChangeListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

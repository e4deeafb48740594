import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  // While the connection is still unknown, NetInfo already reports the probe as failed.
  return isConnected === null || (isConnected && isInternetReachable !== false);
}

/** Probes our own server. By default NetInfo would probe an address at Google. */
export function createNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

function isOnline({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

/** Reports the phone's own connection. A server that does not answer is an outage, not offline. */
export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo would probe an address at Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
    checkIsOnline: async () => isOnline(await NetInfo.fetch()),
  };
}

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  { isConnected: true, isInternetReachable: false, isOnline: true },
  { isConnected: null, isInternetReachable: false, isOnline: true },
  { isConnected: false, isInternetReachable: null, isOnline: false },
])(
  'connected: $isConnected and reachable: $isInternetReachable gives online: $isOnline',
  async ({ isOnline, ...state }) => {
    jest.mocked(NetInfo.fetch).mockResolvedValue(state as NetInfoState);

    expect(await createNetworkMonitor().checkIsOnline()).toBe(isOnline);
  },
);

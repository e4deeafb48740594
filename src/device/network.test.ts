import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function getConfiguration() {
  createNetworkMonitor('https://api.example.com');
  return jest.mocked(NetInfo.configure).mock.lastCall?.[0];
}

test('both platforms probe our health route with GET', () => {
  expect(getConfiguration()).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [503, false],
])('a probe with status %i gives reachable: %s', async (status, expected) => {
  expect(await getConfiguration()?.reachabilityTest?.(new Response('', { status }))).toBe(expected);
});

test.each([
  { isConnected: true, isInternetReachable: true, isOnline: true },
  { isConnected: true, isInternetReachable: null, isOnline: true },
  { isConnected: null, isInternetReachable: false, isOnline: true },
  { isConnected: true, isInternetReachable: false, isOnline: false },
  { isConnected: false, isInternetReachable: null, isOnline: false },
])(
  'connected: $isConnected and reachable: $isInternetReachable gives online: $isOnline',
  ({ isOnline, ...state }) => {
    const listener = jest.fn();
    createNetworkMonitor('https://api.example.com').subscribe(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

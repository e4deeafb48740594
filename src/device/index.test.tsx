import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactElement } from 'react';
import { AppRegistry, View } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import NativePagerView from 'react-native-pager-view';

import { getApiBaseUrl } from '../config/api';
import { createDevice } from '.';
import type { PagerHandle } from './types';

jest.mock('../../specs/NativeBilling', () => ({}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/testing/fakeFileSystem'));
jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Europe/London',
  getCountry: () => 'GB',
}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-face-detector', () => ({}));

const device = createDevice();

test('the release entry point registers the app with the configured server', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getRoot] = registerComponent.mock.lastCall as unknown as [
    string,
    () => () => ReactElement,
  ];
  expect(name).toBe('Aglow');
  expect(getRoot()().props).toMatchObject({ connection: { baseUrl: getApiBaseUrl() } });
});

test('stored items are read back', async () => {
  await device.keyValueStorage.setItem('outbox', '[]');
  expect(await device.keyValueStorage.getItem('outbox')).toBe('[]');
});

test("the locale gives the phone's time zone and region", () => {
  expect(device.locale.getTimeZone()).toBe('Europe/London');
  expect(device.locale.getRegion()).toBe('GB');
});

test.each([
  ['playLight', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
] as const)('%s triggers %s', (method, feedback) => {
  device.haptics[method]();
  expect(trigger).toHaveBeenLastCalledWith(feedback);
});

test.each([
  ['acquire', activateKeepAwake],
  ['release', deactivateKeepAwake],
] as const)("the wake lock's %s reaches the library", (method, nativeFunction) => {
  device.screenWakeLock[method]();
  expect(nativeFunction).toHaveBeenCalledTimes(1);
});

test('the gradient receives its colours and direction', () => {
  const props = { colors: ['red', 'blue'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
  render(<device.GradientView {...props} />);
  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject(props);
});

describe('the pager', () => {
  function renderPager() {
    const props = { ref: createRef<PagerHandle>(), onPageChange: jest.fn() };
    render(
      <device.PagerView {...props}>
        <View />
        <View />
      </device.PagerView>,
    );
    return { ...props, nativePager: screen.UNSAFE_getByType(NativePagerView) };
  }

  test('reports a swipe by its page index', () => {
    const { nativePager, onPageChange } = renderPager();
    fireEvent(nativePager, 'pageSelected', { nativeEvent: { position: 1 } });
    expect(onPageChange).toHaveBeenCalledWith(1);
  });

  test('moves to a requested page', () => {
    const { nativePager, ref } = renderPager();
    const setPage = jest.spyOn(nativePager.props.ref.current, 'setPage').mockImplementation();
    ref.current?.setPage(1);
    expect(setPage).toHaveBeenCalledWith(1);
  });
});

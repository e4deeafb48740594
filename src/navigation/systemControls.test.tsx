import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pressControl } from '../../dev/testing/forms';
import { createSignedInEnvironment } from '../../dev/testing/launch';
import { describeOn } from '../../dev/testing/platformTests';
import { renderApp } from '../../dev/testing/renderApp';

async function openApp() {
  await renderApp(await createSignedInEnvironment());
  await screen.findByRole('tab', { name: 'Today' });
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function getTabBarOffset(bottomInset: number) {
  jest
    .mocked(useSafeAreaInsets)
    .mockReturnValue({ top: 47, right: 0, bottom: bottomInset, left: 0 });
  await openApp();
  return StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'tablist' }).props.style).bottom;
}

describeOn('ios', () => {
  test('the tab bar is above the home indicator', async () => {
    const homeIndicatorTop = 13;
    expect(await getTabBarOffset(34)).toBeGreaterThan(homeIndicatorTop);
  });
});

describeOn('android', () => {
  test('the tab bar is above the three navigation buttons', async () => {
    expect(await getTabBarOffset(48)).toBeGreaterThan(48);
  });

  test('back returns from a screen to the tabs', async () => {
    await openApp();
    await pressControl('Settings');
    await pressBackButton();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  test('back returns from another tab to Today', async () => {
    await openApp();
    await pressControl('Plan', 'tab');
    await pressBackButton();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('back on Today leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await openApp();
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('back asks before leaving a running exercise', async () => {
    await openApp();
    await pressControl('Yoga', 'tab');
    await pressControl(/^Jawline sweep/);
    await pressControl('Start');
    await pressBackButton();
    expect(screen.getByText('Leave this exercise?')).toBeOnTheScreen();
  });

  test('back closes a dialog without confirming it', async () => {
    await openApp();
    await pressControl('Settings');
    await pressControl('Sign out');
    // Android delivers the back button to the open modal, not to BackHandler.
    const dialog = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    await act(async () => dialog?.props.onRequestClose());
    expect(screen.queryByText('Sign out?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});

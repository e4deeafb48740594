import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/forms';
import { createSignedInEnvironment } from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';

const LOCK_TITLE = 'Aglow is locked';

async function openSettings() {
  const environment = await createSignedInEnvironment();
  await renderApp(environment);
  await pressControl('Settings');
  return environment;
}

/** Enables the lock, after which the phone refuses whoever holds it. */
async function enableLock() {
  const environment = await openSettings();
  await pressControl(/App lock/, 'switch');
  environment.phone.appLock.acceptsMember = false;
  return environment;
}

async function leaveAndReturn(phone, status = 'background') {
  await act(async () => phone.setAppState(status));
  await act(async () => phone.setAppState('active'));
}

test('the task switcher shows no content while the lock is on', async () => {
  const { phone } = await enableLock();

  expect(phone.appLock.isContentHidden).toBe(true);
});

test('returning from the background covers the screen and its open sheet', async () => {
  const { phone } = await enableLock();
  await pressControl(/Disclaimer/);

  await leaveAndReturn(phone);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Settings')).toBeNull();
  expect(screen.queryByText('Got it', { includeHiddenElements: true })).toBeNull();
});

test('unlocking returns to the same screen', async () => {
  const { phone } = await enableLock();
  await leaveAndReturn(phone);
  phone.appLock.acceptsMember = true;

  await pressControl('Unlock');

  expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked();
});

test('a cancelled prompt does not open again by itself', async () => {
  const { phone } = await enableLock();
  const authenticate = jest.spyOn(phone.appLock, 'authenticate');
  await leaveAndReturn(phone);

  await leaveAndReturn(phone, 'inactive');

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('a restarted app opens locked', async () => {
  const environment = await enableLock();
  screen.unmount();

  await renderApp(environment);

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test("removing the phone's screen lock does not lock the member out", async () => {
  const { phone } = await enableLock();
  phone.appLock.hasScreenLock = false;

  await leaveAndReturn(phone);

  expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
});

test('a phone without a screen lock is told to set one', async () => {
  const { phone } = await openSettings();
  phone.appLock.hasScreenLock = false;

  await pressControl(/App lock/, 'switch');

  expect(screen.getByText(/First set a passcode/)).toBeOnTheScreen();
});

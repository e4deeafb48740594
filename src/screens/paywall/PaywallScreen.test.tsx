import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';

import { OTHER_ACCOUNT_RECEIPT } from '../../../dev/fakeApi/routes/billing';
import { createUser } from '../../../dev/fakeApi/samples';
import { pressControl } from '../../../dev/testing/forms';
import {
  createSignedInEnvironment,
  launchStore,
  type TestEnvironment,
} from '../../../dev/testing/launch';
import { renderApp } from '../../../dev/testing/renderApp';
import { DeviceContext } from '../../hooks/useDevice';
import type { StackScreenProps } from '../../navigation/routes';
import { PaywallScreen } from './PaywallScreen';

const SUBSCRIBE_LABEL = 'Subscribe for $39.99 a year';
const PURCHASE_ROUTE = 'POST /billing/purchases';

let phone: TestEnvironment['phone'];
let api: TestEnvironment['api'];

beforeEach(async () => {
  ({ phone, api } = await createSignedInEnvironment());
});

async function openPaywall() {
  await renderApp({ phone, api });
  await pressControl('Settings');
  await pressControl('Get Premium');
}

function ownSubscription(receipt = 'dev:yearly:1') {
  const purchase = { store: 'apple', transactionId: '1', receipt } as const;
  phone.billing.subscription = { purchase, userId: api.state.user.id, status: 'finished' };
}

async function expectUnlockedSettings() {
  expect(await screen.findByRole('link', { name: 'Manage subscription' })).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchase')).toBeNull();
}

test('the yearly offer is preselected, with its computed saving', async () => {
  await openPaywall();

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Yearly.*Save 58%/);
});

test('the selected offer is the one bought, for this member', async () => {
  const purchase = jest.spyOn(phone.billing, 'purchase');
  await openPaywall();

  fireEvent.press(await screen.findByText('Monthly'));
  await pressControl('Subscribe for $7.99 a month');

  expect(purchase).toHaveBeenCalledWith('aglow.premium.monthly', api.state.user.id);
});

test('a purchase returns to the previous screen, unlocked', async () => {
  await openPaywall();

  await pressControl(SUBSCRIBE_LABEL);

  await expectUnlockedSettings();
});

test('a double tap starts one checkout', async () => {
  const purchase = jest.spyOn(phone.billing, 'purchase');
  await openPaywall();
  const button = await screen.findByRole('button', { name: SUBSCRIBE_LABEL });

  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', /haven't been charged/],
  ['failed', /couldn't complete your purchase/],
] as const)('a %s checkout says so and can be repeated', async (behaviour, message) => {
  phone.billing.behaviour = behaviour;
  await openPaywall();

  await pressControl(SUBSCRIBE_LABEL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

test('a pending purchase stays pending until it is approved', async () => {
  phone.billing.behaviour = 'pending';
  await openPaywall();
  await pressControl(SUBSCRIBE_LABEL);

  await pressControl('Check again');

  expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
});

test('an approval that arrives in the background closes the Paywall', async () => {
  phone.billing.behaviour = 'pending';
  await openPaywall();
  await pressControl(SUBSCRIBE_LABEL);

  await act(async () => phone.billing.approvePendingPurchase());

  await expectUnlockedSettings();
});

test('a pending purchase shows in Settings and in the deletion dialog', async () => {
  phone.billing.behaviour = 'pending';
  await openPaywall();
  await pressControl(SUBSCRIBE_LABEL);

  await pressControl('Close');
  expect(await screen.findByText('Premium is waiting for approval')).toBeOnTheScreen();

  await pressControl('Delete my data');
  expect(screen.getByText(/Once approved, the store bills you/)).toBeOnTheScreen();
});

test('a payment that the server has not recorded is not offered again', async () => {
  api.setFault('500', PURCHASE_ROUTE);
  await openPaywall();

  await pressControl(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/payment went through/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
});

test('restore unlocks an owned subscription', async () => {
  ownSubscription();
  await openPaywall();

  await pressControl('Restore purchase');

  await expectUnlockedSettings();
});

test('buying an owned subscription restores it', async () => {
  ownSubscription();
  await openPaywall();

  await pressControl(SUBSCRIBE_LABEL);

  await expectUnlockedSettings();
});

test('restore says when there is nothing to restore', async () => {
  await openPaywall();

  await pressControl('Restore purchase');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('restore says when another account holds the subscription', async () => {
  ownSubscription(OTHER_ACCOUNT_RECEIPT);
  await openPaywall();

  await pressControl('Restore purchase');

  expect(await screen.findByText(/belongs to another Aglow account/)).toBeOnTheScreen();
});

test('offers that failed to load can be loaded again', async () => {
  phone.billing.behaviour = 'unavailable';
  await openPaywall();
  await screen.findByText(/couldn't get the prices/);

  phone.billing.behaviour = 'purchased';
  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

test('offline, subscribing waits for the connection', async () => {
  phone.setOnline(false);
  await openPaywall();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();

  await act(async () => phone.setOnline(true));

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
});

test('a subscriber is offered management instead of a purchase', async () => {
  const user = createUser({ isPremium: true });
  const store = await launchStore(await createSignedInEnvironment({ user }));
  const props = { navigation: {}, route: {} } as StackScreenProps<'Paywall'>;

  render(
    <Provider store={store}>
      <DeviceContext.Provider value={phone.device}>
        <PaywallScreen {...props} />
      </DeviceContext.Provider>
    </Provider>,
  );

  expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the terms open in the browser', async () => {
  await openPaywall();

  fireEvent.press(screen.getByRole('link', { name: 'Terms' }));

  expect(Linking.openURL).toHaveBeenCalledWith('/terms');
});

/** The app's store and billing adapter, the real API and its verifiers, and a mock of each store. */
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { createEnvironment, launchStore } from '../dev/testing/launch';
import { billing } from '../src/device/billing';
import { signUp } from '../src/store/accounts/thunks';
import { selectPendingStatus, selectPremiumEnd } from '../src/store/billing/selectors';
import { purchaseOffer, restorePurchases } from '../src/store/billing/thunks';
import { deleteAccount } from '../src/store/privacy/thunks';
import { pullProfile } from '../src/store/session/profileThunks';
import { selectIsPremium, selectUser } from '../src/store/session/slice';
import { MockAppStore, MockPlayStore, type MockStore } from './mockStores';
import { startStoreServer, type StoreServer } from './storeServer';

const OFFER_ID = 'aglow.premium.monthly';
const DAY_MS = 86_400_000;

let server: StoreServer;
let mockStore: MockStore;

jest.mock('../specs/NativeBilling', () => ({
  __esModule: true,
  get default() {
    return mockStore;
  },
}));

beforeAll(async () => {
  server = await startStoreServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  await server.post('/mock/reset');
  mockStore = Platform.OS === 'ios' ? new MockAppStore(server) : new MockPlayStore(server);
});

/** A new member on a phone of their own, which uses the test's store account. */
async function launchMember() {
  const { phone, api } = await createEnvironment();
  phone.device.billing = billing;
  Object.assign(api.connection, {
    baseUrl: server.baseUrl,
    httpAdapter: axios.getAdapter('fetch'),
  });
  const store = await launchStore({ phone, api });
  await store.dispatch(signUp({ email: `${createUuid()}@example.com`, password: 'a password' }));
  await waitFor(() => expect(store.getState().sync.hasRestored).toBe(true));
  return store;
}

async function launchSubscriber() {
  const store = await launchMember();
  await store.dispatch(purchaseOffer(OFFER_ID));
  return store;
}

async function pullPremiumDayCount(store) {
  await store.dispatch(pullProfile());
  return Math.round((Date.parse(selectUser(store.getState()).premiumUntil) - Date.now()) / DAY_MS);
}

test('a purchase gives premium for its period', async () => {
  const store = await launchSubscriber();

  expect(selectIsPremium(store.getState())).toBe(true);
  expect(await pullPremiumDayCount(store)).toBe(30);
});

test('the store learns that a purchase was delivered', async () => {
  await launchSubscriber();

  expect(await mockStore.isDelivered()).toBe(true);
});

test('a purchase that needs approval gives premium only once it is approved', async () => {
  mockStore.needsApproval = true;
  const store = await launchSubscriber();
  expect(selectPendingStatus(store.getState())).toBe('pending');

  await mockStore.approve();

  await waitFor(() => expect(selectIsPremium(store.getState())).toBe(true));
});

test('a renewal extends premium', async () => {
  const store = await launchSubscriber();

  await mockStore.renew();

  expect(await pullPremiumDayCount(store)).toBe(60);
});

test('premium lasts through a grace period', async () => {
  const store = await launchSubscriber();

  await mockStore.startGracePeriod();

  expect(await pullPremiumDayCount(store)).toBe(6);
  expect(selectIsPremium(store.getState())).toBe(true);
});

test('a refund ends premium, with a cause to show', async () => {
  const store = await launchSubscriber();

  await mockStore.refund();
  await store.dispatch(pullProfile());

  // Play reports a refunded subscription as expired.
  expect(selectPremiumEnd(store.getState())).toBe(Platform.OS === 'ios' ? 'refunded' : 'expired');
});

test("a new account restores a deleted account's purchase", async () => {
  const buyer = await launchSubscriber();
  await mockStore.isDelivered();
  await buyer.dispatch(deleteAccount());
  const store = await launchMember();

  expect(await store.dispatch(restorePurchases())).toBe('subscribed');
});

test("a live account's purchase cannot be restored to another", async () => {
  await launchSubscriber();
  const store = await launchMember();

  expect(await store.dispatch(restorePurchases())).toBe('purchase_owned_by_another_account');
});

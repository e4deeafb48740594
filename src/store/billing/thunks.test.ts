import { OTHER_ACCOUNT_RECEIPT } from '../../../dev/fakeApi/routes/billing';
import { createUser } from '../../../dev/fakeApi/samples';
import type { FakeState } from '../../../dev/fakeApi/state';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { advanceClock, startFakeClock } from '../../../dev/testing/time';
import { selectIsPremium } from '../session/slice';
import { selectUsage } from '../usage/slice';
import { selectIsPremiumEndUnread, selectPendingStatus, selectPremiumEnd } from './selectors';
import { dismissPremiumEnd, purchaseOffer, syncPurchases } from './thunks';

const OFFER_ID = 'aglow.premium.yearly';
const PURCHASE_ROUTE = 'POST /billing/purchases';
const HOUR_MS = 3_600_000;

beforeEach(() => startFakeClock('2027-03-01T08:00:00Z'));

async function launchSynced(state: Partial<FakeState> = {}) {
  const environment = await createSignedInEnvironment(state);
  const store = await launchStore(environment);
  await advanceClock(1000);
  async function restartApp() {
    store.stop();
    const restartedStore = await launchStore(environment);
    await advanceClock(1000);
    return restartedStore;
  }
  return { ...environment, store, restartApp };
}

async function launchWithPendingPurchase() {
  const launch = await launchSynced();
  launch.phone.billing.behaviour = 'pending';
  await launch.store.dispatch(purchaseOffer(OFFER_ID));
  return launch;
}

test('a recorded purchase is finished', async () => {
  const { phone, store } = await launchSynced();

  await store.dispatch(purchaseOffer(OFFER_ID));

  expect(phone.billing.subscription?.status).toBe('finished');
});

test('the premium quotas are known when a purchase resolves', async () => {
  const { store } = await launchSynced();

  await store.dispatch(purchaseOffer(OFFER_ID));

  expect(selectUsage(store.getState())?.chatMessagesLeft).toBe(200);
});

test('a member who subscribed on another phone is not sold a second subscription', async () => {
  const { api, phone, store } = await launchSynced();
  api.state.user.isPremium = true;

  expect(await store.dispatch(purchaseOffer(OFFER_ID))).toBe('alreadyPremium');
  expect(phone.billing.subscription).toBeNull();
});

test('a refused purchase is finished', async () => {
  const { phone, store } = await launchSynced();
  const purchase = { store: 'apple', transactionId: '1', receipt: OTHER_ACCOUNT_RECEIPT } as const;
  phone.billing.subscription = { purchase, userId: 'other', status: 'unfinished' };

  await store.dispatch(syncPurchases());

  expect(phone.billing.subscription.status).toBe('finished');
});

test('an unavailable store does not fail the sync', async () => {
  const { phone, store } = await launchSynced();
  phone.billing.behaviour = 'unavailable';

  await expect(store.dispatch(syncPurchases())).resolves.toBeUndefined();
});

describe('a payment that the server did not record', () => {
  async function launchWithUnconfirmedPayment() {
    const launch = await launchSynced();
    launch.api.setFault('500', PURCHASE_ROUTE);
    await launch.store.dispatch(purchaseOffer(OFFER_ID));
    return launch;
  }

  test('is remembered after a restart', async () => {
    const { restartApp } = await launchWithUnconfirmedPayment();

    expect(selectPendingStatus((await restartApp()).getState())).toBe('unconfirmed');
  });

  test('gives premium when the server is back', async () => {
    const { api, store } = await launchWithUnconfirmedPayment();

    api.setFault(null, PURCHASE_ROUTE);
    await advanceClock(5000);

    expect(selectIsPremium(store.getState())).toBe(true);
  });
});

describe('a pending purchase', () => {
  test('is remembered after a restart', async () => {
    const { restartApp } = await launchWithPendingPurchase();

    expect(selectPendingStatus((await restartApp()).getState())).toBe('pending');
  });

  test('gives premium as soon as it is approved', async () => {
    const { phone, store } = await launchWithPendingPurchase();

    phone.billing.approvePendingPurchase();
    await advanceClock(0);

    expect(selectIsPremium(store.getState())).toBe(true);
  });

  test('ends with an explanation when it is declined', async () => {
    const { phone, store } = await launchWithPendingPurchase();
    phone.billing.endSubscription();

    await store.dispatch(syncPurchases());

    expect(selectPendingStatus(store.getState())).toBeNull();
    expect(store.getState().toast.current?.message).toContain("didn't go through");
  });

  test.each([
    [23, 'pending'],
    [25, null],
  ])('in a store that reports no decline is, after %i hours, %p', async (hours, expected) => {
    const { phone, store } = await launchWithPendingPurchase();
    phone.billing.hasPendingPurchase = async () => null;
    jest.setSystemTime(Date.now() + hours * HOUR_MS);

    await store.dispatch(syncPurchases());

    expect(selectPendingStatus(store.getState())).toBe(expected);
  });
});

describe('the end of premium', () => {
  const EXPIRED_USER = createUser({ premiumUntil: '2027-02-01T08:00:00Z' });

  test('comes on time while offline, and is explained', async () => {
    const user = createUser({ isPremium: true, premiumUntil: '2027-03-01T08:05:00Z' });
    const { phone, store } = await launchSynced({ user });
    phone.setOnline(false);

    await advanceClock(6 * 60_000);

    expect(selectIsPremium(store.getState())).toBe(false);
    expect(selectIsPremiumEndUnread(store.getState())).toBe(true);
  });

  test.each([
    ['expired', EXPIRED_USER],
    ['refunded', createUser({ isPremiumRefunded: true })],
    [null, createUser()],
  ])('has the cause %p', async (expected, user) => {
    const { store } = await launchSynced({ user });

    expect(selectPremiumEnd(store.getState())).toBe(expected);
  });

  test('stays dismissed after a restart', async () => {
    const { store, restartApp } = await launchSynced({ user: EXPIRED_USER });

    await store.dispatch(dismissPremiumEnd());

    expect(selectIsPremiumEndUnread((await restartApp()).getState())).toBe(false);
  });

  test('lets the member subscribe again', async () => {
    const { api, store } = await launchSynced();
    await store.dispatch(purchaseOffer(OFFER_ID));
    jest.setSystemTime(Date.now() + 366 * 24 * HOUR_MS);
    api.state.user.isPremium = false;

    expect(await store.dispatch(purchaseOffer(OFFER_ID))).toBe('subscribed');
  });
});

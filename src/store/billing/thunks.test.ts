import { waitFor } from '@testing-library/react-native';

import { OTHER_ACCOUNT_RECEIPT } from '../../../dev/fakeApi/routes/billing';
import { createSignedInEnvironment, launchStore } from '../../../dev/testing/launch';
import { selectIsPremium } from '../session/slice';
import { selectUsage } from '../usage/slice';
import { purchaseOffer, pushUnfinishedPurchases } from './thunks';

const OFFER_ID = 'aglow.premium.yearly';
const PURCHASE_ROUTE = 'POST /billing/purchases';

test('a recorded purchase is finished', async () => {
  const environment = await createSignedInEnvironment();
  const store = await launchStore(environment);

  await store.dispatch(purchaseOffer(OFFER_ID));

  expect(environment.phone.billing.subscription?.status).toBe('finished');
});

test('the premium quotas are known when a purchase resolves', async () => {
  const store = await launchStore(await createSignedInEnvironment());

  await store.dispatch(purchaseOffer(OFFER_ID));

  expect(selectUsage(store.getState())?.chatMessagesLeft).toBe(200);
});

test('a purchase that the server did not record stays unfinished', async () => {
  const environment = await createSignedInEnvironment();
  environment.api.setFault('offline', PURCHASE_ROUTE);
  const store = await launchStore(environment);

  await store.dispatch(purchaseOffer(OFFER_ID));

  expect(environment.phone.billing.subscription?.status).toBe('unfinished');
});

test('an unfinished purchase is sent on the next start', async () => {
  const environment = await createSignedInEnvironment();
  await environment.phone.billing.purchase(OFFER_ID, environment.api.state.user.id);

  const store = await launchStore(environment);

  await waitFor(() => expect(selectIsPremium(store.getState())).toBe(true));
});

test("another account's unfinished purchase is left for that account", async () => {
  const { phone, api } = await createSignedInEnvironment();
  const purchase = { store: 'apple', transactionId: '1', receipt: OTHER_ACCOUNT_RECEIPT } as const;
  phone.billing.subscription = { purchase, userId: 'other', status: 'unfinished' };
  const store = await launchStore({ phone, api });

  await store.dispatch(pushUnfinishedPurchases());

  expect(phone.billing.subscription.status).toBe('unfinished');
});

test('an unavailable store does not fail the sync', async () => {
  const environment = await createSignedInEnvironment();
  environment.phone.billing.behaviour = 'unavailable';
  const store = await launchStore(environment);

  await expect(store.dispatch(pushUnfinishedPurchases())).resolves.toBeUndefined();
});

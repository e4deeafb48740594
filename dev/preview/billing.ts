import { FakeBilling, isStoreBehaviour } from '../standIns/billing';

const STORAGE_KEY = 'aglow.storeAccount';

/**
 * The store account outlives a sign-out and a reload, as on a phone. `?store=` sets how checkouts
 * end. A reload without `?store=pending` approves a pending purchase, and `?store=ended` declines
 * it, or ends a paid one.
 */
export function createPreviewBilling(): FakeBilling {
  const billing = new FakeBilling(
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
    (subscription) => localStorage.setItem(STORAGE_KEY, JSON.stringify(subscription)),
  );
  const behaviour = new URLSearchParams(window.location.search).get('store');
  billing.behaviour = isStoreBehaviour(behaviour) ? behaviour : 'purchased';
  if (behaviour === 'ended') {
    billing.endSubscription();
  } else if (behaviour !== 'pending') {
    billing.approvePendingPurchase();
  }
  return billing;
}

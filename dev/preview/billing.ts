import { FakeBilling, isStoreBehaviour } from '../standIns/billing';

const STORAGE_KEY = 'aglow.storeAccount';

/**
 * The store account outlives a sign-out and a reload, as on a phone. `?store=` sets how checkouts
 * end, and a reload approves a pending purchase.
 */
export function createPreviewBilling(): FakeBilling {
  const billing = new FakeBilling(
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
    (subscription) => localStorage.setItem(STORAGE_KEY, JSON.stringify(subscription)),
  );
  const behaviour = new URLSearchParams(window.location.search).get('store');
  billing.behaviour = isStoreBehaviour(behaviour) ? behaviour : 'purchased';
  billing.approvePendingPurchase();
  return billing;
}

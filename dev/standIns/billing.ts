import { v4 as createUuid } from 'uuid';

import type {
  Billing,
  Offer,
  PurchaseOutcome,
  StorePurchase,
  Unsubscribe,
} from '../../src/device/types';

const OFFERS: Offer[] = [
  { id: 'aglow.premium.monthly', period: 'month', displayPrice: '$7.99', price: 7.99 },
  { id: 'aglow.premium.yearly', period: 'year', displayPrice: '$39.99', price: 39.99 },
];
const DAY_MS = 86_400_000;
const BEHAVIOURS = ['purchased', 'pending', 'cancelled', 'failed', 'unavailable'] as const;

export type StoreBehaviour = (typeof BEHAVIOURS)[number];

export function isStoreBehaviour(name: string | null): name is StoreBehaviour {
  return BEHAVIOURS.some((behaviour) => behaviour === name);
}

export interface FakeSubscription {
  purchase: StorePurchase;
  userId: string;
  status: 'pending' | 'unfinished' | 'finished';
  /** Epoch milliseconds. Without it, the subscription never expires. */
  expiresAt?: number;
}

/** A store account with at most one subscription. Only the dev server accepts its receipts. */
export class FakeBilling implements Billing {
  /** How the next checkout ends. `unavailable` also fails the offers and the restore. */
  behaviour: StoreBehaviour = 'purchased';
  openSettingsCount = 0;
  private readonly updateListeners = new Set<(purchase: StorePurchase) => void>();

  constructor(
    public subscription: FakeSubscription | null = null,
    private readonly onChange: (subscription: FakeSubscription | null) => void = () => {},
  ) {}

  async getOffers(): Promise<Offer[]> {
    this.requireStore();
    return OFFERS;
  }

  async purchase(offerId: string, userId: string): Promise<PurchaseOutcome> {
    this.requireStore();
    if (this.behaviour === 'failed') {
      throw new Error('The fake store declined the payment');
    }
    if (this.behaviour === 'cancelled') {
      return { status: 'cancelled' };
    }
    if (this.getActiveSubscription()?.userId === userId) {
      return { status: 'alreadyOwned' };
    }
    const transactionId = createUuid();
    const receipt = `dev:${offerId.split('.').pop()}:${transactionId}`;
    const purchase: StorePurchase = { store: 'apple', transactionId, receipt };
    const isPending = this.behaviour === 'pending';
    const expiresAt = Date.now() + (offerId.endsWith('yearly') ? 365 : 30) * DAY_MS;
    this.save({ purchase, userId, status: isPending ? 'pending' : 'unfinished', expiresAt });
    return isPending ? { status: 'pending' } : { status: 'purchased', purchase };
  }

  async restore(): Promise<StorePurchase[]> {
    this.requireStore();
    const subscription = this.getActiveSubscription();
    return subscription ? [subscription.purchase] : [];
  }

  async getUnfinishedPurchases(): Promise<StorePurchase[]> {
    this.requireStore();
    return this.subscription?.status === 'unfinished' ? [this.subscription.purchase] : [];
  }

  async hasPendingPurchase(): Promise<boolean | null> {
    this.requireStore();
    return this.subscription?.status === 'pending';
  }

  subscribeToUpdates(listener: (purchase: StorePurchase) => void): Unsubscribe {
    this.updateListeners.add(listener);
    return () => this.updateListeners.delete(listener);
  }

  async finish({ transactionId }: StorePurchase): Promise<void> {
    if (this.subscription?.purchase.transactionId === transactionId) {
      this.save({ ...this.subscription, status: 'finished' });
    }
  }

  async openSubscriptionSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  /** Acts as a parent or a bank that approves the pending purchase. */
  approvePendingPurchase(): void {
    if (this.subscription?.status === 'pending') {
      const { purchase } = this.subscription;
      this.save({ ...this.subscription, status: 'unfinished' });
      this.updateListeners.forEach((listener) => listener(purchase));
    }
  }

  /** Drops the subscription, as a decline, an expiry or a refund does. */
  endSubscription(): void {
    this.save(null);
  }

  private getActiveSubscription(): FakeSubscription | null {
    const { status = 'pending', expiresAt = Infinity } = this.subscription ?? {};
    return status !== 'pending' && Date.now() < expiresAt ? this.subscription : null;
  }

  private save(subscription: FakeSubscription | null): void {
    this.subscription = subscription;
    this.onChange(subscription);
  }

  private requireStore(): void {
    if (this.behaviour === 'unavailable') {
      throw new Error('The fake store is unavailable');
    }
  }
}

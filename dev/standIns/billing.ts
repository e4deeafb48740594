import { v4 as createUuid } from 'uuid';

import type { Billing, Offer, PurchaseOutcome, StorePurchase } from '../../src/device/types';

const OFFERS: Offer[] = [
  { id: 'aglow.premium.monthly', period: 'month', displayPrice: '$7.99', price: 7.99 },
  { id: 'aglow.premium.yearly', period: 'year', displayPrice: '$39.99', price: 39.99 },
];
const BEHAVIOURS = ['purchased', 'pending', 'cancelled', 'failed', 'unavailable'] as const;

export type StoreBehaviour = (typeof BEHAVIOURS)[number];

export function isStoreBehaviour(name: string | null): name is StoreBehaviour {
  return BEHAVIOURS.some((behaviour) => behaviour === name);
}

export interface FakeSubscription {
  purchase: StorePurchase;
  userId: string;
  status: 'pending' | 'unfinished' | 'finished';
}

/** A store account with at most one subscription. Only the dev server accepts its receipts. */
export class FakeBilling implements Billing {
  /** How the next checkout ends. `unavailable` also fails the offers and the restore. */
  behaviour: StoreBehaviour = 'purchased';
  openSettingsCount = 0;

  constructor(
    public subscription: FakeSubscription | null = null,
    private readonly onChange: (subscription: FakeSubscription) => void = () => {},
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
    if (this.subscription?.userId === userId && this.subscription.status !== 'pending') {
      return { status: 'alreadyOwned' };
    }
    const transactionId = createUuid();
    const receipt = `dev:${offerId.split('.').pop()}:${transactionId}`;
    const purchase: StorePurchase = { store: 'apple', transactionId, receipt };
    const isPending = this.behaviour === 'pending';
    this.save({ purchase, userId, status: isPending ? 'pending' : 'unfinished' });
    return isPending ? { status: 'pending' } : { status: 'purchased', purchase };
  }

  async restore(): Promise<StorePurchase[]> {
    this.requireStore();
    const { subscription } = this;
    return subscription && subscription.status !== 'pending' ? [subscription.purchase] : [];
  }

  async getUnfinishedPurchases(): Promise<StorePurchase[]> {
    this.requireStore();
    return this.subscription?.status === 'unfinished' ? [this.subscription.purchase] : [];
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
      this.save({ ...this.subscription, status: 'unfinished' });
    }
  }

  private save(subscription: FakeSubscription): void {
    this.subscription = subscription;
    this.onChange(subscription);
  }

  private requireStore(): void {
    if (this.behaviour === 'unavailable') {
      throw new Error('The fake store is unavailable');
    }
  }
}

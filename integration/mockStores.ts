/** The two stores, behind specs/NativeBilling.ts. Each holds at most one monthly subscription. */
import type { NativePurchaseResult, NativeTransaction } from '../specs/NativeBilling';
import type { StoreServer } from './storeServer';

const DAY_MS = 86_400_000;

export abstract class MockStore {
  /** Whether a checkout waits for a parent or a bank. */
  needsApproval = false;
  protected accountToken = '';
  protected transaction: NativeTransaction | null = null;
  protected isUnfinished = false;
  private isPending = false;
  private readonly listeners = new Set<(transaction: NativeTransaction) => void>();

  constructor(protected readonly server: StoreServer) {}

  /** Starts the first paid period, and resolves to its transaction. */
  protected abstract charge(): Promise<NativeTransaction>;
  /** Extends the subscription to 60 days from now. */
  abstract renew(): Promise<void>;
  /** Ends the paid period with a failed payment, and allows 6 more days. */
  abstract startGracePeriod(): Promise<void>;
  abstract refund(): Promise<void>;
  abstract finishTransaction(): Promise<void>;
  /** Whether the store has been told that the purchase was delivered. */
  abstract isDelivered(): Promise<boolean>;

  async purchase(_productId: string, accountToken: string): Promise<NativePurchaseResult> {
    this.accountToken = accountToken;
    this.isPending = this.needsApproval;
    if (this.isPending) {
      return { status: 'pending' };
    }
    return { status: 'purchased', transaction: this.addTransaction(await this.charge()) };
  }

  async approve() {
    const transaction = await this.charge();
    this.isPending = false;
    this.emitUpdate(transaction);
  }

  async restore() {
    return this.transaction ? [this.transaction] : [];
  }

  async getUnfinishedTransactions() {
    return this.isUnfinished ? this.restore() : [];
  }

  async hasPendingPurchase() {
    return this.isPending;
  }

  observeTransactions() {}

  onTransactionUpdate(listener: (transaction: NativeTransaction) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  protected emitUpdate(transaction: NativeTransaction) {
    this.addTransaction(transaction);
    this.listeners.forEach((listener) => listener(transaction));
  }

  private addTransaction(transaction: NativeTransaction) {
    this.transaction = transaction;
    this.isUnfinished = true;
    return transaction;
  }
}

export class MockAppStore extends MockStore {
  protected charge() {
    return this.signTransaction('1', 30);
  }

  async renew() {
    this.emitUpdate(await this.signTransaction('2', 60));
  }

  async startGracePeriod() {
    const gracePeriodExpiresDate = Date.now() + 6 * DAY_MS;
    await this.notify('DID_FAIL_TO_RENEW', await this.signTransaction('1', 0), {
      gracePeriodExpiresDate,
    });
  }

  async refund() {
    await this.notify('REFUND', await this.signTransaction('1', 30, Date.now()));
  }

  async finishTransaction() {
    this.isUnfinished = false;
  }

  async isDelivered() {
    return !this.isUnfinished;
  }

  private async signTransaction(transactionId: string, daysLeft: number, revocationDate?: number) {
    const receipt = await this.server.post('/mock/apple/transaction', {
      transactionId,
      revocationDate,
      appAccountToken: this.accountToken,
      expiresDate: Date.now() + daysLeft * DAY_MS,
    });
    return { transactionId, receipt };
  }

  private async notify(type: string, { receipt }: NativeTransaction, renewalInfo = {}) {
    const body = { type, receipt, renewalInfo };
    const signedPayload = await this.server.post('/mock/apple/notification', body);
    await this.server.post('/billing/apple/notifications', { signedPayload });
  }
}

export class MockPlayStore extends MockStore {
  protected async charge() {
    return { transactionId: 'GPA.1', receipt: await this.setSubscription('ACTIVE', 30) };
  }

  renew() {
    return this.changeSubscription('ACTIVE', 60);
  }

  startGracePeriod() {
    return this.changeSubscription('IN_GRACE_PERIOD', 6);
  }

  refund() {
    return this.changeSubscription('EXPIRED', 0);
  }

  /** On Android the server acknowledges a purchase. */
  async finishTransaction() {}

  async isDelivered() {
    this.isUnfinished = !(await this.server.post('/mock/play/check'));
    return !this.isUnfinished;
  }

  private setSubscription(state: string, daysLeft: number) {
    const subscription = { state, daysLeft, accountId: this.accountToken };
    return this.server.post('/mock/play/subscription', subscription);
  }

  /** Play tells nobody: the server's periodic check finds the change. */
  private async changeSubscription(state: string, daysLeft: number) {
    await this.setSubscription(state, daysLeft);
    await this.isDelivered();
  }
}

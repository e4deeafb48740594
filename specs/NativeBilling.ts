import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  id: string;
  displayPrice: string;
  price: number;
};

export type NativeTransaction = {
  transactionId: string;
  /** Apple's signed transaction (JWS), or Google's purchase token. */
  receipt: string;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled' | 'alreadyOwned';
  /** Present when `status` is `purchased`. */
  transaction?: NativeTransaction;
};

export interface Spec extends TurboModule {
  /** Omits the ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  /** `accountToken` is a UUID. */
  purchase(productId: string, accountToken: string): Promise<NativePurchaseResult>;
  restore(): Promise<NativeTransaction[]>;
  getUnfinishedTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Always false on iOS. */
  hasPendingPurchase(): Promise<boolean>;
  /** Starts `onTransactionUpdate`. Calling it again changes nothing. */
  observeTransactions(): void;
  /** A transaction that arrived outside `purchase`: an approval, a renewal or a refund. */
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<NativeTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');

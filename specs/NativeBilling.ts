import { TurboModuleRegistry, type TurboModule } from 'react-native';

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
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');

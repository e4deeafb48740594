import { Linking, Platform } from 'react-native';

import NativeBilling, { type NativeTransaction } from '../../specs/NativeBilling';
import type { Billing, Offer, StoreName, StorePurchase } from './types';

const PERIODS_BY_PRODUCT_ID: Record<string, Offer['period']> = {
  'aglow.premium.yearly': 'year',
  'aglow.premium.monthly': 'month',
};

const SUBSCRIPTION_SETTINGS_URLS: Record<StoreName, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const STORE: StoreName = Platform.OS === 'ios' ? 'apple' : 'google';

function createStorePurchase(transaction: NativeTransaction): StorePurchase {
  return { store: STORE, ...transaction };
}

export const billing: Billing = {
  async getOffers() {
    const products = await NativeBilling.getProducts(Object.keys(PERIODS_BY_PRODUCT_ID));
    return Object.entries(PERIODS_BY_PRODUCT_ID).flatMap(([productId, period]) => {
      const product = products.find(({ id }) => id === productId);
      return product ? [{ ...product, period }] : [];
    });
  },

  async purchase(offerId, userId) {
    const { status, transaction } = await NativeBilling.purchase(offerId, userId);
    if (status !== 'purchased') {
      return { status };
    }
    if (!transaction) {
      throw new Error(`The store returned no transaction for the purchase of ${offerId}.`);
    }
    return { status, purchase: createStorePurchase(transaction) };
  },

  async restore() {
    return (await NativeBilling.restore()).map(createStorePurchase);
  },

  async getUnfinishedPurchases() {
    return (await NativeBilling.getUnfinishedTransactions()).map(createStorePurchase);
  },

  // StoreKit does not list the purchases that await approval.
  hasPendingPurchase: async () => (STORE === 'apple' ? null : NativeBilling.hasPendingPurchase()),

  subscribeToUpdates(listener) {
    const subscription = NativeBilling.onTransactionUpdate((transaction) =>
      listener(createStorePurchase(transaction)),
    );
    NativeBilling.observeTransactions();
    return () => subscription.remove();
  },

  finish: ({ transactionId }) => NativeBilling.finishTransaction(transactionId),

  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[STORE]),
};

import { Linking, Platform } from 'react-native';

import NativeBilling from '../../specs/NativeBilling';
import { billing } from './billing';

jest.mock('../../specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  getUnfinishedTransactions: jest.fn(),
  finishTransaction: jest.fn(),
}));

const store = jest.mocked(NativeBilling);
const MONTHLY = { id: 'aglow.premium.monthly', displayPrice: '£6.99', price: 6.99 };
const YEARLY = { id: 'aglow.premium.yearly', displayPrice: '£34.99', price: 34.99 };
const TRANSACTION = { transactionId: '1', receipt: 'signed' };
const PURCHASE = { store: Platform.OS === 'ios' ? 'apple' : 'google', ...TRANSACTION } as const;

test("offers carry the store's prices and their period", async () => {
  store.getProducts.mockResolvedValue([MONTHLY, YEARLY]);
  expect(await billing.getOffers()).toEqual([
    { ...YEARLY, period: 'year' },
    { ...MONTHLY, period: 'month' },
  ]);
});

test('a product that the store does not sell is no offer', async () => {
  store.getProducts.mockResolvedValue([MONTHLY]);
  expect(await billing.getOffers()).toEqual([{ ...MONTHLY, period: 'month' }]);
});

test("a purchase names this platform's store", async () => {
  store.purchase.mockResolvedValue({ status: 'purchased', transaction: TRANSACTION });
  expect(await billing.purchase(YEARLY.id, 'user-id')).toEqual({
    status: 'purchased',
    purchase: PURCHASE,
  });
});

test.each(['pending', 'cancelled', 'alreadyOwned'] as const)(
  '%s has no purchase',
  async (status) => {
    store.purchase.mockResolvedValue({ status });
    expect(await billing.purchase(YEARLY.id, 'user-id')).toEqual({ status });
  },
);

test('restore lists the purchases', async () => {
  store.restore.mockResolvedValue([TRANSACTION]);
  expect(await billing.restore()).toEqual([PURCHASE]);
});

test('unfinished transactions are listed as purchases', async () => {
  store.getUnfinishedTransactions.mockResolvedValue([TRANSACTION]);
  expect(await billing.getUnfinishedPurchases()).toEqual([PURCHASE]);
});

test("subscription settings open this platform's store", async () => {
  await billing.openSubscriptionSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`${PURCHASE.store}.com`));
});

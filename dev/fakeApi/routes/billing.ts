import type { Schemas, User } from '../../../src/types/api';
import { FakeHttpError, type FakeRequest, type FakeRoutes } from '../route';
import { createUsage } from '../samples';

const YEAR_MS = 365 * 86_400_000;

/** The fake API answers 409 to this receipt. */
export const OTHER_ACCOUNT_RECEIPT = 'dev:yearly:other-account';

export const billingRoutes: FakeRoutes = {
  'POST /billing/purchases': ({ state, body }: FakeRequest<Schemas['PurchaseRequest']>): User => {
    if (body.receipt === OTHER_ACCOUNT_RECEIPT) {
      throw new FakeHttpError(409, 'purchase_owned_by_another_account');
    }
    const premiumUntil = new Date(Date.now() + YEAR_MS).toISOString();
    state.usage = createUsage({
      scanLimit: 3,
      scansLeft: 3,
      chatLimit: 200,
      chatMessagesLeft: 200,
    });
    return Object.assign(state.user, { isPremium: true, premiumUntil });
  },
};

import type { StorePurchase } from '../../device/types';
import { ApiError } from '../../services/api/ApiError';
import { postPurchase } from '../../services/api/billing';
import { reportError } from '../../utils/reportError';
import { storeUserFrom } from '../session/profileThunks';
import { selectUser } from '../session/slice';
import { syncRequested } from '../sync/slice';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { pullUsage } from '../usage/thunks';

type SubmissionResult = 'subscribed' | 'inactive' | 'ownedByAnother' | 'refused';

/** `unconfirmed`: the store took the payment, and the server has not recorded it yet. */
export type CheckoutResult = SubmissionResult | 'pending' | 'cancelled' | 'unconfirmed';

const REFUSALS_BY_STATUS: Record<number, SubmissionResult> = {
  409: 'ownedByAnother',
  422: 'refused',
};
const RESULTS_BY_PRIORITY: SubmissionResult[] = ['subscribed', 'ownedByAnother', 'refused'];

/** Rejects only when a retry can succeed. A purchase stays unfinished until it is recorded. */
function submitPurchase(purchase: StorePurchase): AppThunk<Promise<SubmissionResult>> {
  return async (dispatch, _getState, { device, http }) => {
    try {
      const user = await dispatch(storeUserFrom(() => postPurchase(http, purchase)));
      // If either fails, the next sync repeats it.
      await Promise.allSettled([device.billing.finish(purchase), dispatch(pullUsage())]);
      return user.isPremium ? 'subscribed' : 'inactive';
    } catch (error) {
      const refusal = error instanceof ApiError && REFUSALS_BY_STATUS[error.status ?? 0];
      if (!refusal) {
        throw error;
      }
      return refusal;
    }
  };
}

function submitPurchases(purchases: StorePurchase[]): AppThunk<Promise<SubmissionResult>> {
  return async (dispatch) => {
    const results = await Promise.all(purchases.map((item) => dispatch(submitPurchase(item))));
    return RESULTS_BY_PRIORITY.find((result) => results.includes(result)) ?? 'inactive';
  };
}

export function restorePurchases(): AppThunk<Promise<CheckoutResult>> {
  return async (dispatch, _getState, { device }) =>
    dispatch(submitPurchases(await device.billing.restore()));
}

export function purchaseOffer(offerId: string): AppThunk<Promise<CheckoutResult>> {
  return async (dispatch, getState, { device }) => {
    const user = selectUser(getState());
    if (!user) {
      throw new Error('purchaseOffer requires a signed-in user');
    }
    const outcome = await device.billing.purchase(offerId, user.id);
    if (outcome.status !== 'purchased') {
      return outcome.status === 'alreadyOwned' ? dispatch(restorePurchases()) : outcome.status;
    }
    try {
      const result = await dispatch(submitPurchase(outcome.purchase));
      return result === 'inactive' ? 'pending' : result;
    } catch (error) {
      reportError(error);
      dispatch(syncRequested());
      return 'unconfirmed';
    }
  };
}

/** Sends the purchases that were approved later, renewed or interrupted. */
export function pushUnfinishedPurchases(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    // A phone without a store account has no purchases, which is not a failed sync.
    const purchases = await device.billing.getUnfinishedPurchases().catch(() => []);
    await dispatch(submitPurchases(purchases));
  };
}

export function openSubscriptionSettings(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    try {
      await device.billing.openSubscriptionSettings();
    } catch (error) {
      reportError(error);
      const message = "Couldn't open the store. Look for Subscriptions in your store account.";
      dispatch(toastShown({ message, tone: 'error' }));
    }
  };
}

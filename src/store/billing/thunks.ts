import type { StorePurchase } from '../../device/types';
import { postPurchase } from '../../services/api/billing';
import { fetchProfile } from '../../services/api/profile';
import { readDocument, writeDocument, type StoredBilling } from '../../services/database/documents';
import { getErrorCode } from '../../utils/ApiError';
import { describeError } from '../../utils/errorMessages';
import type { PendingStatus } from '../../utils/premiumMessages';
import { reportError } from '../../utils/reportError';
import { storeUserFrom } from '../session/profileThunks';
import { selectIsPremium } from '../session/slice';
import { syncRequested } from '../sync/slice';
import { toastShown } from '../toast/slice';
import type { AppThunk } from '../types';
import { pullUsage } from '../usage/thunks';
import { selectPendingStatus, selectPremiumEnd } from './selectors';
import { billingChanged } from './slice';

const REFUSAL_CODES = ['purchase_owned_by_another_account', 'invalid_receipt'] as const;

type RefusalCode = (typeof REFUSAL_CODES)[number];
type SubmissionResult = 'subscribed' | 'inactive' | RefusalCode;

export type CheckoutResult = SubmissionResult | PendingStatus | 'cancelled' | 'alreadyPremium';

// The App Store reports no decline, but drops an unanswered Ask to Buy request after this long.
const APPROVAL_TIMEOUT_MS = 24 * 3_600_000;
const DECLINED_MESSAGE = "Your Premium purchase didn't go through. You haven't been charged.";

export function loadBilling(): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(billingChanged((await readDocument(device.database, 'billing')) ?? {}));
  };
}

/** A failed write is only reported: the change holds until the app restarts. */
export function storeBilling(changes: Partial<StoredBilling>): AppThunk {
  return async (dispatch, getState, { device }) => {
    dispatch(billingChanged(changes));
    await writeDocument(device.database, 'billing', getState().billing.stored).catch(reportError);
  };
}

function storePendingStatus(status: PendingStatus): AppThunk {
  return storeBilling({ pendingPurchase: { status, startedAt: Date.now() } });
}

export function forgetPendingPurchase(): AppThunk {
  return storeBilling({ pendingPurchase: null });
}

export function dismissPremiumEnd(): AppThunk {
  return (dispatch, getState) =>
    dispatch(storeBilling({ dismissedPremiumEnd: selectPremiumEnd(getState()) }));
}

function recordPurchase(purchase: StorePurchase): AppThunk<Promise<SubmissionResult>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const user = await dispatch(storeUserFrom(() => postPurchase(http, purchase)));
      await dispatch(pullUsage()).catch(reportError);
      return user.isPremium ? 'subscribed' : 'inactive';
    } catch (error) {
      const refusalCode = REFUSAL_CODES.find((code) => code === getErrorCode(error));
      if (!refusalCode) {
        throw error;
      }
      return refusalCode;
    }
  };
}

/** Finishes each purchase once the server has recorded or refused it, and rejects if it has not. */
function submitPurchases(purchases: StorePurchase[]): AppThunk<Promise<SubmissionResult>> {
  return async (dispatch, _getState, { device }) => {
    const results = await Promise.all(
      purchases.map(async (purchase) => {
        const result = await dispatch(recordPurchase(purchase));
        // If this fails, the next sync repeats it.
        await device.billing.finish(purchase).catch(reportError);
        return result;
      }),
    );
    const resultsByPriority = ['subscribed', ...REFUSAL_CODES] as const;
    return resultsByPriority.find((result) => results.includes(result)) ?? 'inactive';
  };
}

/** As `submitPurchases`, for payments that the member is waiting on. */
function submitPayments(purchases: StorePurchase[]): AppThunk<Promise<SubmissionResult>> {
  return async (dispatch, getState) => {
    if (!selectIsPremium(getState())) {
      await dispatch(storePendingStatus('unconfirmed'));
    }
    const result = await dispatch(submitPurchases(purchases));
    await dispatch(forgetPendingPurchase());
    return result;
  };
}

export function restorePurchases(): AppThunk<Promise<CheckoutResult>> {
  return async (dispatch, _getState, { device }) =>
    dispatch(submitPurchases(await device.billing.restore()));
}

export function purchaseOffer(offerId: string): AppThunk<Promise<CheckoutResult>> {
  return async (dispatch, _getState, { device, http }) => {
    // The member may have subscribed on another phone, even through the other store.
    const user = await dispatch(storeUserFrom(() => fetchProfile(http)));
    if (user.isPremium) {
      await dispatch(pullUsage()).catch(reportError);
      return 'alreadyPremium';
    }
    const outcome = await device.billing.purchase(offerId, user.id);
    if (outcome.status === 'pending') {
      await dispatch(storePendingStatus('pending'));
    }
    if (outcome.status !== 'purchased') {
      return outcome.status === 'alreadyOwned' ? dispatch(restorePurchases()) : outcome.status;
    }
    try {
      return await dispatch(submitPayments([outcome.purchase]));
    } catch (error) {
      reportError(error);
      dispatch(syncRequested());
      return 'unconfirmed';
    }
  };
}

/** Sends purchases that the store reported outside a checkout. */
export function submitStoreUpdates(purchases: StorePurchase[]): AppThunk {
  return async (dispatch, getState) => {
    const wasAwaited = selectPendingStatus(getState()) !== null;
    const result = await dispatch(submitPayments(purchases));
    if (wasAwaited && result !== 'subscribed' && result !== 'inactive') {
      dispatch(toastShown({ message: describeError({ code: result }), tone: 'error' }));
    }
  };
}

/** Ends the wait for a purchase that the store no longer lists, unless it made the member premium. */
function endPendingPurchase(): AppThunk {
  return async (dispatch, getState, { http }) => {
    await dispatch(storeUserFrom(() => fetchProfile(http)));
    if (selectPendingStatus(getState()) === 'pending') {
      dispatch(toastShown({ message: DECLINED_MESSAGE, tone: 'error' }));
    }
    await dispatch(forgetPendingPurchase());
  };
}

/** Sends the purchases that were approved later, renewed or interrupted, and notices a decline. */
export function syncPurchases(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const { pendingPurchase } = getState().billing.stored;
    let isStillPending: boolean | null;
    let purchases: StorePurchase[];
    try {
      // In this order, an approval between the two calls is not taken for a decline.
      isStillPending = pendingPurchase && (await device.billing.hasPendingPurchase());
      purchases = await device.billing.getUnfinishedPurchases();
    } catch (error) {
      // A phone without a store account has no purchases, which is not a failed sync.
      return reportError(error);
    }
    if (purchases.length > 0) {
      await dispatch(submitStoreUpdates(purchases));
    } else if (pendingPurchase) {
      const isTimedOut = Date.now() > pendingPurchase.startedAt + APPROVAL_TIMEOUT_MS;
      if (pendingPurchase.status === 'unconfirmed' || !(isStillPending ?? !isTimedOut)) {
        await dispatch(endPendingPurchase());
      }
    }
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

import type { Unsubscribe } from '../../device/types';
import { reportError } from '../../utils/reportError';
import { addAppListener, startListeners } from '../listeners';
import { premiumExpired, selectIsPremium, selectSessionStatus } from '../session/slice';
import { syncRequested } from '../sync/slice';
import type { AppThunk, RootState } from '../types';
import { storeBilling, submitStoreUpdates } from './thunks';

function isPremiumOverdue({ session: { user } }: RootState): boolean {
  return !!user?.isPremium && !!user.premiumUntil && Date.parse(user.premiumUntil) <= Date.now();
}

function hasOutdatedBillingState(state: RootState): boolean {
  const { pendingPurchase, dismissedPremiumEnd } = state.billing.stored;
  const isActive = selectIsPremium(state) && !isPremiumOverdue(state);
  return isActive && (pendingPurchase !== null || dismissedPremiumEnd !== null);
}

/** Ends premium on time, also offline, and sends the store's updates as they arrive. */
export function watchBilling(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { device }) => {
    const unsubscribeFromStore = device.billing.subscribeToUpdates((purchase) => {
      // Otherwise it stays unfinished, and the next session's sync sends it.
      if (selectSessionStatus(getState()) === 'signedIn') {
        dispatch(submitStoreUpdates([purchase])).catch((error: unknown) => {
          reportError(error);
          dispatch(syncRequested());
        });
      }
    });
    const stopListeners = dispatch(
      startListeners(
        addAppListener({
          // Runs after every action, and the clock dispatches one each minute.
          predicate: (_action, state) => isPremiumOverdue(state),
          effect(_action, api) {
            api.dispatch(premiumExpired());
          },
        }),
        addAppListener({
          predicate: (_action, state) => hasOutdatedBillingState(state),
          effect: (_action, api) =>
            api.dispatch(storeBilling({ pendingPurchase: null, dismissedPremiumEnd: null })),
        }),
      ),
    );
    return () => {
      unsubscribeFromStore();
      stopListeners();
    };
  };
}

import type { PendingStatus, PremiumEnd } from '../../utils/premiumMessages';
import { selectIsOnline } from '../environment/slice';
import { selectIsPremium, selectUser } from '../session/slice';
import { selectHasSyncFailed } from '../sync/slice';
import type { RootState } from '../types';

/** Is not null while the store has a payment under way, so a second one must not be offered. */
export function selectPendingStatus(state: RootState): PendingStatus | null {
  return selectIsPremium(state) ? null : state.billing.stored.pendingPurchase?.status ?? null;
}

/** Why a former subscriber has no premium. Null for everyone else. */
export function selectPremiumEnd(state: RootState): PremiumEnd | null {
  const user = selectUser(state);
  if (!user || user.isPremium) {
    return null;
  }
  if (state.billing.isExpiryUnconfirmed) {
    return 'unconfirmed';
  }
  if (user.isPremiumRefunded) {
    return 'refunded';
  }
  return user.premiumUntil === null ? null : 'expired';
}

export function selectIsPremiumEndUnread(state: RootState): boolean {
  const premiumEnd = selectPremiumEnd(state);
  // A working sync is about to say whether the subscription renewed.
  const isAwaitingSync =
    premiumEnd === 'unconfirmed' && selectIsOnline(state) && !selectHasSyncFailed(state);
  return premiumEnd !== state.billing.stored.dismissedPremiumEnd && !isAwaitingSync;
}

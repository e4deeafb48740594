import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { selectPendingStatus, selectPremiumEnd } from '../../store/billing/selectors';
import { openSubscriptionSettings } from '../../store/billing/thunks';
import { selectTimeZone } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { User } from '../../types/api';
import { formatDate, getLocalDate } from '../../utils/calendar';
import {
  PENDING_PURCHASE_TEXTS,
  PREMIUM_END_TEXTS,
  type PremiumEnd,
} from '../../utils/premiumMessages';
import { SettingsRow } from './SettingsRow';

interface SubscriptionRowsProps {
  user: User;
  onUpgrade(): void;
}

/** Is null for a member who never subscribed. */
function describeSubscription(user: User, end: PremiumEnd | null, timeZone: string): string | null {
  if (end === 'refunded' || end === 'unconfirmed') {
    return PREMIUM_END_TEXTS[end].title;
  }
  if (user.premiumUntil === null) {
    return null;
  }
  const endDate = formatDate(getLocalDate(user.premiumUntil, timeZone), 'd MMM yyyy');
  return `Premium ${user.isPremium ? 'until' : 'ended on'} ${endDate}`;
}

/** A former subscriber keeps the link to the store, where a failed payment is put right. */
export function SubscriptionRows({ user, onUpgrade }: SubscriptionRowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const pendingStatus = useAppSelector(selectPendingStatus);
  const description = describeSubscription(user, useAppSelector(selectPremiumEnd), timeZone);
  return (
    <>
      {pendingStatus && (
        <SettingsRow
          label={PENDING_PURCHASE_TEXTS[pendingStatus].title}
          description="There's no need to buy it again"
          icon={Clock}
          tone="gold"
          onPress={onUpgrade}
        />
      )}
      {!user.isPremium && !pendingStatus && (
        <SettingsRow
          label="Get Premium"
          description="See plans or restore a purchase"
          icon={Crown}
          tone="gold"
          onPress={onUpgrade}
        />
      )}
      {description !== null && (
        <SettingsRow
          label="Manage subscription"
          description={description}
          icon={user.isPremium ? Crown : CreditCard}
          tone={user.isPremium ? 'gold' : 'neutral'}
          isExternal
          onPress={() => dispatch(openSubscriptionSettings())}
        />
      )}
    </>
  );
}

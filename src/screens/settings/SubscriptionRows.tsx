import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { openSubscriptionSettings } from '../../store/billing/thunks';
import { selectTimeZone } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { User } from '../../types/api';
import { formatDate, getLocalDate } from '../../utils/calendar';
import { SettingsRow } from './SettingsRow';

interface SubscriptionRowsProps {
  user: User;
  onUpgrade(): void;
}

/** A former subscriber keeps the link to the store, where a failed payment is put right. */
export function SubscriptionRows({ user, onUpgrade }: SubscriptionRowsProps): ReactElement {
  const dispatch = useAppDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const endDate =
    user.premiumUntil && formatDate(getLocalDate(user.premiumUntil, timeZone), 'd MMM yyyy');
  return (
    <>
      {!user.isPremium && (
        <SettingsRow
          label="Get Premium"
          description="See plans or restore a purchase"
          icon={Crown}
          tone="gold"
          onPress={onUpgrade}
        />
      )}
      {endDate !== null && (
        <SettingsRow
          label="Manage subscription"
          description={`Premium ${user.isPremium ? 'until' : 'ended on'} ${endDate}`}
          icon={user.isPremium ? Crown : CreditCard}
          tone={user.isPremium ? 'gold' : 'neutral'}
          isExternal
          onPress={() => dispatch(openSubscriptionSettings())}
        />
      )}
    </>
  );
}

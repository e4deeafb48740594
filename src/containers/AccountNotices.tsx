import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { InfoCard } from '../components/InfoCard';
import { Touchable } from '../components/Touchable';
import { selectIsPremiumEndUnread, selectPremiumEnd } from '../store/billing/selectors';
import { dismissPremiumEnd } from '../store/billing/thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/slice';
import { PREMIUM_END_TEXTS } from '../utils/premiumMessages';

function EmailCard(): ReactElement | null {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  if (!user || user.isEmailConfirmed) {
    return null;
  }
  const title = user.email === null ? 'Add an email' : 'Confirm your email';
  const message = user.email ?? 'So that you can always sign in.';
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={message}
      onPress={() => navigation.navigate('Email')}
    >
      <InfoCard
        icon={Mail}
        title={title}
        message={message}
        accessory={<Icon source={ChevronRight} size={18} color="textCaption" />}
      />
    </Touchable>
  );
}

function PremiumEndCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const premiumEnd = useAppSelector(selectPremiumEnd);
  const isUnread = useAppSelector(selectIsPremiumEndUnread);
  if (premiumEnd === null || !isUnread) {
    return null;
  }
  return (
    <InfoCard
      icon={Crown}
      tone="gold"
      {...PREMIUM_END_TEXTS[premiumEnd]}
      accessory={
        <IconButton
          variant="plain"
          icon={X}
          label="Dismiss"
          onPress={() => dispatch(dismissPremiumEnd())}
        />
      }
    />
  );
}

/** What the member has to know or do about their account. Usually nothing. */
export function AccountNotices(): ReactElement {
  return (
    <>
      <EmailCard />
      <PremiumEndCard />
    </>
  );
}

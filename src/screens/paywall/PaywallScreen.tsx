import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import type { PaywallReason, StackScreenProps } from '../../navigation/routes';
import { forgetPendingPurchase, openSubscriptionSettings } from '../../store/billing/thunks';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import { toastShown } from '../../store/toast/slice';
import { BenefitList } from './BenefitList';
import { OfferPicker, OfferPlaceholders } from './OfferPicker';
import { formatPrice } from './offers';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';

const DEFAULT_TITLE = 'Go further\nwith your glow-up';
const TITLES: Record<PaywallReason, string> = {
  scans: 'Scan again\nwithout the wait',
  chat: 'Keep talking\nwith your coach',
  plans: 'Start your\nnext 30 days',
  yoga: 'Unlock every\nface yoga move',
  compare: 'See your\nbefore and after',
};

function SubscribedView({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const footer = (
    <View style={styles.subscribedButtons}>
      <Button label="Continue" onPress={onClose} />
      <Button
        label="Manage subscription"
        variant="text"
        onPress={() => dispatch(openSubscriptionSettings())}
      />
    </View>
  );
  return (
    <PaywallLayout title={'You already\nhave Premium'} footer={footer} onClose={onClose}>
      <BenefitList />
    </PaywallLayout>
  );
}

interface CheckoutViewProps {
  reason?: PaywallReason;
  onClose(): void;
}

function CheckoutView({ reason, onClose }: CheckoutViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const isOnline = useAppSelector(selectIsOnline);
  const isPremium = useAppSelector(selectIsPremium);
  const { offers, reload } = useOffers();
  const { activeStep, result, notice, pendingStatus, purchase, restore, checkPendingPurchase } =
    useCheckout();
  const isAwaitingPayment = pendingStatus !== null && activeStep !== 'purchase';
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedOffer = offers?.find(({ id }) => id === selectedId) ?? offers?.[0];
  const isBusy = activeStep !== null;
  useAnnouncement(notice?.tone === 'error' ? null : notice?.message);

  // Premium can also arrive from a background sync. A running step still has usage to refresh.
  const isUnlocked = isPremium && !isBusy;
  useEffect(() => {
    if (isUnlocked) {
      haptics.playSuccess();
      const message =
        result === 'alreadyPremium'
          ? "You already have Premium, so you haven't been charged."
          : 'Premium is unlocked. Enjoy!';
      dispatch(toastShown({ message, tone: 'success' }));
      onClose();
    }
  }, [dispatch, haptics, isUnlocked, onClose, result]);

  function getMainButton(): ButtonProps {
    if (isAwaitingPayment || activeStep === 'restore') {
      return {
        label: isBusy ? 'Checking' : 'Check again',
        isLoading: isBusy,
        onPress: checkPendingPurchase,
      };
    }
    if (selectedOffer) {
      const label = `Subscribe for ${formatPrice(selectedOffer)}`;
      return { label, isLoading: isBusy, onPress: () => purchase(selectedOffer.id) };
    }
    if (!isOnline) {
      return { label: 'Subscribe', onPress: reload };
    }
    return { label: offers ? 'Try again' : 'Loading prices', isLoading: !offers, onPress: reload };
  }

  const footer = (
    <>
      {!isOnline && <Notice icon={WifiOff} message="You're offline. Reconnect to subscribe." />}
      {isOnline && notice && (
        <Notice {...notice} icon={notice.tone === 'gold' ? Clock : undefined} />
      )}
      <Button {...getMainButton()} isDisabled={!isOnline} />
      {pendingStatus === 'pending' && (
        <Button
          variant="text"
          label="It was declined"
          isDisabled={isBusy}
          onPress={() => dispatch(forgetPendingPurchase())}
        />
      )}
      <PaywallLinks canRestore={isOnline && !isBusy} onRestore={restore} />
    </>
  );
  return (
    <PaywallLayout
      title={reason ? TITLES[reason] : DEFAULT_TITLE}
      footer={footer}
      onClose={onClose}
    >
      <BenefitList reason={reason} />
      {!offers && isOnline && <OfferPlaceholders />}
      {offers?.length === 0 && isOnline && (
        <Notice tone="error" message="We couldn't get the prices from the store." />
      )}
      {offers && selectedOffer && !isAwaitingPayment && (
        <OfferPicker
          offers={offers}
          selectedId={selectedOffer.id}
          isDisabled={isBusy}
          onSelect={setSelectedId}
        />
      )}
    </PaywallLayout>
  );
}

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactElement {
  const [wasPremiumOnOpen] = useState(useAppSelector(selectIsPremium));
  return wasPremiumOnOpen ? (
    <SubscribedView onClose={navigation.goBack} />
  ) : (
    <CheckoutView reason={route.params?.reason} onClose={navigation.goBack} />
  );
}

const styles = StyleSheet.create({
  subscribedButtons: { gap: spacing.tiny, paddingVertical: spacing.small },
});

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { InfoCard } from '../../components/InfoCard';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Touchable } from '../../components/Touchable';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectRunningPlan } from '../../store/planChanges/selectors';
import type { Plan } from '../../types/api';
import { ProductLine } from './ChoiceRow';
import { useChangePlan } from './useChangePlan';

const TITLE = "What you'll need";

function summariseNeeds({ canBuy, needs }: Plan): string {
  if (!canBuy) {
    return 'Nothing to buy. Your plan uses what is at home.';
  }
  if (needs.length === 0) {
    return 'Nothing to buy. You have it all.';
  }
  const count = needs.length === 1 ? '1 product' : `${needs.length} products`;
  return `${count}, or a plan with nothing to buy.`;
}

function NeedsList({ plan, onOpenShelf }: { plan: Plan; onOpenShelf(): void }): ReactElement {
  const changePlan = useChangePlan();
  const isWaitingForNetwork = useAppSelector(
    (state) =>
      !selectIsOnline(state) &&
      Object.values(state.outbox.planChangesByKey).some(({ type }) => type === 'set_budget'),
  );
  return (
    <>
      <AppText variant="small" color="textSecondary">
        {plan.needs.length > 0
          ? 'Any brand will do, and cheap ones work well.'
          : summariseNeeds(plan)}
      </AppText>
      {plan.needs.map(({ title, note, productType, firstDay }) => (
        <ProductLine key={title} title={title} hint={note} productType={productType}>
          <AppText variant="caption" color="textSecondary">
            From day {firstDay}
          </AppText>
        </ProductLine>
      ))}
      <SwitchRow
        icon={House}
        tone="success"
        label="I can't buy anything"
        description="We build your days from what is at home"
        isOn={!plan.canBuy}
        onChange={(isOn) => changePlan({ type: 'set_budget', canBuy: !isOn })}
      />
      {isWaitingForNetwork && (
        <Notice message="Saved. Your days will change when you're back online." />
      )}
      <Button label="Add what I already have" variant="secondary" onPress={onOpenShelf} />
    </>
  );
}

/** A plan that predates tracks has no list until it is adjusted. */
export function NeedsCard(): ReactElement | null {
  const navigation = useNavigation();
  const plan = useAppSelector(selectRunningPlan);
  const [isOpen, setIsOpen] = useState(false);
  if (!plan?.concern) {
    return null;
  }

  function openShelf(): void {
    setIsOpen(false);
    navigation.navigate('Shelf');
  }

  return (
    <>
      <Touchable
        aria-label={TITLE}
        accessibilityHint={summariseNeeds(plan)}
        onPress={() => setIsOpen(true)}
      >
        <InfoCard
          icon={ShoppingBasket}
          title={TITLE}
          message={summariseNeeds(plan)}
          accessory={<Icon source={ChevronRight} color="textCaption" />}
        />
      </Touchable>
      {isOpen && (
        <Sheet isVisible title={TITLE} onClose={() => setIsOpen(false)}>
          <NeedsList plan={plan} onOpenShelf={openShelf} />
        </Sheet>
      )}
    </>
  );
}

import Feather from 'lucide-react-native/icons/feather';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsLightDay,
  selectIsReturning,
  selectStinging,
} from '../../store/planChanges/selectors';
import { selectMemberDate } from '../../store/plans/clock';
import type { Stinging } from '../../utils/planPrompts';
import { PatchTestCard } from './PatchTestCard';
import { useChangePlan } from './useChangePlan';

function StingingCard({ remainingDayCount, isLasting }: Stinging): ReactElement {
  if (isLasting) {
    return (
      <InfoCard
        icon={Stethoscope}
        tone="gold"
        title="Still stinging? See a pharmacist"
        message="Keep to the basics, and take your products along to show them. Get urgent help for swelling, blisters or trouble breathing."
      />
    );
  }
  return (
    <InfoCard
      icon={ShieldCheck}
      tone="success"
      title={
        remainingDayCount === 1
          ? 'Last day of basics'
          : `Just the basics for ${remainingDayCount} days`
      }
      message="Stinging means that your skin's barrier needs a rest, so actives and extras are paused. These days count in full."
    />
  );
}

/** The one thing that the plan most needs to say or ask today, if any. */
export function PlanPrompts(): ReactElement | null {
  const changePlan = useChangePlan();
  const today = useAppSelector(selectMemberDate);
  const stinging = useAppSelector(selectStinging);
  const isLightDay = useAppSelector(selectIsLightDay);
  const isReturning = useAppSelector(selectIsReturning);
  const [declinedDate, setDeclinedDate] = useState<string | null>(null);

  if (stinging) {
    return <StingingCard {...stinging} />;
  }
  if (isLightDay) {
    return (
      <Notice
        icon={Feather}
        tone="success"
        message="A light day: just the basics, and it counts in full."
      />
    );
  }
  if (isReturning && declinedDate !== today) {
    return (
      <InfoCard
        icon={Heart}
        title="Welcome back"
        message="There is nothing to catch up on. Ease in with just the basics, and today counts in full."
      >
        <Button label="Take a light day" onPress={() => changePlan({ type: 'take_light_day' })} />
        <Button label="Do my full routine" variant="text" onPress={() => setDeclinedDate(today)} />
      </InfoCard>
    );
  }
  return <PatchTestCard />;
}

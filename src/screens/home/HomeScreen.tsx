import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AccountNotices } from '../../containers/AccountNotices';
import { NoPlanState } from '../../containers/NoPlanState';
import { RestoreState } from '../../containers/RestoreState';
import { ScanStatusCard } from '../../containers/ScanStatusCard';
import { TabScreen } from '../../containers/TabScreen';
import type { TabParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMemberDate } from '../../store/plans/clock';
import { selectPlan } from '../../store/plans/selectors';
import { selectHasRestored } from '../../store/sync/slice';
import { HomeTitle } from './HomeTitle';
import { PlanDay } from './PlanDay';

function HomeContent(): ReactElement {
  const plan = useAppSelector(selectPlan);
  const hasRestored = useAppSelector(selectHasRestored);

  if (plan) {
    return (
      <>
        <ScanStatusCard />
        <AccountNotices />
        <PlanDay key={plan.id} plan={plan} />
      </>
    );
  }
  if (!hasRestored) {
    return <RestoreState />;
  }
  // The notices come last here, so that the first scan's button fits a small screen.
  return (
    <>
      <NoPlanState
        preset="coils"
        title="It starts with one selfie"
        message="See what's working, and get a 30-day plan made for you."
      />
      <AccountNotices />
    </>
  );
}

export function HomeScreen({ route }: BottomTabScreenProps<TabParamList, 'Today'>): ReactElement {
  const today = useAppSelector(selectMemberDate);
  // A new key discards the selected day and the scroll position.
  return (
    <TabScreen key={`${today}-${route.params?.openedAt}`}>
      <HomeTitle />
      <HomeContent />
    </TabScreen>
  );
}

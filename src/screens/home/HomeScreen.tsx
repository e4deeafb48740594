import type { ReactElement } from 'react';

import { TabScreen } from '../../components/TabScreen';
import { NoPlanState } from '../../containers/NoPlanState';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { RestoreState } from '../../containers/RestoreState';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber } from '../../store/plans/selectors';
import { selectHasRestored } from '../../store/sync/slice';
import { PLAN_DAY_COUNT } from '../../utils/planProgress';
import { ActivePlan } from './ActivePlan';
import { CompletedPlan } from './CompletedPlan';
import { HomeTitle } from './HomeTitle';

function HomeContent(): ReactElement {
  const dayNumber = useAppSelector(selectDayNumber);
  const hasRestored = useAppSelector(selectHasRestored);

  if (dayNumber > PLAN_DAY_COUNT) {
    return <CompletedPlan dayNumber={dayNumber} />;
  }
  if (dayNumber > 0) {
    return (
      <>
        <OfflineNotice message="You're offline. Your ticks are saved and will sync later." />
        <ActivePlan key={dayNumber} dayNumber={dayNumber} />
      </>
    );
  }
  if (!hasRestored) {
    return <RestoreState />;
  }
  return (
    <NoPlanState
      preset="coils"
      title="It starts with one selfie"
      message="See what's working, and get a 30-day plan made for you."
    />
  );
}

export function HomeScreen(): ReactElement {
  return (
    <TabScreen>
      <HomeTitle />
      <HomeContent />
    </TabScreen>
  );
}

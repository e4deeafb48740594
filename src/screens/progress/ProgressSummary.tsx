import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { StatCards } from '../../components/StatCards';
import { NextScanCard } from '../../containers/NextScanCard';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { selectExerciseSessionCount } from '../../store/exerciseLogs/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectPlan, selectStreak } from '../../store/plans/selectors';
import { selectAreScoresHidden } from '../../store/session/slice';
import type { ScanSummary } from '../../types/api';
import { PlanCalendar } from './PlanCalendar';
import { ScoreTrend } from './ScoreTrend';
import { WeeklyCompletion } from './WeeklyCompletion';

function HabitStats(): ReactElement {
  const streak = useAppSelector(selectStreak);
  const sessionCount = useAppSelector(selectExerciseSessionCount);
  const sessionLabel = sessionCount === 1 ? 'Yoga session' : 'Yoga sessions';
  return (
    <StatCards
      stats={[
        { icon: Flame, tone: 'gold', value: streak, label: 'Day streak' },
        { icon: Flower2, tone: 'accent', value: sessionCount, label: sessionLabel },
      ]}
    />
  );
}

/** Everything above the grid of scans. */
export function ProgressSummary({ scans }: { scans: ScanSummary[] }): ReactElement {
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const hasPlan = useAppSelector((state) => selectPlan(state) !== null);
  return (
    <>
      <OfflineNotice message="You're offline. This is what's saved on your phone." />
      {!areScoresHidden && <ScoreTrend scans={scans} />}
      <HabitStats />
      {hasPlan && <WeeklyCompletion />}
      {hasPlan && <PlanCalendar />}
      <AppText variant="section" role="heading">
        Your scans
      </AppText>
      <NextScanCard />
    </>
  );
}

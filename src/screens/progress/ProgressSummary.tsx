import Flower2 from 'lucide-react-native/icons/flower-2';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { StatCards } from '../../components/StatCards';
import { FaceShapeCard } from '../../containers/FaceShapeCard';
import { NextScanCard } from '../../containers/NextScanCard';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { ReportCard } from '../../containers/ReviewCards';
import { StreakFigures } from '../../containers/StreakFigures';
import {
  selectExerciseSessionCount,
  selectPractisedSeconds,
} from '../../store/exerciseLogs/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectPlan } from '../../store/plans/selectors';
import { selectAreScoresHidden } from '../../store/session/slice';
import type { ScanSummary } from '../../types/api';
import { formatPractisedTime } from '../../utils/workouts';
import { PlanCalendar } from './PlanCalendar';
import { ScoreTrend } from './ScoreTrend';
import { WeeklyCompletion } from './WeeklyCompletion';

function YogaStats(): ReactElement {
  const sessionCount = useAppSelector(selectExerciseSessionCount);
  const practisedTime = formatPractisedTime(useAppSelector(selectPractisedSeconds));
  const sessionLabel = sessionCount === 1 ? 'Yoga session' : 'Yoga sessions';
  return (
    <StatCards
      stats={[
        { icon: Flower2, tone: 'accent', value: sessionCount, label: sessionLabel },
        { icon: Timer, tone: 'night', value: practisedTime, label: 'Practised' },
      ]}
    />
  );
}

/** Everything above the grid of scans. */
export function ProgressSummary({ scans }: { scans: ScanSummary[] }): ReactElement {
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const plan = useAppSelector(selectPlan);
  return (
    <>
      <OfflineNotice message="You're offline. This is what's saved on your phone." />
      {!areScoresHidden && <ScoreTrend scans={scans} />}
      {plan && (
        <>
          <StreakFigures plan={plan} />
          <ReportCard />
          <WeeklyCompletion plan={plan} />
          <PlanCalendar plan={plan} />
        </>
      )}
      <YogaStats />
      {scans[0] && <FaceShapeCard scan={scans[0]} />}
      <AppText variant="section" role="heading">
        Your scans
      </AppText>
      <NextScanCard />
    </>
  );
}

import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InfoCard } from '../../components/InfoCard';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { spacing } from '../../config/theme';
import { DayDots } from '../../containers/DayDots';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectReviewScans } from '../../store/plans/reportSelectors';
import { selectPlan } from '../../store/plans/selectors';
import { selectPlanFigures } from '../../store/plans/summary';
import { selectIsScanDue } from '../../store/usage/selectors';
import type { Plan } from '../../types/api';
import { getDaysOfWeek, getWeekIndex } from '../../utils/planProgress';
import {
  chooseNextStep,
  countFeelings,
  describeFeelings,
  getWeekHeadline,
} from '../../utils/weekReview';
import { ResultRows } from './ResultRows';
import { useScanResults } from './useScanResults';

function WeekChanges({ plan, weekIndex }: { plan: Plan; weekIndex: number }): ReactElement | null {
  const lastDay = Math.max(...getDaysOfWeek(weekIndex));
  const results = useScanResults(
    useAppSelector((state) => selectReviewScans(state, plan, lastDay)),
  );
  if (results === undefined) {
    return null;
  }
  const reachedTitles = (plan.weeks[weekIndex - 1]?.milestones ?? [])
    .filter((milestone) => milestone.isReached)
    .map((milestone) => `${milestone.title}.`);
  const scanText = results
    ? `We compared your scans since this plan began. ${results.headline}`
    : 'There is no new scan to compare yet.';
  return (
    <InfoCard icon={ScanFace} title="What changed" message={[...reachedTitles, scanText].join(' ')}>
      {results && <ResultRows rows={results.rows.slice(0, 1)} />}
    </InfoCard>
  );
}

function WeekReview({
  plan,
  navigation,
  route,
}: StackScreenProps<'WeekReview'> & { plan: Plan }): ReactElement {
  const { weekIndex } = route.params;
  const figures = useAppSelector((state) => selectPlanFigures(state, plan));
  const isScanDue = useAppSelector(selectIsScanDue);
  const days = figures.days.filter((_, index) => getWeekIndex(index + 1) === weekIndex);
  const { onTrackDayCount = 0, percentage = 0 } = figures.weeks[weekIndex - 1] ?? {};
  const feelingCounts = countFeelings(
    plan.checkIns,
    days.map(({ date }) => date),
  );
  const nextStep = chooseNextStep({
    onTrackDayCount,
    dayCount: days.length,
    feelingCounts,
    isScanDue,
    nextFocus: plan.weeks[weekIndex]?.focus,
  });

  const footer =
    nextStep.action === 'scan' ? (
      <Button label="Take a new scan" onPress={() => navigation.replace('Scan')} />
    ) : (
      <Button label="Go to Today" onPress={() => navigation.popTo('Tabs', { screen: 'Today' })} />
    );
  return (
    <ScrollScreen
      header={<StackHeader title={`Week ${weekIndex} review`} onClose={navigation.goBack} />}
      footer={footer}
    >
      <Card isLead style={styles.summary}>
        <AppText variant="label" color="accentText">
          {plan.weeks[weekIndex - 1]?.focus}
        </AppText>
        <AppText variant="heading" role="heading">
          {getWeekHeadline(onTrackDayCount, days.length)}
        </AppText>
        <DayDots days={days} firstDay={getDaysOfWeek(weekIndex)[0]} columnCount={days.length} />
        <AppText variant="small" color="textSecondary">
          {onTrackDayCount} of {days.length} days on track · {percentage}% of tasks
        </AppText>
      </Card>
      <InfoCard
        icon={Smile}
        tone="success"
        title="How your skin felt"
        message={describeFeelings(feelingCounts)}
      />
      <WeekChanges plan={plan} weekIndex={weekIndex} />
      <InfoCard
        icon={Hourglass}
        tone="night"
        title="Too early to judge"
        message={plan.timeToResults}
      />
      <InfoCard
        icon={Footprints}
        tone="gold"
        title={`Next: ${nextStep.title.toLowerCase()}`}
        message={nextStep.message}
      />
    </ScrollScreen>
  );
}

export function WeekReviewScreen(props: StackScreenProps<'WeekReview'>): ReactElement | null {
  const plan = useAppSelector(selectPlan);
  return plan && <WeekReview {...props} plan={plan} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.small },
});

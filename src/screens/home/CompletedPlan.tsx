import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { StatCards } from '../../components/StatCards';
import { BuildPlanButton } from '../../containers/BuildPlanButton';
import { useAppSelector } from '../../store/hooks';
import { selectDayTotals, selectPlan } from '../../store/plans/selectors';
import { selectLatestScan } from '../../store/scans/slice';
import { selectIsScanDue } from '../../store/usage/selectors';
import { countsForStreak, PLAN_DAY_COUNT, sumTotals } from '../../utils/planProgress';
import { DayChecklists } from './DayChecklists';
import { SummaryCard } from './SummaryCard';

function NextStepCard(): ReactElement {
  const navigation = useNavigation();
  const scan = useAppSelector(selectLatestScan);
  const planScanId = useAppSelector((state) => selectPlan(state)?.scanId);
  const isScanDue = useAppSelector(selectIsScanDue);
  const hasFreshScan = scan !== null && scan.id !== planScanId && !isScanDue;
  return (
    <InfoCard
      icon={PartyPopper}
      tone="gold"
      title="You made it to the end"
      message={
        hasFreshScan
          ? 'Keep the habits that felt good, or build a new plan from your latest scan.'
          : 'Keep the habits that felt good. A new scan shows what has changed and starts your next plan.'
      }
    >
      {hasFreshScan ? (
        <BuildPlanButton scanId={scan.id} />
      ) : (
        <Button label="Take a new scan" onPress={() => navigation.navigate('Scan')} />
      )}
    </InfoCard>
  );
}

export function CompletedPlan({ dayNumber }: { dayNumber: number }): ReactElement {
  const days = useAppSelector(selectDayTotals);
  const total = sumTotals(days);
  const streakDayCount = days.filter(countsForStreak).length;
  return (
    <>
      <SummaryCard overline="Plan complete" total={total} headline={`${PLAN_DAY_COUNT} days`} />
      <StatCards
        stats={[
          { icon: CalendarCheck, tone: 'success', value: streakDayCount, label: 'Days on track' },
          { icon: ListChecks, tone: 'accent', value: total.doneCount, label: 'Tasks done' },
        ]}
      />
      <NextStepCard />
      {dayNumber === PLAN_DAY_COUNT + 1 && (
        <>
          <AppText variant="label" color="textCaption" role="heading">
            Yesterday · Day {PLAN_DAY_COUNT} can still be ticked
          </AppText>
          <DayChecklists day={PLAN_DAY_COUNT} isToday={false} />
        </>
      )}
    </>
  );
}

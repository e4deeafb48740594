import ScanFace from 'lucide-react-native/icons/scan-face';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureTiles } from '../../components/FigureTiles';
import { IconButton } from '../../components/IconButton';
import { InfoCard } from '../../components/InfoCard';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { DayDots } from '../../containers/DayDots';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectReportedPlan } from '../../store/plans/reportSelectors';
import { selectPlan } from '../../store/plans/selectors';
import { selectIsPremium } from '../../store/session/slice';
import { selectDaysUntilNextScan, selectIsScanDue } from '../../store/usage/selectors';
import type { Plan } from '../../types/api';
import { formatCount } from '../../utils/text';
import { ReportPhotos } from './ReportPhotos';
import { ResultRows } from './ResultRows';
import { ShareSheet } from './ShareSheet';
import { useReport } from './useReport';

interface ScanInvitationProps {
  hasComparison: boolean;
  onScan(): void;
}

function ScanInvitation({ hasComparison, onScan }: ScanInvitationProps): ReactElement | null {
  const isScanDue = useAppSelector(selectIsScanDue);
  const waitDayCount = useAppSelector(selectDaysUntilNextScan);
  const isPremium = useAppSelector(selectIsPremium);
  if (hasComparison && !isScanDue) {
    return null;
  }
  const message =
    waitDayCount > 0
      ? `Your next scan opens in ${formatCount(waitDayCount, 'day')}, and joins this report.`
      : 'Take one in the same spot and light, and it joins this report.';
  return (
    <InfoCard
      icon={ScanFace}
      title={hasComparison ? 'Your latest scan is a while back' : 'A new scan shows what changed'}
      message={isPremium ? message : `${message} A second plan needs Premium.`}
    >
      {waitDayCount === 0 && (
        <Button variant="secondary" label="Take a new scan" onPress={onScan} />
      )}
    </InfoCard>
  );
}

function Report({ plan, navigation }: StackScreenProps<'Report'> & { plan: Plan }): ReactElement {
  const report = useReport(plan);
  const isCurrentPlan = useAppSelector((state) => selectPlan(state)?.id === plan.id);
  const [isSharing, setIsSharing] = useState(false);

  const header = (
    <StackHeader title="Your 30 days" onClose={navigation.goBack}>
      <IconButton icon={Share} label="Share" onPress={() => setIsSharing(true)} />
    </StackHeader>
  );
  const footer = isCurrentPlan && (
    <Button
      label={`See month ${plan.month + 1}`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Plan' })}
    />
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      {report && (
        <>
          {report.photos && <ReportPhotos photos={report.photos} />}
          <AppText variant="title" role="heading">
            {report.headline}
          </AppText>
          {isCurrentPlan && (
            <ScanInvitation
              hasComparison={report.photos !== null}
              onScan={() => navigation.navigate('Scan')}
            />
          )}
          {report.rows.length > 0 && (
            <Card>
              <ResultRows rows={report.rows} />
            </Card>
          )}
          <FigureTiles figures={report.figures} />
          <Card>
            <DayDots days={report.days} columnCount={10} />
          </Card>
          <AppText variant="small" color="textSecondary">
            {plan.timeToResults} Light and angle move a scan a little, so we only call it a change
            when it is larger than that.
          </AppText>
          {isSharing && <ShareSheet report={report} onClose={() => setIsSharing(false)} />}
        </>
      )}
    </ScrollScreen>
  );
}

export function ReportScreen(props: StackScreenProps<'Report'>): ReactElement | null {
  const plan = useAppSelector(selectReportedPlan);
  return plan ? <Report {...props} plan={plan} /> : null;
}

import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { BuildPlanButton } from '../../containers/BuildPlanButton';
import { useAppSelector } from '../../store/hooks';
import { selectLatestScan } from '../../store/scans/slice';
import { selectIsPremium } from '../../store/session/slice';
import { selectIsScanDue } from '../../store/usage/selectors';
import type { Plan } from '../../types/api';

/** Follows a finished plan. A free member learns of Premium before they spend a scan. */
export function NextPlanCard({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const scan = useAppSelector(selectLatestScan);
  const isPremium = useAppSelector(selectIsPremium);
  const isScanDue = useAppSelector(selectIsScanDue);
  const card = { icon: Flag, tone: 'gold', title: `Month ${plan.month + 1}` } as const;
  if (!isPremium) {
    return (
      <InfoCard {...card} message="Your next plan needs Premium. This checklist stays free.">
        <Button
          variant="secondary"
          label="See Premium"
          onPress={() => navigation.navigate('Paywall', { reason: 'plans' })}
        />
      </InfoCard>
    );
  }
  return scan && scan.id !== plan.scanId && !isScanDue ? (
    <InfoCard {...card} message="Build your next plan from your latest scan.">
      <BuildPlanButton scanId={scan.id} />
    </InfoCard>
  ) : (
    <InfoCard {...card} message="A new scan starts your next plan.">
      <Button label="Take a new scan" onPress={() => navigation.navigate('Scan')} />
    </InfoCard>
  );
}

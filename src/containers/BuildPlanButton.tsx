import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { OPEN_PLAN_ACTION, useBuildPlan } from '../hooks/useBuildPlan';
import { useAppSelector } from '../store/hooks';
import { selectPlan } from '../store/plans/selectors';
import { selectUser } from '../store/session/slice';
import { hasOpenCareQuestions } from '../utils/careProfile';

/**
 * Builds the plan for a scan and opens it. Asks the care questions before a first plan, and asks
 * before replacing a plan that is under way.
 */
export function BuildPlanButton({ scanId }: { scanId: string }): ReactElement {
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  const user = useAppSelector(selectUser);
  const [isConfirming, setIsConfirming] = useState(false);
  const buildPlan = useBuildPlan(() => setIsConfirming(true));

  const build = useAsyncAction(async (replaceActivePlan: boolean) => {
    setIsConfirming(false);
    if (!plan && user && hasOpenCareQuestions(user)) {
      navigation.navigate('CareProfile', { scanId });
    } else {
      await buildPlan(scanId, replaceActivePlan);
    }
  });

  if (plan?.scanId === scanId && !build.isPending) {
    return <Button label="See my plan" onPress={() => navigation.dispatch(OPEN_PLAN_ACTION)} />;
  }
  return (
    <>
      <Button
        label="Build my 30-day plan"
        isLoading={build.isPending}
        onPress={() => build.run(false)}
      />
      <Dialog
        isVisible={isConfirming}
        icon={CalendarSync}
        title="Replace your current plan?"
        message="Your new plan starts today, on day 1. Your streak and your scans stay with you."
        confirmButton={{ label: 'Replace my plan', onPress: () => build.run(true) }}
        cancelLabel="Keep my plan"
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

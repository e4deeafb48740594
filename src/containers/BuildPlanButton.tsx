import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { getErrorCode } from '../services/api/ApiError';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPlan } from '../store/plans/selectors';
import { buildPlan } from '../store/plans/thunks';
import { pullProfile } from '../store/session/profileThunks';
import { toastShown } from '../store/toast/slice';
import { describeError } from '../utils/errorMessages';
import { reportError } from '../utils/reportError';

/** Builds the plan for a scan and opens it. Asks before replacing a plan that is under way. */
export function BuildPlanButton({ scanId }: { scanId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasPlanFromScan = useAppSelector((state) => selectPlan(state)?.scanId === scanId);
  const [isConfirming, setIsConfirming] = useState(false);

  function openPlan(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Plan' }));
  }

  const build = useAsyncAction(async (replaceActivePlan: boolean) => {
    setIsConfirming(false);
    try {
      await dispatch(buildPlan(scanId, replaceActivePlan));
      openPlan();
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'plan_exists') {
        setIsConfirming(true);
      } else if (code === 'premium_required') {
        // Premium may have ended since the last sync, and the Paywall must not claim otherwise.
        await dispatch(pullProfile()).catch(reportError);
        navigation.navigate('Paywall', { reason: 'plans' });
      } else {
        dispatch(toastShown({ message: describeError(error), tone: 'error' }));
      }
    }
  });

  if (hasPlanFromScan && !build.isPending) {
    return <Button label="See my plan" onPress={openPlan} />;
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

import { StackActions, useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '../store/hooks';
import { buildPlan } from '../store/plans/thunks';
import { pullProfile } from '../store/session/profileThunks';
import { toastShown } from '../store/toast/slice';
import { getErrorCode } from '../utils/ApiError';
import { describeError } from '../utils/errorMessages';
import { reportError } from '../utils/reportError';

export const OPEN_PLAN_ACTION = StackActions.popTo('Tabs', { screen: 'Plan' });

type BuildPlan = (scanId: string, replaceActivePlan: boolean) => Promise<void>;

/** Returns a function that builds a plan and opens it, or shows why it could not. */
export function useBuildPlan(onPlanExists: () => void): BuildPlan {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return async (scanId, replaceActivePlan) => {
    try {
      await dispatch(buildPlan(scanId, replaceActivePlan));
      navigation.dispatch(OPEN_PLAN_ACTION);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'plan_exists') {
        onPlanExists();
      } else if (code === 'premium_required') {
        // Premium may have ended since the last sync, and the Paywall must not claim otherwise.
        await dispatch(pullProfile()).catch(reportError);
        navigation.navigate('Paywall', { reason: 'plans' });
      } else {
        dispatch(toastShown({ message: describeError(error), tone: 'error' }));
      }
    }
  };
}

import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { FormStatus } from '../../containers/FormStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { OPEN_PLAN_ACTION, useBuildPlan } from '../../hooks/useBuildPlan';
import type { StackScreenProps } from '../../navigation/routes';
import { dismissCarePrompt } from '../../store/carePrompt/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pullProducts } from '../../store/products/thunks';
import { updateProfile } from '../../store/session/profileThunks';
import { selectUser } from '../../store/session/slice';
import { toastShown } from '../../store/toast/slice';
import { hasOpenCareQuestions } from '../../utils/careProfile';
import { reportError } from '../../utils/reportError';
import { CareQuestions, type CareAnswers } from './CareQuestions';

const NO_ANSWERS: CareAnswers = {
  concern: null,
  hasSensitiveSkin: null,
  isPregnant: null,
  usesPrescription: null,
};

/** With a `scanId`, the step before the first plan. Otherwise it edits the answers. */
export function CareProfileScreen({
  navigation,
  route,
}: StackScreenProps<'CareProfile'>): ReactElement | null {
  const scanId = route.params?.scanId;
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [changes, setChanges] = useState<Partial<CareAnswers>>({});
  const buildPlan = useBuildPlan(() => navigation.dispatch(OPEN_PLAN_ACTION));

  /** Null skips the step. */
  const finish = useAsyncAction(async (answers: CareAnswers | null) => {
    if (answers) {
      await dispatch(updateProfile(answers));
      // The answers decide which products are paused.
      dispatch(pullProducts()).catch(reportError);
    } else {
      await dispatch(dismissCarePrompt());
    }
    if (scanId) {
      await buildPlan(scanId, false);
    } else {
      dispatch(toastShown({ tone: 'success', message: 'Saved. Your plan follows from today.' }));
      navigation.goBack();
    }
  });

  if (!user) {
    return null;
  }
  // A switch that is left off counts as "no", so the buttons come after the switches.
  const answers: CareAnswers = {
    concern: user.concern,
    hasSensitiveSkin: user.hasSensitiveSkin ?? false,
    isPregnant: user.isMinor ? null : user.isPregnant ?? false,
    usesPrescription: user.usesPrescription ?? false,
    ...changes,
  };
  return (
    <ScrollScreen header={<StackHeader title="About your skin" onBack={navigation.goBack} />}>
      <CareQuestions
        answers={answers}
        isMinor={user.isMinor}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      />
      <FormStatus error={finish.error} />
      <Button
        label={scanId ? 'Continue' : 'Save'}
        isLoading={finish.isPending}
        onPress={() => finish.run(answers)}
      />
      {scanId ? (
        <Button variant="text" label="Skip for now" onPress={() => finish.run(null)} />
      ) : (
        !hasOpenCareQuestions(user) && (
          <Button variant="text" label="Clear my answers" onPress={() => finish.run(NO_ANSWERS)} />
        )
      )}
    </ScrollScreen>
  );
}

import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../../store/session/profileThunks';
import { describeError } from '../../utils/errorMessages';
import { ScanState } from './ScanState';

/** Lets a minor choose whether to see scores, before their first result. */
export function ScoreChoice({ onChosen }: { onChosen(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { run, error } = useAsyncAction(async (hideScores: boolean) => {
    await dispatch(updateProfile({ hideScores }));
    onChosen();
  });
  return (
    <ScanState
      icon={Sprout}
      tone="success"
      title="Do you want to see numbers?"
      message="Some people like a score, and others feel better without one. You get the same tips and plan either way, and can change this in Settings."
    >
      {error ? <Notice tone="error" message={describeError(error)} /> : null}
      <Button label="Tips only" onPress={() => run(true)} />
      <Button variant="secondary" label="Show my scores" onPress={() => run(false)} />
    </ScanState>
  );
}

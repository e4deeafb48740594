import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectDayNumber, selectPlan } from '../../store/plans/selectors';
import type { Task } from '../../types/api';
import { PLAN_DAY_COUNT } from '../../utils/planProgress';
import { getRole } from '../../utils/routineEdits';
import { ExerciseOptions } from './ExerciseOptions';
import { ReactionButton } from './ReactionButton';
import { StepOptions } from './StepOptions';

interface TaskOptionsProps {
  task: Task;
  /** Closes the sheet that holds the options. */
  onDone(): void;
}

/** A task's changes. A past task allows none, and the daily checklist only a reaction. */
export function TaskOptions({ task, onDone }: TaskOptionsProps): ReactElement | null {
  const plan = useAppSelector(selectPlan);
  const dayNumber = useAppSelector(selectDayNumber);
  if (plan?.id !== task.planId || task.day < dayNumber) {
    return null;
  }
  const role = getRole(plan.habits, task);
  if (task.day > PLAN_DAY_COUNT) {
    return role === 'active' ? <ReactionButton stepId={task.stepId} onDone={onDone} /> : null;
  }
  if (task.slot === 'anytime') {
    return <ExerciseOptions task={task} onDone={onDone} />;
  }
  if (role === 'prescribed') {
    const message =
      'This step stays while you use a prescribed treatment. If that ends, tell us in Settings.';
    return <Notice icon={Lock} message={message} />;
  }
  return <StepOptions plan={plan} task={task} slot={task.slot} onDone={onDone} />;
}

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { selectRunningPlan } from '../../store/planChanges/selectors';
import { selectDayNumber } from '../../store/plans/selectors';
import type { Task } from '../../types/api';
import { getRole } from '../../utils/routineEdits';
import { ExerciseOptions } from './ExerciseOptions';
import { StepOptions } from './StepOptions';

interface TaskOptionsProps {
  task: Task;
  /** Closes the sheet that holds the options. */
  onDone(): void;
}

/** The changes that a task allows. A past task allows none. */
export function TaskOptions({ task, onDone }: TaskOptionsProps): ReactElement | null {
  const plan = useAppSelector(selectRunningPlan);
  const dayNumber = useAppSelector(selectDayNumber);
  if (plan?.id !== task.planId || task.day < dayNumber) {
    return null;
  }
  if (task.slot === 'anytime') {
    return <ExerciseOptions task={task} onDone={onDone} />;
  }
  if (getRole(plan.habits, task) === 'prescribed') {
    const message =
      'This step stays while you use a prescribed treatment. If that ends, tell us in Settings.';
    return <Notice icon={Lock} message={message} />;
  }
  return <StepOptions plan={plan} task={task} slot={task.slot} onDone={onDone} />;
}

import { useAppSelector } from '../../store/hooks';
import { selectHabit } from '../../store/plans/selectors';
import type { Schemas } from '../../types/api';
import type { Exercise } from '../../utils/exercises';
import type { DatedTask } from '../../utils/routines';
import { useTaskExercise } from './useTaskExercise';

interface TaskContent {
  title: string;
  how: string | undefined;
  why: string | undefined;
  habit: Schemas['HabitResponse'] | undefined;
  exercise: Exercise | undefined;
}

export function useTaskContent(task: DatedTask): TaskContent {
  const habit = useAppSelector((state) => selectHabit(state, task));
  const exercise = useTaskExercise(task);
  return {
    title: exercise?.title ?? task.title,
    how: exercise?.steps.map((step) => step.text).join('\n') ?? habit?.how,
    why: exercise?.benefit ?? habit?.why,
    habit,
    exercise,
  };
}

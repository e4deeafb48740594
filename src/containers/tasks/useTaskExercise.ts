import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import type { Task } from '../../types/api';
import { EXERCISES, getExercise, type Exercise } from '../../utils/exercises';

const FREE_EXERCISES = EXERCISES.filter((exercise) => !exercise.premium);

/** Returns a yoga task's exercise, or a free one in its place once premium has ended. */
export function useTaskExercise(task: Task): Exercise | undefined {
  const isPremium = useAppSelector(selectIsPremium);
  if (task.exerciseId === null) {
    return undefined;
  }
  const exercise = getExercise(task.exerciseId);
  if (exercise && (isPremium || !exercise.premium)) {
    return exercise;
  }
  return FREE_EXERCISES.find(({ target }) => target === exercise?.target) ?? FREE_EXERCISES[0];
}

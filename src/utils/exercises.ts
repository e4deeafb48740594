import catalogue from '../assets/exercises.generated.json';
import type { components } from '../types/api.generated';

export type Exercise = components['schemas']['Exercise'];
export type ExerciseStep = components['schemas']['ExerciseStep'];
export type ExerciseTarget = components['schemas']['ExerciseTarget'];
export type Movement = components['schemas']['Movement'];

/** The server validates the catalogue; a JSON import only widens its enums to strings. */
export const EXERCISES = catalogue as readonly Exercise[];

export const TARGET_LABELS: Record<ExerciseTarget, string> = {
  jawline: 'Jawline',
  puffiness: 'Puffiness',
  lift: 'Lift',
  general: 'General',
};

/** Returns undefined for an `id` that a newer server knows and this build does not. */
export function getExercise(id: string): Exercise | undefined {
  return EXERCISES.find((exercise) => exercise.id === id);
}

/** Returns the duration of all repetitions in whole minutes, such as "3 min". */
export function formatExerciseDuration({ steps, reps }: Exercise): string {
  const totalSeconds = reps * steps.reduce((sum, step) => sum + step.seconds, 0);
  return `${Math.round(totalSeconds / 60)} min`;
}

export function isExerciseLocked(exercise: Exercise, isPremium: boolean): boolean {
  return exercise.premium && !isPremium;
}

/** Returns the movement that represents `exercise` in pictures. */
export function getFirstMovement(exercise: Exercise | undefined): Movement {
  return exercise?.steps[0]?.movement ?? 'rest';
}

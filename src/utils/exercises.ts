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

type RepeatedSteps = Pick<Exercise, 'steps' | 'reps'>;

export function getTotalSeconds({ steps, reps }: RepeatedSteps): number {
  return reps * steps.reduce((sum, step) => sum + step.seconds, 0);
}

/** Returns whole minutes, such as "3 min". */
export function formatMinutes(seconds: number): string {
  return `${Math.round(seconds / 60)} min`;
}

export function formatExerciseDuration(exercise: Exercise): string {
  return formatMinutes(getTotalSeconds(exercise));
}

export function isExerciseLocked(
  { premium }: Pick<Exercise, 'premium'>,
  isPremium: boolean,
): boolean {
  return premium && !isPremium;
}

export function getFirstMovement(exercise: RepeatedSteps | undefined): Movement {
  return exercise?.steps[0]?.movement ?? 'rest';
}

import routineCatalogue from '../assets/yogaRoutines.generated.json';
import type { Schemas } from '../types/api';
import {
  EXERCISES,
  formatMinutes,
  getFirstMovement,
  getTotalSeconds,
  type Exercise,
  type Movement,
} from './exercises';
import { formatCount } from './text';

/** What the player runs: a routine, or an exercise as a workout of one part. */
export type Workout = Schemas['YogaRoutine'];
export type WorkoutPart = Schemas['RoutinePart'];

function createExerciseWorkout({ steps, reps, ...exercise }: Exercise): Workout {
  return {
    ...exercise,
    parts: [{ title: exercise.title, caution: exercise.caution, steps, reps }],
  };
}

export const EXERCISE_WORKOUTS: readonly Workout[] = EXERCISES.map(createExerciseWorkout);
export const ROUTINES = routineCatalogue as readonly Workout[];
export const WORKOUTS = [...EXERCISE_WORKOUTS, ...ROUTINES];

/** Returns undefined for an `id` that a newer server knows and this build does not. */
export function getWorkout(id: string): Workout | undefined {
  return WORKOUTS.find((workout) => workout.id === id);
}

export function isRoutine({ parts }: Workout): boolean {
  return parts.length > 1;
}

/** Returns the parts without a routine's warm-up and finish. */
function getExerciseParts(workout: Workout): WorkoutPart[] {
  return isRoutine(workout) ? workout.parts.slice(1, -1) : workout.parts;
}

/** Returns the movement that represents `workout` in pictures. */
export function getCoverMovement(workout: Workout | undefined): Movement {
  return getFirstMovement(workout && getExerciseParts(workout)[0]);
}

export function getWorkoutSeconds({ parts }: Workout): number {
  return parts.reduce((sum, part) => sum + getTotalSeconds(part), 0);
}

export function formatWorkoutDuration(workout: Workout): string {
  return formatMinutes(getWorkoutSeconds(workout));
}

/** Returns "4 exercises" for a routine, and "3 reps" for an exercise. */
export function formatWorkoutContents(workout: Workout): string {
  const parts = getExerciseParts(workout);
  return isRoutine(workout)
    ? formatCount(parts.length, 'exercise')
    : formatCount(parts[0]?.reps ?? 1, 'rep');
}

/** Rounds down, so that it never claims more than was practised. */
export function formatPractisedTime(seconds: number): string {
  return seconds > 0 && seconds < 60 ? `${seconds} sec` : `${Math.floor(seconds / 60)} min`;
}

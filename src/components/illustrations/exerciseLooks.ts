import { EXERCISES } from '../../utils/exercises';
import type { LookName } from './looks';

/** In catalogue order. Glasses and fringes are kept off exercises that touch the eyes or brow. */
// prettier-ignore
const LOOK_SEQUENCE: readonly LookName[] = [
  'bun', 'coils', 'waves', 'fade', 'glasses', 'headscarf', 'beard', 'bun', 'bob', 'glasses',
  'coils', 'waves', 'fade', 'headscarf', 'bun', 'bob', 'beard', 'waves', 'coils', 'fade',
];

/** Returns the person who demonstrates `exerciseId` in the library and in the player. */
export function getExerciseLook(exerciseId: string): LookName {
  const index = EXERCISES.findIndex((exercise) => exercise.id === exerciseId);
  return LOOK_SEQUENCE[index % LOOK_SEQUENCE.length] ?? 'bun';
}

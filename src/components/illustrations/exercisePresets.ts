import { WORKOUTS } from '../../utils/workouts';
import type { PortraitPresetName } from './portraitPresets';

/** In catalogue order. Glasses and fringes are kept off exercises that touch the eyes or brow. */
// prettier-ignore
const PRESET_SEQUENCE: readonly PortraitPresetName[] = [
  'bun', 'coils', 'waves', 'fade', 'glasses', 'headscarf', 'beard', 'bun', 'bob', 'glasses',
  'coils', 'waves', 'fade', 'headscarf', 'bun', 'bob', 'beard', 'waves', 'coils', 'fade',
  'headscarf', 'beard', 'bun', 'coils',
];

/** Returns the person who demonstrates an exercise or routine in the library and in the player. */
export function getExercisePreset(exerciseId: string): PortraitPresetName {
  const index = WORKOUTS.findIndex((workout) => workout.id === exerciseId);
  return PRESET_SEQUENCE[index % PRESET_SEQUENCE.length] ?? 'bun';
}

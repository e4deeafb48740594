import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getCoverMovement, getWorkout } from '../../utils/workouts';
import { getExercisePreset } from './exercisePresets';
import { MovementThumbnail } from './MovementThumbnail';

interface ExerciseThumbnailProps {
  exerciseId: string;
  style?: StyleProp<ViewStyle>;
}

/** A still portrait that shows the first movement of an exercise or routine. */
export const ExerciseThumbnail = memo(function Thumbnail({
  exerciseId,
  style,
}: ExerciseThumbnailProps): ReactElement {
  return (
    <MovementThumbnail
      movement={getCoverMovement(getWorkout(exerciseId))}
      preset={getExercisePreset(exerciseId)}
      style={style}
    />
  );
});

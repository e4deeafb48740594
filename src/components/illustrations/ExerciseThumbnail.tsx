import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getExercise, getFirstMovement } from '../../utils/exercises';
import { getExercisePreset } from './exercisePresets';
import { MovementThumbnail } from './MovementThumbnail';

interface ExerciseThumbnailProps {
  exerciseId: string;
  style?: StyleProp<ViewStyle>;
}

/** A still portrait that shows the exercise's first movement. */
export const ExerciseThumbnail = memo(function Thumbnail({
  exerciseId,
  style,
}: ExerciseThumbnailProps): ReactElement {
  return (
    <MovementThumbnail
      movement={getFirstMovement(getExercise(exerciseId))}
      preset={getExercisePreset(exerciseId)}
      style={style}
    />
  );
});

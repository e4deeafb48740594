import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getExercise } from '../../utils/exercises';
import { getExerciseLook } from './exerciseLooks';
import { MovementGuide } from './MovementGuide';
import { MOVEMENTS } from './movements';
import { Portrait } from './Portrait';

interface ExerciseThumbnailProps {
  exerciseId: string;
  style?: StyleProp<ViewStyle>;
}

/** A still portrait that shows the exercise's first movement. */
export const ExerciseThumbnail = memo(function Thumbnail({
  exerciseId,
  style,
}: ExerciseThumbnailProps) {
  const drawing = MOVEMENTS[getExercise(exerciseId)?.steps[0]?.movement ?? 'rest'];
  return (
    <Portrait
      look={getExerciseLook(exerciseId)}
      crop={drawing.crop ?? 'face'}
      expression={{ ...drawing.constantExpression, ...drawing.expression }}
      style={style}
    >
      <MovementGuide drawing={drawing} />
    </Portrait>
  );
});

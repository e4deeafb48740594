import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Movement } from '../../utils/exercises';
import type { PortraitPresetName } from './portraitPresets';
import { MovementGuide } from './MovementGuide';
import { MOVEMENTS } from './movements';
import { Portrait } from './Portrait';

interface MovementThumbnailProps {
  movement: Movement;
  preset: PortraitPresetName;
  style?: StyleProp<ViewStyle>;
}

/** A still portrait with the expression and arrows of `movement`. */
export function MovementThumbnail({
  movement,
  preset,
  style,
}: MovementThumbnailProps): ReactElement {
  const drawing = MOVEMENTS[movement];
  return (
    <Portrait
      preset={preset}
      crop={drawing.crop ?? 'face'}
      expression={{ ...drawing.constantExpression, ...drawing.expression }}
      style={style}
    >
      <MovementGuide drawing={drawing} />
    </Portrait>
  );
}

import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';

import { Portrait } from '../Portrait';
import { FrameShape } from './FrameShape';
import { STYLE_PORTRAITS } from './stylePortraits';

interface StyleIllustrationProps {
  styleId: string;
  /** Gives the drawing its size. */
  style: StyleProp<ViewStyle>;
}

/** A portrait that wears a style of the catalogue. */
export const StyleIllustration = memo(function StyleDrawing({
  styleId,
  style,
}: StyleIllustrationProps): ReactElement | null {
  const portrait = STYLE_PORTRAITS[styleId];
  if (!portrait) {
    return null;
  }
  const { preset, crop = 'hair', beard, frames } = portrait;
  return (
    <Portrait preset={preset} crop={crop} style={style}>
      {beard && (
        <Path d={beard.path} fillRule="evenodd" fill={preset.hair.base} opacity={beard.opacity} />
      )}
      {beard?.strands ? (
        <Path
          d={beard.strands}
          fill="none"
          stroke={preset.hair.highlight}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      ) : null}
      {frames && <FrameShape drawing={frames} />}
    </Portrait>
  );
});

import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Mirrored } from '../Mirrored';
import type { FrameDrawing } from './frames';

/** The x at which an arm ends, on the portrait's left temple. */
export const TEMPLE_X = 79;

interface FrameShapeProps {
  drawing: FrameDrawing;
  color?: string;
}

/** A pair of glasses, as SVG elements on the portrait's canvas. */
export function FrameShape({ drawing, color = drawing.color }: FrameShapeProps): ReactElement {
  const { lens, bridge, topRim, hinge, rimWidth } = drawing;
  return (
    <Mirrored>
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d={lens} fill="#FFFFFF" fillOpacity={0.1} strokeWidth={rimWidth} />
        <Path
          d={`${bridge}M${hinge.x} ${hinge.y}L${TEMPLE_X} ${hinge.y + 1}`}
          strokeWidth={Math.max(rimWidth, 2)}
        />
      </G>
      {topRim ? <Path d={topRim} fill={color} /> : null}
    </Mirrored>
  );
}

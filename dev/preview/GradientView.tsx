import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { GradientViewProps } from '../../src/device/types';

export function GradientView({ colors, start, end, style }: GradientViewProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  // The negative index keeps unpositioned siblings, such as an SVG or an input, in front.
  return <View style={[style, { backgroundImage, zIndex: -1 } as ViewStyle]} />;
}

import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps } from './types';

export function GradientView({ colors, start, end, style }: GradientViewProps): ReactElement {
  return <LinearGradient colors={[...colors]} start={start} end={end} style={style} />;
}

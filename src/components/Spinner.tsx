import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '../config/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />;
}

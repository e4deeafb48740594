import type House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '../config/theme';

export type IconSource = typeof House;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({
  source: Source,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

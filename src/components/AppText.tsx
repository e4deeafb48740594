import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  typography,
  type ColorName,
} from '../config/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isTitle = variant === 'title' || variant === 'display';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

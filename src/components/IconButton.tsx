import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type ColorName } from '../config/theme';
import { GradientFill } from './GradientFill';
import { Icon, type IconSource } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'filled' | 'accent' | 'overlay' | 'plain';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  filled: 'text',
  accent: 'onAccent',
  overlay: 'text',
  plain: 'textCaption',
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconSource;
  label: string;
  /** `overlay` is for a button on top of a picture. */
  variant?: IconButtonVariant;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'accent' && <GradientFill direction="diagonal" />}
      <Icon source={icon} size={Math.round(size * 0.44)} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colors.control },
  accent: {},
  overlay: { backgroundColor: colors.scrim },
  plain: {},
  disabled: { opacity: 0.4 },
});

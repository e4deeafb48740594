import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '../config/theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconSource } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'error',
  text: 'accentText',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const labelColor = isDisabled ? 'textCaption' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && !isDisabled && <GradientFill />}
      {isLoading && <Spinner color={labelColor} />}
      {icon && !isLoading && <Icon source={icon} color={labelColor} />}
      <AppText
        variant={variant === 'text' ? 'strong' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.control },
  secondary: { backgroundColor: colors.control },
  danger: { backgroundColor: colors.errorTint },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gap },
  label: { flexShrink: 1 },
});

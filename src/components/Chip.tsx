import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../config/theme';
import type { IconSource } from './Icon';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Gives the chip a dark ground, for contrast on any photo. */
  isOnPhoto?: boolean;
  icon?: IconSource;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  isOnPhoto = false,
  icon,
}: ChipProps): ReactElement {
  const unselectedColor = isOnPhoto ? 'scrim' : 'control';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Pill
        label={label}
        icon={icon}
        color={isSelected ? 'onAccent' : 'text'}
        backgroundColor={isSelected ? 'text' : unselectedColor}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});

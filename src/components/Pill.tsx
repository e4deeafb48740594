import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface PillProps extends ViewProps {
  label: string;
  icon?: IconSource;
  color?: ColorName;
  iconColor?: ColorName;
  backgroundColor?: ColorName;
}

/** A capsule that shows a short fact. For one that can be pressed, use Chip. */
export function Pill({
  label,
  icon,
  color = 'text',
  iconColor = color,
  backgroundColor = 'control',
  style,
  ...viewProps
}: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: colors[backgroundColor] }, style]} {...viewProps}>
      {icon && <Icon source={icon} size={16} color={iconColor} />}
      <AppText variant="chip" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});

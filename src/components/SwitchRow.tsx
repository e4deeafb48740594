import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, durations, radii, sizes, spacing } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import type { IconSource } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon: IconSource;
  tone?: Tone;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  label,
  description,
  icon,
  tone,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbOffset = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0, durations.fade);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <IconBadge icon={icon} tone={tone} size={36} />
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textCaption">
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.track}>
        {isOn && <GradientFill />}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  thumb: { width: 24, height: 24, borderRadius: radii.capsule, backgroundColor: colors.text },
});

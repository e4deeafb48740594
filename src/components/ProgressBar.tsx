import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, durations, radii } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { GradientFill } from './GradientFill';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative bar; show its value as text beside it. */
export function ProgressBar({ progress, style }: ProgressBarProps): ReactElement {
  const fraction = useAnimatedTarget(progress, durations.entry, 0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.track, style]}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <GradientFill />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.capsule, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.capsule, overflow: 'hidden' },
});

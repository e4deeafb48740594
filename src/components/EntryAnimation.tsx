import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';

interface EntryAnimationProps {
  /** The vertical distance from the final position at which the content starts. */
  offset?: number;
  duration?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its content in when it mounts. */
export function EntryAnimation({
  offset = 12,
  duration = durations.entry,
  style,
  children,
}: EntryAnimationProps): ReactElement {
  const progress = useAnimatedTarget(1, duration, 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offset * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { colors } from '../config/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. `useAnimatedTarget` makes one from a number. */
  progress: SharedValue<number>;
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth = 8,
  children,
}: ProgressRingProps): ReactElement {
  const gradientId = useId();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would draw a dot at zero.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
              <Stop offset="0.3" stopColor={colors.accent} />
              <Stop offset="1" stopColor={colors.accentEnd} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={`url(#${gradientId})`}
            strokeDasharray={circumference}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

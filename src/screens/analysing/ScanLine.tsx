import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { GradientFill } from '../../components/GradientFill';
import { colors } from '../../config/theme';

const SWEEP_DURATION_MS = 1400;
const GLOW_HEIGHT = 64;
const REPEAT_FOREVER = -1;

/** A line with a glow that sweeps its parent, up and down. */
export function ScanLine({ travelDistance }: { travelDistance: number }): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const sweep = withTiming(1, { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.quad) });
    progress.set(withRepeat(sweep, REPEAT_FOREVER, true));
    return () => cancelAnimation(progress);
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travelDistance }],
  }));

  return isMotionReduced ? null : (
    <Animated.View aria-hidden style={[styles.line, animatedStyle]}>
      <GradientFill name="scanGlow" direction="vertical" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -GLOW_HEIGHT,
    width: '100%',
    height: GLOW_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.text,
  },
});

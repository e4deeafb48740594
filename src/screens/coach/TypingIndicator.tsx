import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, typography } from '../../config/theme';
import { CoachBubble } from './Bubbles';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;
const MIN_DOT_OPACITY = 0.35;

function Dot({ delay }: { delay: number }): ReactElement {
  const opacity = useSharedValue(MIN_DOT_OPACITY);
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delay, pulse));
  }, [opacity, delay]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator(): ReactElement {
  return (
    <CoachBubble>
      <View accessible role="progressbar" aria-label="Coach is typing" style={styles.dots}>
        {DOT_DELAYS_MS.map((delay) => (
          <Dot key={delay} delay={delay} />
        ))}
      </View>
    </CoachBubble>
  );
}

const styles = StyleSheet.create({
  dots: { height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radii.capsule, backgroundColor: colors.accentText },
});

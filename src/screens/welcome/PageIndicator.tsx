import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '../../components/Touchable';
import { colors, durations, radii, sizes, spacing } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 22;

function Dot({ isActive }: { isActive: boolean }): ReactElement {
  const width = useAnimatedTarget(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, durations.fade);
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  return <Animated.View style={[styles.dot, isActive && styles.activeDot, widthStyle]} />;
}

interface PageIndicatorProps {
  index: number;
  pageCount: number;
  onSelect(index: number): void;
}

/** Pressing it shows the next slide, for those who cannot swipe. */
export function PageIndicator({ index, pageCount, onSelect }: PageIndicatorProps): ReactElement {
  return (
    <Touchable
      aria-label={`Slide ${index + 1} of ${pageCount}. Show the next slide`}
      onPress={() => onSelect((index + 1) % pageCount)}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_, dotIndex) => (
        <Dot key={dotIndex} isActive={dotIndex === index} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: DOT_SIZE,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
  },
  dot: { height: DOT_SIZE, borderRadius: radii.capsule, backgroundColor: colors.outline },
  activeDot: { backgroundColor: colors.accent },
});

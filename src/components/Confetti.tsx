import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';

const DURATION_MS = 1600;
const PIECE_COLORS = [colors.accent, colors.gold, colors.accentEnd, colors.success, colors.night];
const PIECE_INDEXES = Array.from({ length: 30 }, (_, index) => index);
// Successive multiples of this angle spread evenly around a circle.
const GOLDEN_ANGLE = 2.4;
const FALL_DISTANCE = 260;

function Piece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const distance = 50 + index * 5;
  const animatedStyle = useAnimatedStyle(() => {
    const spread = distance * Math.sqrt(progress.get());
    return {
      opacity: 1 - progress.get() ** 3,
      transform: [
        { translateX: Math.cos(angle) * spread },
        { translateY: Math.sin(angle) * spread * 0.6 + FALL_DISTANCE * progress.get() ** 2 },
        { rotate: `${angle + progress.get() * 8}rad` },
      ],
    };
  });
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the centre of its parent's top edge. Under "reduce motion" it shows nothing. */
export function Confetti(): ReactElement {
  const progress = useAnimatedTarget(1, DURATION_MS, 0);
  return (
    <View aria-hidden style={styles.origin}>
      {PIECE_INDEXES.map((index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 24, left: '50%' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});

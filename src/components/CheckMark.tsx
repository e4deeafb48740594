import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, durations, radii } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

const SIZE = 24;
const CORNER_RADII = { circle: radii.capsule, square: 7 };

interface CheckMarkProps {
  isChecked: boolean;
  shape?: keyof typeof CORNER_RADII;
}

/** The box of a checkbox or radio row. The row handles presses and carries the role and label. */
export function CheckMark({ isChecked, shape = 'circle' }: CheckMarkProps): ReactElement {
  const progress = useAnimatedTarget(isChecked ? 1 : 0, durations.fade);
  const tickStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));
  const corners = { borderRadius: CORNER_RADII[shape] };
  return (
    <View aria-hidden style={[styles.box, corners]}>
      <View style={[styles.layer, styles.outline, corners]} />
      <Animated.View style={[styles.layer, styles.tick, corners, tickStyle]}>
        <GradientFill direction="diagonal" />
        <Icon source={Check} size={15} color="onAccent" strokeWidth={3} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZE, height: SIZE },
  layer: { position: 'absolute', width: SIZE, height: SIZE },
  outline: { borderWidth: 2, borderColor: colors.outline },
  tick: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

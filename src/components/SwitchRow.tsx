import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, durations, radii } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { GradientFill } from './GradientFill';
import { ListRow, type ListRowContent } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const thumbOffset = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0, durations.fade);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  return (
    <ListRow {...content} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={styles.track}>
        {isOn && <GradientFill />}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  thumb: { width: 24, height: 24, borderRadius: radii.capsule, backgroundColor: colors.text },
});

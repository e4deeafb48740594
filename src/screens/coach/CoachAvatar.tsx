import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { radii } from '../../config/theme';

export function CoachAvatar({ size }: { size: number }): ReactElement {
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      <GradientFill direction="diagonal" />
      <Icon source={Sparkles} color="onAccent" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
});

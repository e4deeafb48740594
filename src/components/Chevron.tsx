import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { Icon } from './Icon';

/** Points down while its section is folded, and up once it is expanded. */
export function Chevron({ isExpanded }: { isExpanded: boolean }): ReactElement {
  const rotation = useAnimatedTarget(isExpanded ? 180 : 0, durations.entry);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  return (
    <Animated.View style={style}>
      <Icon source={ChevronDown} color="textSecondary" />
    </Animated.View>
  );
}

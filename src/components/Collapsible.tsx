import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '../config/theme';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';

interface CollapsibleProps {
  isExpanded: boolean;
  children: ReactNode;
}

/** Animates its height, and mounts its content only while that can be seen. */
export function Collapsible({ isExpanded, children }: CollapsibleProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const height = useAnimatedTarget(isExpanded ? contentHeight : 0, durations.entry);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    if (!isExpanded && contentHeight > 0) {
      const timer = setTimeout(() => setContentHeight(0), durations.entry);
      return () => clearTimeout(timer);
    }
  }, [isExpanded, contentHeight]);

  return (
    <Animated.View style={[styles.viewport, heightStyle]}>
      {(isExpanded || contentHeight > 0) && (
        <View
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          style={styles.content}
        >
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});

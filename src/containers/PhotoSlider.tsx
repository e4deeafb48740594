import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon } from '../components/Icon';
import { colors, radii, sizes } from '../config/theme';
import { AlignedPhoto } from './AlignedPhoto';

const ACCESSIBILITY_STEP = 25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DRAG_THRESHOLD = 6;

interface PhotoSliderProps {
  beforeScanId: string;
  afterScanId: string;
}

/** Shows the earlier photo left of a handle, and the later one right of it. */
export function PhotoSlider({ beforeScanId, afterScanId }: PhotoSliderProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [announcedPercentage, setAnnouncedPercentage] = useState(50);
  const fraction = useSharedValue(0.5);
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: (event) => {
      'worklet';
      fraction.set(clamp(event.x / width, 0, 1));
    },
  });
  const clipStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * width }],
  }));

  function stepHandle({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const percentage = clamp(announcedPercentage + step, 0, 100);
    setAnnouncedPercentage(percentage);
    fraction.set(percentage / 100);
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // On iOS, `role="slider"` does not enable VoiceOver's swipe up and down.
        accessibilityRole="adjustable"
        aria-label="Before and after"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercentage}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepHandle}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.frame}
      >
        <AlignedPhoto scanId={afterScanId} style={styles.layer} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <AlignedPhoto scanId={beforeScanId} style={[styles.layer, { width }]} />
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.handle}>
            <Icon source={ChevronsLeftRight} color="onAccent" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 0.95, borderRadius: radii.leadCard, overflow: 'hidden' },
  layer: { height: '100%', pointerEvents: 'none' },
  clip: { position: 'absolute', height: '100%', overflow: 'hidden' },
  divider: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.text,
    boxShadow: `0 2px 10px ${colors.scrim}`,
  },
});

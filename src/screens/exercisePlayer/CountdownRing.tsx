import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import type { PortraitPresetName } from '../../components/illustrations/portraitPresets';
import { MovementAnimation } from '../../components/illustrations/MovementAnimation';
import { ProgressRing } from '../../components/ProgressRing';
import { radii } from '../../config/theme';
import { getEntryProgress, type TimelineEntry } from '../../utils/exerciseTimeline';

const MIN_SIZE = 150;
const MAX_SIZE = 316;
const STROKE_WIDTH = 9;
const PICTURE_INSET = 17;

interface CountdownRingProps {
  entry: TimelineEntry;
  elapsedMs: number;
  isRunning: boolean;
  preset: PortraitPresetName;
}

/** The step's animation inside a ring that fills as the step runs. It fits the free height. */
export function CountdownRing({
  entry,
  elapsedMs,
  isRunning,
  preset,
}: CountdownRingProps): ReactElement {
  const [size, setSize] = useState<number | null>(null);
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    progress.set(getEntryProgress(entry, elapsedMs));
    if (isRunning && !isMotionReduced) {
      progress.set(withTiming(1, { duration: entry.endMs - elapsedMs, easing: Easing.linear }));
    }
  }, [elapsedMs, entry, isMotionReduced, isRunning, progress]);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height)))
      }
    >
      {size ? (
        <View style={styles.ring}>
          <ProgressRing progress={progress} size={size} strokeWidth={STROKE_WIDTH}>
            <View style={styles.picture}>
              <MovementAnimation
                movement={entry.step.movement}
                preset={preset}
                size={size - 2 * PICTURE_INSET}
                isPlaying={isRunning}
              />
            </View>
          </ProgressRing>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    maxHeight: MAX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the ring's size never affects the area that it is measured from.
  ring: { position: 'absolute' },
  picture: { borderRadius: radii.capsule, overflow: 'hidden' },
});

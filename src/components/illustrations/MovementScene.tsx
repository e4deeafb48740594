import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { durations } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { AnimatedHead } from './AnimatedHead';
import { Backdrop, Body } from './Body';
import { CANVAS_HEIGHT, CANVAS_WIDTH, CROPS } from './canvas';
import { CanvasLayer } from './CanvasLayer';
import { BackHair } from './Hair';
import { Hand } from './Hand';
import type { PortraitPreset } from './portraitPresets';
import { getIntensity } from './motion';
import { MovementGuide } from './MovementGuide';
import type { MovementDrawing } from './movements';

/** The head tips around this height, the top of the neck. */
const HEAD_PIVOT_Y = 262;

interface MovementSceneProps {
  preset: PortraitPreset;
  drawing: MovementDrawing;
  phase: SharedValue<number>;
  size: number;
}

/** A square picture of `drawing` at `phase`. Only view transforms and opacity change. */
export function MovementScene({ preset, drawing, phase, size }: MovementSceneProps): ReactElement {
  const { gesture, headTilt = 0, alternates = false, showsBreath = false } = drawing;
  const crop = CROPS[drawing.crop ?? 'face'];
  const scale = size / crop.width;
  const pivotOffset = (HEAD_PIVOT_Y - CANVAS_HEIGHT / 2) * scale;
  const cropY = useAnimatedTarget(crop.y, durations.entry);
  const intensity = useDerivedValue(() => getIntensity(phase.get(), alternates));
  const breath = useDerivedValue(() => (showsBreath ? Math.sin(Math.PI * phase.get()) ** 2 : 0));

  const cropStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -crop.x * scale }, { translateY: -cropY.get() * scale }],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    opacity: breath.get(),
    transform: [{ scale: 0.8 + 0.2 * breath.get() }],
  }));
  const headStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: pivotOffset - 3 * scale * breath.get() },
      { rotate: `${(headTilt * Math.sin(2 * Math.PI * phase.get())).toFixed(2)}deg` },
      { translateY: -pivotOffset },
    ],
  }));

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Animated.View
        style={[{ width: CANVAS_WIDTH * scale, height: CANVAS_HEIGHT * scale }, cropStyle]}
      >
        <CanvasLayer>
          <Backdrop preset={preset} />
        </CanvasLayer>
        <CanvasLayer style={haloStyle}>
          <Circle cx={150} cy={178} r={130} fill="#FFFFFF" opacity={0.1} />
          <Circle cx={150} cy={178} r={112} fill="#FFFFFF" opacity={0.12} />
        </CanvasLayer>
        <CanvasLayer style={headStyle}>
          <BackHair preset={preset} />
        </CanvasLayer>
        <CanvasLayer>
          <Body preset={preset} />
        </CanvasLayer>
        <Animated.View style={[StyleSheet.absoluteFill, headStyle]}>
          <AnimatedHead preset={preset} drawing={drawing} intensity={intensity} />
        </Animated.View>
        <CanvasLayer>
          <MovementGuide drawing={drawing} />
        </CanvasLayer>
        {gesture && (
          <>
            <Hand preset={preset} gesture={gesture} phase={phase} scale={scale} />
            <View style={[StyleSheet.absoluteFill, styles.mirrored]}>
              <Hand preset={preset} gesture={gesture} phase={phase} scale={scale} />
            </View>
            <CanvasLayer style={styles.guideOverHands}>
              <MovementGuide drawing={drawing} />
            </CanvasLayer>
          </>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  guideOverHands: { opacity: 0.55 },
  mirrored: { transform: [{ scaleX: -1 }] },
});

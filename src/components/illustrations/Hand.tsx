import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { PortraitPreset } from './portraitPresets';
import { getHandPose } from './motion';
import type { Gesture } from './movements';

/** A square that holds the hand at any gesture's angle, with the fingertips at (0, 0). */
const BOUNDS = { x: -240, y: -30, size: 280 };

const OUTLINE =
  'M-14 4C-14-5-1-5-1 3L0 0C0-9 13-9 13 0L14 46C17 39 26 41 26 50C30 45 37 49 36 58C37 80 34 100 26 122C24 150 28 190 31 236H-23C-20 190-16 150-18 126C-22 112-33 100-35 84C-36 74-38 66-37 59C-35 52-27 54-25 62C-24 70-21 76-17 78C-16 56-15 30-14 4Z';
const CREASES = 'M-1 3L-0.5 54M14 46V58M26 50V61M-17 78Q-15 86-13 90M-10 27h5M4 24h5';

interface HandProps {
  preset: PortraitPreset;
  gesture: Gesture;
  phase: SharedValue<number>;
  /** Points per canvas unit. */
  scale: number;
}

/** The hand on the left of the canvas, with two fingers extended. */
export function Hand({ preset: { skin }, gesture, phase, scale }: HandProps): ReactElement {
  const gradientId = useId();
  const size = BOUNDS.size * scale;

  const poseStyle = useAnimatedStyle(() => {
    const { fingertip, lift, opacity } = getHandPose(gesture, phase.get());
    const radians = (gesture.angle * Math.PI) / 180;
    return {
      opacity,
      transform: [
        { translateX: (BOUNDS.x + fingertip[0] - lift * Math.sin(radians)) * scale },
        { translateY: (BOUNDS.y + fingertip[1] + lift * Math.cos(radians)) * scale },
      ],
    };
  });

  return (
    <Animated.View style={[styles.hand, poseStyle]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${BOUNDS.x} ${BOUNDS.y} ${BOUNDS.size} ${BOUNDS.size}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={skin.base} />
            <Stop offset={0.45} stopColor={skin.light} />
            <Stop offset={1} stopColor={skin.base} />
          </LinearGradient>
        </Defs>
        <G transform={`rotate(${gesture.angle})`} strokeLinecap="round" strokeLinejoin="round">
          <Path d={OUTLINE} fill="none" stroke={skin.shadow} strokeWidth={5} opacity={0.22} />
          <Path d={OUTLINE} fill={`url(#${gradientId})`} stroke={skin.shadow} strokeWidth={1} />
          <Path d={CREASES} fill="none" stroke={skin.shadow} strokeWidth={1} opacity={0.7} />
          <G fill="#FFE4DC" opacity={0.5}>
            <Rect x={-11.2} y={-0.5} width={7.4} height={10} rx={3.5} />
            <Rect x={2.8} y={-4.5} width={7.4} height={10} rx={3.5} />
          </G>
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', top: 0, left: 0 },
});

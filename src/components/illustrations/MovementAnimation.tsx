import { memo, useEffect, type ReactElement } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Movement } from '../../utils/exercises';
import { PORTRAIT_PRESETS, type PortraitPresetName } from './portraitPresets';
import { getCycleDuration, getStillPhase } from './motion';
import { MOVEMENTS } from './movements';
import { MovementScene } from './MovementScene';

interface MovementAnimationProps {
  movement: Movement;
  preset: PortraitPresetName;
  size: number;
  isPlaying: boolean;
}

/** Loops `movement`. Shows its clearest pose when `isPlaying` is false or motion is reduced. */
export const MovementAnimation = memo(function LoopingMovement({
  movement,
  preset,
  size,
  isPlaying,
}: MovementAnimationProps): ReactElement {
  const drawing = MOVEMENTS[movement];
  const phase = useSharedValue(getStillPhase(drawing));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isPlaying || isMotionReduced) {
      phase.set(getStillPhase(drawing));
      return;
    }
    phase.set(0);
    phase.set(
      withRepeat(withTiming(1, { duration: getCycleDuration(drawing), easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(phase);
  }, [drawing, isMotionReduced, isPlaying, phase]);

  return (
    <MovementScene preset={PORTRAIT_PRESETS[preset]} drawing={drawing} phase={phase} size={size} />
  );
});

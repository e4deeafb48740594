import type { ReactElement, ReactNode } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CanvasLayer } from './CanvasLayer';
import { mirrorExpression, scaleExpression } from './expression';
import { Head } from './Head';
import type { PortraitPreset } from './portraitPresets';
import type { MovementDrawing } from './movements';

const FRAMES_PER_DIRECTION = 4;
// A later frame covers an earlier one. Negative frames show the mirrored expression.
const FRAME_INDICES = [0, 1, 2, 3, 4];
const ALTERNATING_FRAME_INDICES = [...FRAME_INDICES, -1, -2, -3, -4];

interface AnimatedHeadProps {
  preset: PortraitPreset;
  drawing: MovementDrawing;
  /** -1 to 1. */
  intensity: Readonly<SharedValue<number>>;
}

function HeadFrame({
  preset,
  drawing,
  intensity,
  frameIndex,
}: AnimatedHeadProps & { frameIndex: number }): ReactElement {
  const { constantExpression, expression = {} } = drawing;
  const frameExpression = scaleExpression(
    frameIndex < 0 ? mirrorExpression(expression) : expression,
    Math.abs(frameIndex) / FRAMES_PER_DIRECTION,
  );

  // The frame fades in over the previous one, and is hidden once the next one is opaque.
  const fadeStyle = useAnimatedStyle(() => {
    const position = intensity.get() * FRAMES_PER_DIRECTION;
    const distance = Math.abs(position - frameIndex);
    if (distance >= 1) {
      return { opacity: 0 };
    }
    return { opacity: Math.abs(position) >= Math.abs(frameIndex) ? 1 : 1 - distance };
  });

  return (
    <CanvasLayer style={fadeStyle}>
      <Head preset={preset} expression={{ ...constantExpression, ...frameExpression }} />
    </CanvasLayer>
  );
}

/** Changes expression by cross-fading still frames, so that no SVG is redrawn while it plays. */
export function AnimatedHead({ preset, drawing, intensity }: AnimatedHeadProps): ReactNode {
  if (!drawing.expression) {
    return (
      <CanvasLayer>
        <Head preset={preset} expression={drawing.constantExpression ?? {}} />
      </CanvasLayer>
    );
  }
  return (drawing.alternates ? ALTERNATING_FRAME_INDICES : FRAME_INDICES).map((frameIndex) => (
    <HeadFrame
      key={frameIndex}
      preset={preset}
      drawing={drawing}
      intensity={intensity}
      frameIndex={frameIndex}
    />
  ));
}

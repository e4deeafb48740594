// The timing of a movement, as functions of `phase`: 0 to 1 over one cycle.
// They run on the UI thread, and a worklet must be defined before the worklets that call it.
import type { Curve, Gesture, MovementDrawing, Point } from './movements';

export const CIRCLE_RADIUS = 15;
export const TAP_COUNT = 3;
const CIRCLES_PER_CYCLE = 2;
/** A push stops short of the end of its arrow, so that the arrowhead stays visible. */
const PUSH_FRACTION = 0.45;
const FINGER_LIFT_DISTANCE = 11;

export interface HandPose {
  fingertip: Point;
  /** How far the fingers are drawn back along the hand's axis, in canvas units. */
  lift: number;
  opacity: number;
}

export function getCycleDuration({ alternates, gesture }: MovementDrawing): number {
  if (alternates) {
    return 7000;
  }
  if (gesture?.kind === 'tap') {
    return 2100;
  }
  return gesture ? 3400 : 5000;
}

/** Returns the phase at which a still picture shows the movement most clearly. */
export function getStillPhase({ alternates, gesture }: MovementDrawing): number {
  if (gesture?.kind === 'glide' || gesture?.kind === 'tap') {
    return 0.17;
  }
  return alternates ? 0.25 : 0.5;
}

export function getCurvePoint([start, control, end]: Curve, progress: number): Point {
  'worklet';
  const remainder = 1 - progress;
  const blend = (axis: 0 | 1) =>
    remainder ** 2 * start[axis] +
    2 * remainder * progress * control[axis] +
    progress ** 2 * end[axis];
  return [blend(0), blend(1)];
}

/** Eases from 0 at `startPhase` to 1 at `endPhase`. */
function easeBetween(phase: number, startPhase: number, endPhase: number): number {
  'worklet';
  const progress = Math.min(1, Math.max(0, (phase - startPhase) / (endPhase - startPhase)));
  return progress * progress * (3 - 2 * progress);
}

/** Rises from 0 to 1, holds and returns. If `alternates`, it then does the same towards -1. */
export function getIntensity(phase: number, alternates: boolean): number {
  'worklet';
  const holdPhase = alternates ? (2 * phase) % 1 : phase;
  const intensity = easeBetween(holdPhase, 0.06, 0.2) - easeBetween(holdPhase, 0.78, 0.92);
  return alternates && phase >= 0.5 ? -intensity : intensity;
}

export function getHandPose(gesture: Gesture, phase: number): HandPose {
  'worklet';
  const visibility = easeBetween(phase, 0, 0.08) - easeBetween(phase, 0.92, 1);
  switch (gesture.kind) {
    case 'glide':
      return {
        fingertip: getCurvePoint(gesture.curve, easeBetween(phase, 0.12, 0.88)),
        lift: FINGER_LIFT_DISTANCE * (1 - visibility),
        opacity: visibility,
      };
    case 'tap': {
      // The fingers touch each point in the middle of its share of the cycle.
      const tapPosition = phase * TAP_COUNT - 0.5;
      return {
        fingertip: getCurvePoint(
          gesture.curve,
          Math.min(1, Math.max(0, tapPosition / (TAP_COUNT - 1))),
        ),
        lift: FINGER_LIFT_DISTANCE * Math.abs(Math.sin(Math.PI * tapPosition)),
        opacity: visibility,
      };
    }
    case 'push':
      return {
        fingertip: getCurvePoint(gesture.curve, PUSH_FRACTION * getIntensity(phase, false)),
        lift: 0,
        opacity: 1,
      };
    case 'press':
      return {
        fingertip: gesture.centre,
        lift: FINGER_LIFT_DISTANCE * (1 - getIntensity(phase, false)),
        opacity: 1,
      };
    case 'circle': {
      const angle = 2 * Math.PI * CIRCLES_PER_CYCLE * phase;
      const radius = 0.6 * CIRCLE_RADIUS;
      const [x, y] = gesture.centre;
      return {
        fingertip: [x - radius * Math.sin(angle), y - radius * Math.cos(angle)],
        lift: 0,
        opacity: 1,
      };
    }
  }
}

import type { Movement } from '../../utils/exercises';
import type { CropName } from './canvas';
import type { Expression } from './expression';

export type Point = readonly [x: number, y: number];
/** A quadratic Bézier curve. */
export type Curve = readonly [start: Point, control: Point, end: Point];

/** What the left hand's fingertips do; the right hand mirrors it. `angle` is clockwise degrees. */
export type Gesture = { angle: number } & (
  | { kind: 'glide' | 'tap' | 'push'; curve: Curve }
  | { kind: 'circle' | 'press'; centre: Point }
);

export interface MovementDrawing {
  /** The expression that the face keeps throughout. */
  constantExpression?: Expression;
  /** The expression that the face enters, holds and releases in each cycle. */
  expression?: Expression;
  /** Degrees that the head tips to each side in one cycle. */
  headTilt?: number;
  /** The second half of each cycle mirrors the first. */
  alternates?: boolean;
  /** A halo swells and fades at the pace of a slow breath. */
  showsBreath?: boolean;
  gesture?: Gesture;
  /** An arrow on the left half, for a movement without a gesture. It is drawn on both halves. */
  arrow?: Curve;
  crop?: CropName;
}

const CALM: Expression = { smile: 0.45 };
const EYES_CLOSED: Expression = { ...CALM, eyeClosure: 1 };

// prettier-ignore
const CURVES = {
  jaw: [[139, 278], [98, 262], [88, 212]],
  underEye: [[134, 194], [110, 204], [89, 186]],
  cheekUpwards: [[120, 242], [100, 230], [93, 203]],
  cheekOutwards: [[130, 212], [108, 226], [87, 210]],
  cheekLift: [[110, 232], [106, 219], [106, 199]],
  brow: [[138, 150], [112, 137], [91, 155]],
  foreheadUpwards: [[124, 148], [123, 134], [126, 116]],
  foreheadOutwards: [[142, 131], [116, 126], [98, 143]],
  templeLift: [[90, 180], [86, 164], [86, 142]],
  underChin: [[136, 312], [137, 300], [138, 287]],
  neck: [[120, 280], [128, 310], [112, 334]],
  mouthCorner: [[110, 240], [98, 232], [94, 214]],
  mouthOutwards: [[114, 240], [104, 238], [92, 230]],
  towardsLips: [[100, 240], [112, 246], [127, 246]],
  jawDownwards: [[114, 236], [113, 252], [120, 268]],
  cheekInwards: [[56, 238], [70, 238], [86, 238]],
  besideCheek: [[68, 238], [56, 242], [42, 243]],
  besideChin: [[74, 292], [58, 268], [56, 236]],
  aboveBrow: [[116, 141], [116, 131], [116, 118]],
  besideEye: [[70, 178], [58, 178], [42, 178]],
  besideHead: [[44, 116], [24, 150], [27, 196]],
} as const satisfies Record<string, Curve>;

export const MOVEMENTS: Record<Movement, MovementDrawing> = {
  rest: { constantExpression: EYES_CLOSED, showsBreath: true },

  smile: { expression: { smile: 1 }, arrow: CURVES.mouthCorner },
  grin: { expression: { smile: 1, grin: 1 }, arrow: CURVES.mouthOutwards },
  purse_lips: { expression: { pucker: 1 }, arrow: CURVES.towardsLips },
  open_mouth: { expression: { jawDrop: 1, browLift: 0.2 }, arrow: CURVES.jawDownwards },
  puff_cheeks: {
    expression: { leftCheek: 1, rightCheek: 1, pucker: 0.6, browLift: 0.3 },
    arrow: CURVES.besideCheek,
  },
  shift_air: {
    expression: { leftCheek: 1, pucker: 0.6 },
    alternates: true,
    arrow: CURVES.besideCheek,
  },
  draw_in_cheeks: {
    expression: { leftCheek: -1, rightCheek: -1, pucker: 1, browLift: 0.3 },
    arrow: CURVES.cheekInwards,
  },
  raise_brows: { constantExpression: CALM, expression: { browLift: 1 }, arrow: CURVES.aboveBrow },
  close_eyes: { constantExpression: CALM, expression: { eyeClosure: 1 } },
  look_sideways: {
    constantExpression: CALM,
    expression: { gaze: -1 },
    alternates: true,
    arrow: CURVES.besideEye,
  },
  lift_chin: { constantExpression: CALM, expression: { chinLift: 1 }, arrow: CURVES.besideChin },
  kiss_upwards: { expression: { chinLift: 1, pucker: 1, eyeClosure: 1 }, arrow: CURVES.besideChin },
  tilt_head: {
    constantExpression: EYES_CLOSED,
    headTilt: -13,
    alternates: true,
    arrow: CURVES.besideHead,
  },

  glide_jaw: { constantExpression: CALM, gesture: { kind: 'glide', curve: CURVES.jaw, angle: 32 } },
  glide_under_eyes: {
    constantExpression: CALM,
    gesture: { kind: 'glide', curve: CURVES.underEye, angle: 30 },
  },
  glide_cheeks: {
    constantExpression: CALM,
    gesture: { kind: 'glide', curve: CURVES.cheekUpwards, angle: 32 },
  },
  sweep_cheeks: {
    constantExpression: CALM,
    gesture: { kind: 'glide', curve: CURVES.cheekOutwards, angle: 32 },
  },
  glide_brows: {
    constantExpression: EYES_CLOSED,
    gesture: { kind: 'glide', curve: CURVES.brow, angle: 84 },
  },
  glide_forehead: {
    constantExpression: CALM,
    gesture: { kind: 'glide', curve: CURVES.foreheadUpwards, angle: 84 },
  },
  sweep_forehead: {
    constantExpression: EYES_CLOSED,
    gesture: { kind: 'glide', curve: CURVES.foreheadOutwards, angle: 76 },
  },
  glide_neck: {
    constantExpression: { ...CALM, chinLift: 0.4 },
    gesture: { kind: 'glide', curve: CURVES.neck, angle: 68 },
    crop: 'neck',
  },

  tap_jaw: { constantExpression: CALM, gesture: { kind: 'tap', curve: CURVES.jaw, angle: 32 } },
  tap_under_eyes: {
    constantExpression: EYES_CLOSED,
    gesture: { kind: 'tap', curve: CURVES.underEye, angle: 30 },
  },
  tap_cheeks: {
    constantExpression: { smile: 0.6 },
    gesture: { kind: 'tap', curve: CURVES.cheekOutwards, angle: 32 },
  },
  tap_forehead: {
    constantExpression: EYES_CLOSED,
    gesture: { kind: 'tap', curve: CURVES.foreheadOutwards, angle: 76 },
  },

  circle_jaw: {
    constantExpression: CALM,
    gesture: { kind: 'circle', centre: [96, 236], angle: 30 },
  },
  circle_temples: {
    constantExpression: EYES_CLOSED,
    gesture: { kind: 'circle', centre: [83, 160], angle: 38 },
  },
  circle_neck: {
    constantExpression: EYES_CLOSED,
    gesture: { kind: 'circle', centre: [88, 236], angle: 24 },
    crop: 'neck',
  },

  press_brows: {
    constantExpression: EYES_CLOSED,
    gesture: { kind: 'press', centre: [133, 151], angle: 88 },
  },
  press_chin: {
    constantExpression: CALM,
    expression: { chinLift: -0.4 },
    gesture: { kind: 'push', curve: CURVES.underChin, angle: 28 },
    crop: 'neck',
  },
  lift_cheeks: {
    expression: { smile: 1 },
    gesture: { kind: 'push', curve: CURVES.cheekLift, angle: 26 },
  },
  lift_temples: {
    constantExpression: CALM,
    expression: { browLift: 0.5 },
    gesture: { kind: 'push', curve: CURVES.templeLift, angle: 38 },
  },
};

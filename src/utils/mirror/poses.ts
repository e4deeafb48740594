import type { Movement } from '../exercises';
import type { Workout } from '../workouts';
import type { FaceMeasurements } from './faceMeasurements';

/** A position of the face or head that the detector can tell from rest. */
export type Pose =
  | 'smile'
  | 'pucker'
  | 'openMouth'
  | 'puffedCheeks'
  | 'raisedBrows'
  | 'closedEyes'
  | 'headTilt'
  | 'chinLift';

/** The mirror confirms only these movements. */
export const MOVEMENT_POSES: Partial<Record<Movement, Pose>> = {
  smile: 'smile',
  grin: 'smile',
  lift_cheeks: 'smile',
  purse_lips: 'pucker',
  kiss_upwards: 'pucker',
  draw_in_cheeks: 'pucker',
  open_mouth: 'openMouth',
  puff_cheeks: 'puffedCheeks',
  raise_brows: 'raisedBrows',
  close_eyes: 'closedEyes',
  tilt_head: 'headTilt',
  lift_chin: 'chinLift',
};

// Ratios are to the resting face's value; gains and degrees are differences from it.
const MIN_SMILE_GAIN = 0.07;
const MIN_STRETCHED_WIDTH_RATIO = 1.07;
const MIN_SMILE_PROBABILITY_GAIN = 0.5;
const MAX_PUCKER_WIDTH_RATIO = 0.9;
const MIN_LIP_GAP_GAIN = 0.15;
const MIN_CHEEK_WIDTH_RATIO = 1.04;
const MIN_BROW_HEIGHT_RATIO = 1.1;
const MAX_EYE_OPENNESS_RATIO = 0.55;
const MIN_TILT_DEGREES = 10;
const MIN_CHIN_LIFT_DEGREES = 10;
// Beyond these, foreshortening changes the measurements as much as an expression does.
const MAX_TURN_DEGREES = 20;
const MAX_NOD_DEGREES = 12;

export function hasPose({ parts }: Workout): boolean {
  return parts.some(({ steps }) => steps.some(({ movement }) => movement in MOVEMENT_POSES));
}

export function isFacingCamera({ yawDegrees }: FaceMeasurements): boolean {
  return Math.abs(yawDegrees) <= MAX_TURN_DEGREES;
}

/** Judges `face` against the same member's `restingFace`. */
export function isPoseShown(
  pose: Pose,
  face: FaceMeasurements,
  restingFace: FaceMeasurements,
): boolean {
  if (!isFacingCamera(face)) {
    return false;
  }
  const getRatio = (name: keyof FaceMeasurements) => face[name] / restingFace[name];
  const getGain = (name: keyof FaceMeasurements) => face[name] - restingFace[name];
  const isLevel = Math.abs(getGain('pitchDegrees')) <= MAX_NOD_DEGREES;
  const isMouthStretched = getRatio('mouthWidth') >= MIN_STRETCHED_WIDTH_RATIO;

  switch (pose) {
    case 'smile': {
      // The rising cheeks widen the nose too.
      const widthGain = getRatio('mouthWidth') - 1 + (getRatio('noseWidth') - 1);
      // Closed lips can rise with their corners, and then gain no curve.
      const liftGain = getGain('mouthCurve') - getGain('mouthDrop');
      const smileGain = widthGain + (isLevel ? liftGain : 0);
      return (
        smileGain >= MIN_SMILE_GAIN || getGain('smileProbability') >= MIN_SMILE_PROBABILITY_GAIN
      );
    }
    case 'pucker':
      return getRatio('mouthWidth') <= MAX_PUCKER_WIDTH_RATIO;
    case 'openMouth':
      return !isMouthStretched && getGain('lipGap') >= MIN_LIP_GAP_GAIN;
    case 'puffedCheeks':
      return isLevel && !isMouthStretched && getRatio('cheekWidth') >= MIN_CHEEK_WIDTH_RATIO;
    case 'raisedBrows':
      return isLevel && getRatio('browHeight') >= MIN_BROW_HEIGHT_RATIO;
    case 'closedEyes':
      return isLevel && getRatio('eyeOpenness') <= MAX_EYE_OPENNESS_RATIO;
    case 'headTilt':
      return Math.abs(getGain('rollDegrees')) >= MIN_TILT_DEGREES;
    case 'chinLift':
      return getGain('pitchDegrees') >= MIN_CHIN_LIFT_DEGREES;
  }
}

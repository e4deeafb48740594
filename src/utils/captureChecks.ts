import type { CameraFace, CameraReading } from '../device/cameraTypes';
import type { Schemas } from '../types/api';

export const MIN_SCENE_BRIGHTNESS = 0.25;
/** Fractions of the frame's width. */
const MIN_FACE_WIDTH = 0.28;
const MAX_FACE_WIDTH = 0.64;
const MAX_YAW_DEGREES = 14;
const MAX_PITCH_DEGREES = 18;
const MAX_ROLL_DEGREES = 10;
const MAX_SMILE_PROBABILITY = 0.7;
/** Ratios compare a face with itself, so skin tone cancels out. */
const MAX_CHEEK_LEVEL_RATIO = 1.5;
const MAX_LEVEL_RATIO_TO_LAST_PHOTO = 1.5;
const MAX_WIDTH_RATIO_TO_LAST_PHOTO = 1.25;
/** The movement between two readings, as a fraction of the face's width. */
const MAX_MOVEMENT = 0.06;
/** A face narrower than this fraction of the largest face is part of the background. */
const MIN_RELATIVE_FACE_WIDTH = 0.5;

export type CaptureHint =
  | 'starting'
  | 'noFace'
  | 'severalFaces'
  | 'moreLight'
  | 'moveCloser'
  | 'moveBack'
  | 'lookStraight'
  | 'levelHead'
  | 'evenLight'
  | 'matchCloser'
  | 'matchFurther'
  | 'matchBrighter'
  | 'matchDimmer'
  | 'relaxFace'
  | 'holdStill'
  | 'ready';

export interface CaptureChecks {
  /** The only check that gates capture. */
  hasOneFace: boolean;
  hasLight: boolean;
  hasDistance: boolean;
  hint: CaptureHint;
}

export interface CaptureContext {
  previousFace?: CameraFace | null;
  lastPhoto?: Schemas['CaptureConditions'] | null;
}

export const STARTING_CHECKS: CaptureChecks = {
  hasOneFace: false,
  hasLight: false,
  hasDistance: false,
  hint: 'starting',
};

export function countForegroundFaces(faceWidths: number[]): number {
  const largestWidth = Math.max(...faceWidths);
  return faceWidths.filter((width) => width >= largestWidth * MIN_RELATIVE_FACE_WIDTH).length;
}

function getDistanceHint({ width }: CameraFace, { lastPhoto }: CaptureContext): CaptureHint | null {
  if (width < MIN_FACE_WIDTH) {
    return 'moveCloser';
  }
  if (width > MAX_FACE_WIDTH) {
    return 'moveBack';
  }
  // A last photo outside the limits is matched only as far as the nearest limit.
  const lastWidth = Math.min(
    Math.max(lastPhoto?.faceWidth ?? width, MIN_FACE_WIDTH),
    MAX_FACE_WIDTH,
  );
  if (lastWidth > width * MAX_WIDTH_RATIO_TO_LAST_PHOTO) {
    return 'matchCloser';
  }
  return width > lastWidth * MAX_WIDTH_RATIO_TO_LAST_PHOTO ? 'matchFurther' : null;
}

function getFaceLightHint(face: CameraFace, { lastPhoto }: CaptureContext): CaptureHint | null {
  if (!face.cheekLevels) {
    return null;
  }
  const [first, second] = face.cheekLevels;
  if (Math.max(first, second) > Math.min(first, second) * MAX_CHEEK_LEVEL_RATIO) {
    return 'evenLight';
  }
  const level = (first + second) / 2;
  const lastLevel = lastPhoto?.brightness ?? level;
  if (lastLevel > level * MAX_LEVEL_RATIO_TO_LAST_PHOTO) {
    return 'matchBrighter';
  }
  return level > lastLevel * MAX_LEVEL_RATIO_TO_LAST_PHOTO ? 'matchDimmer' : null;
}

function getPoseHint(face: CameraFace): CaptureHint | null {
  if (
    Math.abs(face.yawDegrees) > MAX_YAW_DEGREES ||
    Math.abs(face.pitchDegrees) > MAX_PITCH_DEGREES
  ) {
    return 'lookStraight';
  }
  return Math.abs(face.rollDegrees) > MAX_ROLL_DEGREES ? 'levelHead' : null;
}

function getStillnessHint(face: CameraFace, { previousFace }: CaptureContext): CaptureHint | null {
  if ((face.smileProbability ?? 0) > MAX_SMILE_PROBABILITY) {
    return 'relaxFace';
  }
  const { x, y } = (previousFace ?? face).centre;
  const movement = Math.hypot(face.centre.x - x, face.centre.y - y) / face.width;
  return movement > MAX_MOVEMENT ? 'holdStill' : null;
}

/** The hint names the first problem in the order: faces, room, distance, pose, light, stillness. */
export function checkReading(
  { faceCount, largestFace: face, sceneBrightness }: CameraReading,
  context: CaptureContext = {},
): CaptureChecks {
  const roomHint = sceneBrightness < MIN_SCENE_BRIGHTNESS ? 'moreLight' : null;
  if (!face) {
    return { hasOneFace: false, hasLight: !roomHint, hasDistance: false, hint: 'noFace' };
  }
  const countHint = faceCount > 1 ? 'severalFaces' : null;
  const distanceHint = getDistanceHint(face, context);
  const faceLightHint = getFaceLightHint(face, context);
  const hints = [
    countHint,
    roomHint,
    distanceHint,
    getPoseHint(face),
    faceLightHint,
    getStillnessHint(face, context),
  ] as const;
  return {
    hasOneFace: !countHint,
    hasLight: !roomHint && !faceLightHint,
    hasDistance: !distanceHint,
    hint: hints.find((hint) => hint !== null) ?? 'ready',
  };
}

import type { CameraReading } from '../device/types';

export const MIN_SCENE_BRIGHTNESS = 0.25;
/** Fractions of the frame's width. */
const MIN_FACE_WIDTH = 0.28;
const MAX_FACE_WIDTH = 0.64;
const MAX_YAW_DEGREES = 14;
const MAX_PITCH_DEGREES = 18;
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
  | 'ready';

export interface CaptureChecks {
  /** The only check that gates capture. */
  hasOneFace: boolean;
  hasLight: boolean;
  hasDistance: boolean;
  hint: CaptureHint;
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

function getHint({ faceCount, largestFace, sceneBrightness }: CameraReading): CaptureHint {
  if (faceCount > 1) {
    return 'severalFaces';
  }
  if (!largestFace) {
    return 'noFace';
  }
  if (sceneBrightness < MIN_SCENE_BRIGHTNESS) {
    return 'moreLight';
  }
  if (largestFace.width < MIN_FACE_WIDTH) {
    return 'moveCloser';
  }
  if (largestFace.width > MAX_FACE_WIDTH) {
    return 'moveBack';
  }
  const isTurned =
    Math.abs(largestFace.yawDegrees) > MAX_YAW_DEGREES ||
    Math.abs(largestFace.pitchDegrees) > MAX_PITCH_DEGREES;
  return isTurned ? 'lookStraight' : 'ready';
}

export function checkReading(reading: CameraReading): CaptureChecks {
  const faceWidth = reading.largestFace?.width ?? 0;
  return {
    hasOneFace: reading.faceCount === 1,
    hasLight: reading.sceneBrightness >= MIN_SCENE_BRIGHTNESS,
    hasDistance: faceWidth >= MIN_FACE_WIDTH && faceWidth <= MAX_FACE_WIDTH,
    hint: getHint(reading),
  };
}

import type { Detection } from '@mediapipe/face_detection';

import type { CameraReading } from '../../../src/device/types';
import { countForegroundFaces } from '../../../src/utils/captureChecks';
import { createCanvas, getContext } from './canvas';
import { detectFaces } from './faceDetector';

const SAMPLES_PER_SIDE = 24;
const BRIGHT_PERCENTILE = 0.95;
/** How far the nose tip stands out from the eyes, as a fraction of the distance between them. */
const NOSE_DEPTH = 0.5;

export function measureSceneBrightness(frame: HTMLCanvasElement): number {
  const context = getContext(createCanvas(SAMPLES_PER_SIDE, SAMPLES_PER_SIDE));
  context.filter = 'grayscale(1)';
  context.drawImage(frame, 0, 0, SAMPLES_PER_SIDE, SAMPLES_PER_SIDE);
  const { data } = context.getImageData(0, 0, SAMPLES_PER_SIDE, SAMPLES_PER_SIDE);
  const lumas = data.filter((_value, index) => index % 4 === 0).sort();
  return (lumas[Math.floor(lumas.length * BRIGHT_PERCENTILE)] ?? 0) / 255;
}

function estimateYawDegrees({ landmarks: [firstEye, secondEye, nose] }: Detection): number {
  if (!firstEye || !secondEye || !nose) {
    return 0;
  }
  const noseOffset = (nose.x - (firstEye.x + secondEye.x) / 2) / (secondEye.x - firstEye.x);
  return (Math.atan(noseOffset / NOSE_DEPTH) * 180) / Math.PI;
}

/** This detector's six landmarks give no usable pitch, so it is always 0. */
export async function createFrameReading(frame: HTMLCanvasElement): Promise<CameraReading> {
  const faces = await detectFaces(frame);
  const [face] = faces;
  return {
    faceCount: countForegroundFaces(faces.map(({ boundingBox }) => boundingBox.width)),
    largestFace: face
      ? { width: face.boundingBox.width, yawDegrees: estimateYawDegrees(face), pitchDegrees: 0 }
      : null,
    sceneBrightness: measureSceneBrightness(frame),
  };
}

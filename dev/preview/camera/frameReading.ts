import type { Detection } from '@mediapipe/face_detection';

import type { CameraFace, CameraReading } from '../../../src/device/cameraTypes';
import { countForegroundFaces } from '../../../src/utils/captureChecks';
import { createCanvas, getContext } from './canvas';
import { detectFaces } from './faceDetector';

const SAMPLES_PER_SIDE = 24;
const BRIGHT_PERCENTILE = 0.95;
/** How far the nose tip stands out from the eyes, as a fraction of the distance between them. */
const NOSE_DEPTH = 0.5;
const DEGREES_PER_RADIAN = 180 / Math.PI;

interface Point {
  x: number;
  y: number;
}

export function measureSceneBrightness(frame: HTMLCanvasElement): number {
  const context = getContext(createCanvas(SAMPLES_PER_SIDE, SAMPLES_PER_SIDE));
  context.filter = 'grayscale(1)';
  context.drawImage(frame, 0, 0, SAMPLES_PER_SIDE, SAMPLES_PER_SIDE);
  const { data } = context.getImageData(0, 0, SAMPLES_PER_SIDE, SAMPLES_PER_SIDE);
  const lumas = data.filter((_value, index) => index % 4 === 0).sort();
  return (lumas[Math.floor(lumas.length * BRIGHT_PERCENTILE)] ?? 0) / 255;
}

function measureLuma(frame: HTMLCanvasElement, x: number, y: number, size: number): number {
  const context = getContext(createCanvas(1, 1));
  context.filter = 'grayscale(1)';
  context.drawImage(frame, x - size / 2, y - size / 2, size, size, 0, 0, 1, 1);
  return (context.getImageData(0, 0, 1, 1).data[0] ?? 0) / 255;
}

/** This detector's six landmarks give neither pitch nor a smile. */
function createCameraFace(frame: HTMLCanvasElement, face: Detection): CameraFace {
  const { width, xCenter, yCenter } = face.boundingBox;
  const [firstEye, secondEye, nose] = face.landmarks.map(({ x, y }) => ({
    x: x * frame.width,
    y: y * frame.height,
  })) as [Point, Point, Point];
  const eyeSpan = secondEye.x - firstEye.x;
  const noseOffset = (nose.x - (firstEye.x + secondEye.x) / 2) / eyeSpan;
  return {
    width,
    centre: { x: xCenter, y: (yCenter * frame.height) / frame.width },
    yawDegrees: Math.atan(noseOffset / NOSE_DEPTH) * DEGREES_PER_RADIAN,
    pitchDegrees: 0,
    rollDegrees: Math.atan2(secondEye.y - firstEye.y, eyeSpan) * DEGREES_PER_RADIAN,
    smileProbability: null,
    cheekLevels: [
      measureLuma(frame, firstEye.x, nose.y, eyeSpan / 4),
      measureLuma(frame, secondEye.x, nose.y, eyeSpan / 4),
    ],
  };
}

export async function createFrameReading(frame: HTMLCanvasElement): Promise<CameraReading> {
  const faces = await detectFaces(frame);
  const [face] = faces;
  return {
    faceCount: countForegroundFaces(faces.map(({ boundingBox }) => boundingBox.width)),
    largestFace: face ? createCameraFace(frame, face) : null,
    sceneBrightness: measureSceneBrightness(frame),
  };
}

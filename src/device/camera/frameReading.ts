import type { Frame, FramePlane } from 'react-native-vision-camera';
import type { Face } from 'react-native-vision-camera-face-detector';

import type { CameraFace, CameraReading } from '../cameraTypes';
import { measureCheekLevels } from './cheekLevels';

const SAMPLES_PER_SIDE = 24;
const BRIGHT_PERCENTILE = 0.95;
const MAX_LUMA = 255;

// The worklet plugin turns function declarations into constants: define each before its callers.

/** A mean would fall with a deeper skin tone. The bright parts fall only with the light. */
export function measureSceneBrightness(lumaPlane: FramePlane): number {
  'worklet';
  const { width, height, bytesPerRow } = lumaPlane;
  const pixels = new Uint8Array(lumaPlane.getPixelBuffer());
  const samples: number[] = [];
  for (let row = 0; row < SAMPLES_PER_SIDE; row += 1) {
    for (let column = 0; column < SAMPLES_PER_SIDE; column += 1) {
      const x = Math.floor(((column + 0.5) * width) / SAMPLES_PER_SIDE);
      const y = Math.floor(((row + 0.5) * height) / SAMPLES_PER_SIDE);
      samples.push(pixels[y * bytesPerRow + x] ?? 0);
    }
  }
  samples.sort((first, second) => first - second);
  return (samples[Math.floor(samples.length * BRIGHT_PERCENTILE)] ?? 0) / MAX_LUMA;
}

function createCameraFace(frame: Frame, lumaPlane: FramePlane, face: Face): CameraFace {
  'worklet';
  const { bounds, frameWidth, frameHeight } = face;
  // Android reports upright bounds. iOS reports them in the sensor's landscape coordinates.
  const uprightFrameWidth = Math.min(frameWidth, frameHeight);
  return {
    width: (frameWidth > frameHeight ? bounds.height : bounds.width) / uprightFrameWidth,
    centre: {
      x: (bounds.x + bounds.width / 2) / uprightFrameWidth,
      y: (bounds.y + bounds.height / 2) / uprightFrameWidth,
    },
    yawDegrees: face.yawAngle,
    pitchDegrees: face.pitchAngle,
    rollDegrees: face.rollAngle,
    smileProbability: face.smilingProbability ?? null,
    cheekLevels: measureCheekLevels(frame, lumaPlane, face),
  };
}

/** `frame` must be YUV. The result holds only numbers, so it outlives the frame. */
export function createFrameReading(frame: Frame, faces: Face[]): CameraReading {
  'worklet';
  const [lumaPlane] = frame.getPlanes();
  if (!lumaPlane) {
    throw new Error(`Expected a planar frame, but pixelFormat is ${frame.pixelFormat}.`);
  }
  const [largestFace = null] = faces
    .map((face) => createCameraFace(frame, lumaPlane, face))
    .sort((first, second) => second.width - first.width);
  return {
    faceCount: faces.length,
    largestFace,
    sceneBrightness: measureSceneBrightness(lumaPlane),
  };
}

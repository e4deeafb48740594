import type { Frame, FramePlane } from 'react-native-vision-camera';
import type { Face } from 'react-native-vision-camera-face-detector';

import type { CameraFace } from '../cameraTypes';

/** A patch is 5 x 5 samples, and spans an eighth of the face. */
const SAMPLE_OFFSETS = [-2, -1, 0, 1, 2];
const SAMPLE_SPACING = 1 / 32;
const MAX_LUMA = 255;

interface Point {
  x: number;
  y: number;
}

// The worklet plugin turns function declarations into constants: define each before its callers.

/** iOS reports points in the buffer's coordinates. Android reports them upright. */
function getBufferPoint({ x, y }: Point, face: Face, frame: Frame): Point {
  'worklet';
  if (face.frameWidth === frame.width) {
    return { x, y };
  }
  return frame.orientation === 'left'
    ? { x: y, y: frame.height - x }
    : { x: frame.width - y, y: x };
}

function measurePatch(lumaPlane: FramePlane, centre: Point, spacing: number): number {
  'worklet';
  const pixels = new Uint8Array(lumaPlane.getPixelBuffer());
  let sum = 0;
  for (const row of SAMPLE_OFFSETS) {
    for (const column of SAMPLE_OFFSETS) {
      const x = Math.min(Math.max(Math.round(centre.x + column * spacing), 0), lumaPlane.width - 1);
      const y = Math.min(Math.max(Math.round(centre.y + row * spacing), 0), lumaPlane.height - 1);
      sum += pixels[y * lumaPlane.bytesPerRow + x] ?? 0;
    }
  }
  return sum / SAMPLE_OFFSETS.length ** 2 / MAX_LUMA;
}

export function measureCheekLevels(
  frame: Frame,
  lumaPlane: FramePlane,
  face: Face,
): CameraFace['cheekLevels'] {
  'worklet';
  const { landmarks, bounds } = face;
  if (!landmarks?.LEFT_CHEEK || !landmarks.RIGHT_CHEEK) {
    return null;
  }
  const spacing = bounds.width * SAMPLE_SPACING;
  return [
    measurePatch(lumaPlane, getBufferPoint(landmarks.LEFT_CHEEK, face, frame), spacing),
    measurePatch(lumaPlane, getBufferPoint(landmarks.RIGHT_CHEEK, face, frame), spacing),
  ];
}
